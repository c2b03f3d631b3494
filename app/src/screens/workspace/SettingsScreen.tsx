import { useNavigation } from '@react-navigation/native';
import { ROLE_NAMES } from '@support/domain';
import { Row, Scroll, Section } from '../../components/ui';
import { useMembership } from '../../hooks/useMembership';
import { askFirst } from '../../stores/feedback';
import { chooseWorkspace, signOut, useAccount } from '../../stores/session';
import { OrderAlertSetting } from '../orders/OrderAlertSetting';
import { Page } from '../shell/Page';

async function handleSignOut(): Promise<void> {
  const question = {
    title: 'Sign out?',
    message: 'Unsent drafts, the cart and the offline copy are removed from this device.',
    confirmLabel: 'Sign out',
  };
  if (await askFirst(question)) await signOut();
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const email = useAccount(({ user }) => user?.email);
  const current = useMembership((membership) => membership);
  const others = useAccount(({ memberships }) => memberships).filter(({ id }) => id !== current.id);

  return (
    <Page title="Settings">
      <Scroll>
        <Section title={current.name} hasRows>
          <Row icon="id-card-outline" title={ROLE_NAMES[current.role]} detail="Your role in this workspace" />
          <OrderAlertSetting />
        </Section>
        {others.length > 0 && (
          <Section title="Switch workspace" hasRows>
            {others.map(({ id, name, role }) => (
              <Row
                key={id}
                icon="swap-horizontal-outline"
                title={name}
                detail={ROLE_NAMES[role]}
                onPress={() => chooseWorkspace(id)}
              />
            ))}
          </Section>
        )}
        <Section title="Account" hasRows>
          <Row
            icon="lock-closed-outline"
            title="Change password"
            onPress={() => navigation.navigate('Password')}
          />
          <Row
            icon="log-out-outline"
            color="rust"
            title="Sign out"
            detail={email}
            trailing={null}
            onPress={() => void handleSignOut()}
          />
        </Section>
      </Scroll>
    </Page>
  );
}

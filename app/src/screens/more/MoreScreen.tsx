import { CommonActions, useNavigation } from '@react-navigation/native';
import { ROLE_NAMES } from '@support/domain';
import { Avatar, Row, Section } from '../../components/ui';
import { useCan, useMembership } from '../../hooks/useMembership';
import { MENU_GROUPS } from '../../navigation/params';
import { stackScreens } from '../../navigation/stackScreens';
import { useAccount } from '../../stores/session';
import { AreaScroll } from '../shell/AreaScroll';
import { Page } from '../shell/Page';

export function MoreScreen() {
  const navigation = useNavigation();
  const can = useCan();
  const name = useAccount(({ user }) => user?.name ?? '');
  const place = useMembership((membership) => `${ROLE_NAMES[membership.role]} at ${membership.name}`);

  return (
    <Page isArea title="More">
      <AreaScroll>
        <Row leading={<Avatar name={name} />} title={name} detail={place} detailLines={2} />
        {MENU_GROUPS.map((group) => {
          const entries = stackScreens.filter(
            ({ menu, permission }) => menu?.group === group && can(permission),
          );
          return (
            entries.length > 0 && (
              <Section key={group} title={group} hasRows>
                {entries.map((entry) => (
                  <Row
                    key={entry.name}
                    icon={entry.menu?.icon}
                    title={entry.title}
                    onPress={() => navigation.dispatch(CommonActions.navigate(entry.name))}
                  />
                ))}
              </Section>
            )
          );
        })}
      </AreaScroll>
    </Page>
  );
}

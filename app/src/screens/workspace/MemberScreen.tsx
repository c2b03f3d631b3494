import { useNavigation } from '@react-navigation/native';
import { memberApi, members, type Member, type Role } from '@support/domain';
import { Avatar, Button, Loaded, Row, Scroll, Section } from '../../components/ui';
import { RoleChoice } from '../../components/workspace/RoleChoice';
import { useCommand } from '../../hooks/useCommand';
import { useMembership } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { Page } from '../shell/Page';

function MemberDetails({ member: { id, name, email, role } }: { member: Member }) {
  const navigation = useNavigation();
  const isSelf = useMembership(({ memberId }) => memberId === id);
  const update = useCommand(memberApi.update, members);
  const remove = useCommand(memberApi.remove, members);

  async function handleRoleChange(next: Role): Promise<void> {
    const question = isSelf
      ? {
          title: 'Stop being an owner?',
          message: 'Only another owner can undo this.',
          confirmLabel: 'Step down',
        }
      : next === 'owner' && {
          title: `Make ${name} an owner?`,
          message: 'An owner can change or remove any member, including you.',
          confirmLabel: 'Make owner',
        };
    if (!question || (await askFirst(question)))
      await update.attempt({ params: { id }, body: { role: next } });
  }

  async function handleRemove(): Promise<void> {
    const question = {
      title: isSelf ? 'Leave this workspace?' : `Remove ${name}?`,
      message: 'Access ends at once. Assigned conversations become unassigned, and past messages stay.',
      confirmLabel: isSelf ? 'Leave' : 'Remove',
    };
    if ((await askFirst(question)) && (await remove.attempt({ params: { id } })) && !isSelf)
      navigation.goBack();
  }

  return (
    <Scroll>
      <Row leading={<Avatar name={name} />} title={name} detail={email} detailLines={0} />
      <Section title="Role" hasRows>
        <RoleChoice
          value={role}
          isDisabled={update.isBlocked}
          onChange={(next) => void handleRoleChange(next)}
        />
      </Section>
      <Section>
        <Button
          variant="danger"
          label={isSelf ? 'Leave workspace' : 'Remove from workspace'}
          isDisabled={remove.isBlocked}
          onPress={() => void handleRemove()}
        />
      </Section>
    </Scroll>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  return (
    <Page title="Member">
      <Loaded from={useRecord(members, route.params.id)}>
        {(member) => <MemberDetails member={member} />}
      </Loaded>
    </Page>
  );
}

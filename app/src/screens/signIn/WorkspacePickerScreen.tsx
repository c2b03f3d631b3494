import { useEffect } from 'react';
import { ROLE_NAMES } from '@support/domain';
import { Doorway } from '../../components/shell/Doorway';
import { Button, Card, Text } from '../../components/ui';
import { chooseWorkspace, refreshMemberships, signOut, useAccount } from '../../stores/session';

export function WorkspacePickerScreen() {
  const { user, memberships } = useAccount();
  const hasAny = memberships.length > 0;
  useEffect(() => void refreshMemberships(), []);

  return (
    <Doorway
      title={hasAny ? 'Choose a workspace' : 'No workspace'}
      hint={
        hasAny ? `Signed in as ${user?.name}` : 'You are not a member of any. Ask an owner for an invitation.'
      }
    >
      {memberships.map(({ id, name, role }) => (
        <Card key={id} onPress={() => chooseWorkspace(id)}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary" color="muted">
            {ROLE_NAMES[role]}
          </Text>
        </Card>
      ))}
      <Button variant="text" label="Sign out" onPress={() => void signOut()} />
    </Doorway>
  );
}

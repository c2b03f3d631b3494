import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { members, ROLE_NAMES } from '@support/domain';
import { Avatar, Badge, Button, Notice, RecordList, Row } from '../../components/ui';
import { useCan } from '../../hooks/useMembership';
import { useOpenOnWeb } from '../../hooks/useOpenOnWeb';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';
import { MEMBERS_PATH } from './webParams';

export function MembersScreen() {
  const navigation = useNavigation();
  const openOnWeb = useOpenOnWeb();
  const list = useList(members, {});
  const isOwner = useCan()('workspace.manage');
  const managesHere = isOwner && Platform.OS === 'web';

  return (
    <Page
      title="Members"
      actions={
        managesHere && (
          <Button
            variant="text"
            isCompact
            icon="add"
            label="Invite"
            onPress={() => navigation.navigate('Invite')}
          />
        )
      }
    >
      {!managesHere && (
        <Notice
          isBanner
          text="An owner invites members and changes roles on the web."
          action={isOwner ? { label: 'Manage on web', onPress: () => openOnWeb(MEMBERS_PATH) } : undefined}
        />
      )}
      <RecordList
        list={list}
        extraData={managesHere}
        empty={{ icon: 'people-outline', title: 'No members' }}
        renderItem={({ item: { id, name, email, role } }) => (
          <Row
            leading={<Avatar name={name} />}
            title={name}
            detail={email}
            trailing={<Badge label={ROLE_NAMES[role]} />}
            onPress={managesHere ? () => navigation.navigate('Member', { id }) : undefined}
          />
        )}
      />
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { excerpt, savedReplies } from '@support/domain';
import { IconButton, nothingFound, RecordList, Row, SearchField } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';

export function SavedRepliesScreen() {
  const navigation = useNavigation();
  const { q, field } = useSearch();
  const list = useList(savedReplies, { q });
  const create = { label: 'New saved reply', onPress: () => navigation.navigate('NewSavedReply') };

  return (
    <Page title="Saved replies" actions={<IconButton icon="add" {...create} />}>
      <SearchField label="Search saved replies" {...field} />
      <RecordList
        list={list}
        empty={
          q
            ? nothingFound(q)
            : {
                icon: 'flash-outline',
                title: 'No saved replies yet',
                hint: 'Keep the answers that you give often, then type / in a reply to insert one.',
                action: create,
              }
        }
        renderItem={({ item: { id, title, body } }) => (
          <Row
            title={title}
            detail={excerpt(body, 200)}
            detailLines={2}
            onPress={() => navigation.navigate('SavedReply', { id })}
          />
        )}
      />
    </Page>
  );
}

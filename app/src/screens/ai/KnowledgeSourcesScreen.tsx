import { useNavigation } from '@react-navigation/native';
import { excerpt, knowledgeSources } from '@support/domain';
import { SourceState } from '../../components/ai/SourceState';
import { IconButton, RecordList, Row } from '../../components/ui';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';

export function KnowledgeSourcesScreen() {
  const navigation = useNavigation();
  const list = useList(knowledgeSources, {});
  const create = { label: 'Add a source', onPress: () => navigation.navigate('NewKnowledgeSource') };

  return (
    <Page title="Knowledge sources" actions={<IconButton icon="add" {...create} />}>
      <RecordList
        list={list}
        empty={{
          icon: 'book-outline',
          title: 'No knowledge sources yet',
          hint: 'Add your policies and help pages. Assistants draft replies from their words.',
          action: create,
        }}
        renderItem={({ item: { id, kind, title, content, state, failureReason } }) => (
          <Row
            title={title}
            detail={
              failureReason ?? excerpt(kind === 'text' ? content.replace(/^#+ (.*)/gm, '$1:') : content, 200)
            }
            detailLines={2}
            trailing={<SourceState state={state} />}
            onPress={() => navigation.navigate('KnowledgeSource', { id })}
          />
        )}
      />
    </Page>
  );
}

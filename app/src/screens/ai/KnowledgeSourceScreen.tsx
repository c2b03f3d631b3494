import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  assistants,
  knowledgeApi,
  knowledgeSourceRemoved,
  knowledgeSources,
  knowledgeSourceUpdated,
  type KnowledgeSource,
} from '@support/domain';
import { SourceState } from '../../components/ai/SourceState';
import { Button, Card, IconButton, Loaded, Notice, Scroll, Section, Text } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useRead, useWholeList } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { space } from '../../theme';
import { Page } from '../shell/Page';

const SHOWN_LINES = 14;
const SHOWN_LENGTH = 3000;

/** Not from the list, whose rows hold only the start of each text. */
export function useWholeSource(id: string) {
  return useRead(
    knowledgeApi.get,
    { params: { id } },
    { refreshOn: [knowledgeSourceUpdated, knowledgeSourceRemoved] },
  );
}

function SourceDetail({ source }: { source: KnowledgeSource }) {
  const { id, kind, title, content, state, failureReason, passageCount } = source;
  const navigation = useNavigation();
  const retry = useCommand(knowledgeApi.retry, knowledgeSources);
  const remove = useCommand(knowledgeApi.remove, knowledgeSources);
  const isUnused = useWholeList(assistants, {}).data?.every(({ sourceIds }) => !sourceIds.includes(id));
  const indexAgain = {
    isDisabled: retry.isBlocked || state === 'indexing',
    onPress: () => void retry.attempt({ params: { id } }),
  };

  async function handleDelete(): Promise<void> {
    const question = {
      title: `Delete “${title}”?`,
      message: 'No draft will cite it again.',
      confirmLabel: 'Delete',
    };
    if ((await askFirst(question)) && (await remove.attempt({ params: { id } }))) navigation.goBack();
  }

  return (
    <Scroll>
      <Section>
        <Text variant="heading">{title}</Text>
        <View style={styles.state}>
          <SourceState state={state} />
          {state === 'ready' && (
            <Text variant="secondary" color="muted">
              {passageCount === 1 ? '1 passage' : `${passageCount.toLocaleString()} passages`}
            </Text>
          )}
        </View>
        {failureReason && (
          <Notice tone="rust" text={failureReason} action={{ label: 'Retry', ...indexAgain }} />
        )}
        {isUnused && (
          <Notice
            text="No assistant uses this source yet."
            action={{ label: 'Link it', onPress: () => navigation.navigate('Assistants') }}
          />
        )}
        <Card>
          <Text selectable variant="secondary" numberOfLines={SHOWN_LINES}>
            {content.slice(0, SHOWN_LENGTH)}
          </Text>
        </Card>
        {kind === 'url' && !failureReason && (
          <Button variant="outline" label="Read the page again" {...indexAgain} />
        )}
        <Button
          variant="danger"
          label="Delete source"
          isDisabled={remove.isBlocked}
          onPress={() => void handleDelete()}
        />
      </Section>
    </Scroll>
  );
}

export function KnowledgeSourceScreen({ route: { params } }: ScreenProps<'KnowledgeSource'>) {
  const navigation = useNavigation();
  const source = useWholeSource(params.id);
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit source"
      onPress={() => navigation.navigate('EditKnowledgeSource', params)}
    />
  );
  return (
    <Page title="Knowledge source" actions={source.data && edit}>
      <Loaded from={source}>{(loaded) => <SourceDetail source={loaded} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ state: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });

import { useNavigation } from '@react-navigation/native';
import { assistantApi, assistants, channels, knowledgeSources } from '@support/domain';
import { AssistantCard } from '../../components/ai/AssistantCard';
import { IconButton, RecordList } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useList, useWholeList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';

export function AssistantsScreen() {
  const navigation = useNavigation();
  const list = useList(assistants, {});
  const allSources = useWholeList(knowledgeSources, {}).data ?? [];
  const allChannels = useWholeList(channels, {}).data ?? [];
  const update = useCommand(assistantApi.update, assistants);
  const create = { label: 'New assistant', onPress: () => navigation.navigate('NewAssistant') };

  return (
    <Page title="AI assistants" actions={<IconButton icon="add" {...create} />}>
      <RecordList
        list={list}
        empty={{
          icon: 'sparkles-outline',
          title: 'No assistants yet',
          hint: 'An assistant drafts replies from your knowledge sources, for a member to review.',
          action: create,
        }}
        renderItem={({ item: assistant }) => (
          <AssistantCard
            assistant={assistant}
            sourceTitles={allSources
              .filter(({ id }) => assistant.sourceIds.includes(id))
              .map(({ title }) => title)}
            channelLabels={allChannels
              .filter(({ id }) => assistant.channelIds.includes(id))
              .map(({ label }) => label)}
            isDisabled={update.isBlocked}
            onOpen={() => navigation.navigate('Assistant', { id: assistant.id })}
            onToggle={(enabled) => void update.attempt({ params: { id: assistant.id }, body: { enabled } })}
          />
        )}
      />
    </Page>
  );
}

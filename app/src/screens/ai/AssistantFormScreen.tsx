import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import {
  assistantApi,
  assistantInput,
  assistants,
  CHANNEL_NAMES,
  channels,
  knowledgeSources,
  type Assistant,
  type Channel,
  type KnowledgeSource,
} from '@support/domain';
import { LinkSwitches } from '../../components/ai/LinkSwitches';
import { FormField } from '../../components/form';
import { Loaded, Row, SaveButton, Scroll, Section, SwitchRow } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useRead, useRecord, useWholeList } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';

interface AssistantFormProps {
  assistant?: Assistant;
  allSources: KnowledgeSource[];
  allChannels: Channel[];
}

function AssistantForm({ assistant, allSources, allChannels }: AssistantFormProps) {
  const navigation = useNavigation();
  const create = useCommand(assistantApi.create, assistants);
  const update = useCommand(assistantApi.update, assistants);
  const hasModel = Boolean(useRead(assistantApi.drafter, {}).data?.model);
  const { control, saving } = useSaveForm({
    schema: assistantInput,
    initial: {
      name: assistant?.name ?? '',
      instructions: assistant?.instructions ?? '',
      sourceIds: assistant?.sourceIds ?? allSources.map(({ id }) => id),
      channelIds: assistant?.channelIds ?? [],
      autoReply: assistant?.autoReply ?? false,
    },
    save: (body, changed) =>
      assistant ? update.run({ params: { id: assistant.id }, body: changed }) : create.run({ body }),
  });
  const sourceIds = useController({ control, name: 'sourceIds' }).field;
  const { field: channelIds, fieldState: channelState } = useController({ control, name: 'channelIds' });
  const autoReply = useController({ control, name: 'autoReply' }).field;

  return (
    <Scroll>
      <Section>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus={!assistant}
          hint="Customers see it on automatic replies."
        />
        <FormField
          control={control}
          name="instructions"
          label="Instructions"
          multiline
          hint={
            hasModel
              ? 'The language model follows these when it words a draft.'
              : 'Instructions need a language model, and this server has none.'
          }
        />
      </Section>
      <Section title="Knowledge sources" hasRows>
        <LinkSwitches
          options={allSources.map(({ id, title }) => ({ id, title }))}
          linkedIds={sourceIds.value ?? []}
          onChange={sourceIds.onChange}
        />
        <Row icon="add" title="Add a source" onPress={() => navigation.navigate('NewKnowledgeSource')} />
      </Section>
      <Section title="Channels" hasRows>
        <LinkSwitches
          options={allChannels.map(({ id, label, type }) => ({
            id,
            title: label,
            detail: CHANNEL_NAMES[type],
          }))}
          linkedIds={channelIds.value ?? []}
          onChange={channelIds.onChange}
        />
        {allChannels.length === 0 && (
          <Row icon="add" title="Connect a channel" onPress={() => navigation.navigate('Channels')} />
        )}
      </Section>
      <Section title="Review" hasRows>
        <SwitchRow
          title="Automatic replies"
          detail="Sends a draft by itself only when a member has sent it unedited for the same question. Everything else waits for review."
          isOn={autoReply.value ?? false}
          onChange={autoReply.onChange}
        />
      </Section>
      <Section>
        <SaveButton {...saving} problem={saving.problem ?? channelState.error?.message ?? null} />
      </Section>
    </Scroll>
  );
}

function FormWithLinks({ assistant }: { assistant?: Assistant }) {
  const sourceList = useWholeList(knowledgeSources, {});
  const channelList = useWholeList(channels, {});
  // A switch keeps only the links that it can see, so every page must have come first.
  return (
    <Loaded from={sourceList.hasMore ? { ...sourceList, data: undefined } : sourceList}>
      {(allSources) => (
        <Loaded from={channelList}>
          {(allChannels) => (
            <AssistantForm assistant={assistant} allSources={allSources} allChannels={allChannels} />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

export function NewAssistantScreen() {
  return (
    <Page title="New assistant">
      <FormWithLinks />
    </Page>
  );
}

export function EditAssistantScreen({ route }: ScreenProps<'EditAssistant'>) {
  return (
    <Page title="Edit assistant">
      <Loaded from={useRecord(assistants, route.params.id)}>
        {(assistant) => <FormWithLinks assistant={assistant} />}
      </Loaded>
    </Page>
  );
}

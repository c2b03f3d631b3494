import { useNavigation } from '@react-navigation/native';
import { assistantApi, assistants, messageCreated, suggestionUpdated, type Assistant } from '@support/domain';
import {
  Button,
  IconButton,
  Loaded,
  Notice,
  Row,
  Scroll,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useRead, useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { Page } from '../shell/Page';
import { TryQuestion } from './TryQuestion';

const CLEAR_EXAMPLES = {
  title: 'Clear the examples?',
  message:
    'The assistant forgets what reviews taught it. Automatic replies stop until members approve drafts again.',
  confirmLabel: 'Clear',
};

const figure = (count: number) => <Text variant="rowTitle">{count.toLocaleString()}</Text>;

function Learning({ id }: { id: string }) {
  const learning = useRead(
    assistantApi.learning,
    { params: { id } },
    { refreshOn: [suggestionUpdated, messageCreated] },
  );
  const forget = useCommand(assistantApi.forget);

  async function handleClear(): Promise<void> {
    if ((await askFirst(CLEAR_EXAMPLES)) && (await forget.attempt({ params: { id } })))
      await learning.refresh();
  }

  return (
    <Section title="Learning from review" hasRows>
      <Loaded from={learning} skeleton={<Skeleton rows={2} />}>
        {({ used, discarded, examples }) => (
          <>
            <Row title="Drafts used" trailing={figure(used)} />
            <Row title="Drafts discarded" trailing={figure(discarded)} />
            <Row
              title="Examples"
              detail="Reviewed questions. They improve matching, and are never quoted."
              detailLines={0}
              trailing={figure(examples)}
            />
            {examples > 0 && (
              <Row
                title="Clear examples"
                color="rust"
                trailing={null}
                isDisabled={forget.isBlocked}
                onPress={() => void handleClear()}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}

function Drafter() {
  const { data } = useRead(assistantApi.drafter, {});
  if (!data) return null;
  const row = data.model
    ? {
        title: `Language model: ${data.model}`,
        detail: 'It words each draft and follows the instructions. If it fails, the built-in draft is used.',
      }
    : {
        title: 'Built-in drafter',
        detail:
          'It answers in your sources’ own words. Instructions need a language model, which whoever runs the server can add.',
      };
  return (
    <Section title="Drafter" hasRows>
      <Row {...row} detailLines={0} />
    </Section>
  );
}

function AssistantDetail({ assistant: { id, name, enabled, channelIds } }: { assistant: Assistant }) {
  const navigation = useNavigation();
  const remove = useCommand(assistantApi.remove, assistants);

  async function handleDelete(): Promise<void> {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Its conversations go to Human, and what it has learned is lost.',
      confirmLabel: 'Delete',
    };
    if ((await askFirst(question)) && (await remove.attempt({ params: { id } }))) navigation.goBack();
  }

  return (
    <Scroll>
      {(!enabled || channelIds.length === 0) && (
        <Section>
          <Notice
            text={`It drafts nothing for customers while it ${enabled ? 'has no channel' : 'is disabled'}.`}
          />
        </Section>
      )}
      <TryQuestion assistantId={id} />
      <Drafter />
      <Learning id={id} />
      <Section>
        <Button
          variant="danger"
          label="Delete assistant"
          isDisabled={remove.isBlocked}
          onPress={() => void handleDelete()}
        />
      </Section>
    </Scroll>
  );
}

export function AssistantScreen({ route: { params } }: ScreenProps<'Assistant'>) {
  const navigation = useNavigation();
  const record = useRecord(assistants, params.id);
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit assistant"
      onPress={() => navigation.navigate('EditAssistant', params)}
    />
  );
  return (
    <Page title={record.data?.name ?? 'Assistant'} actions={record.data && edit}>
      <Loaded from={record}>{(assistant) => <AssistantDetail assistant={assistant} />}</Loaded>
    </Page>
  );
}

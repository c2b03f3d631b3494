import {
  CUSTOMER_NAME_TOKEN,
  savedReplies,
  savedReplyApi,
  savedReplyInput,
  type SavedReply,
} from '@support/domain';
import { FormField } from '../../components/form';
import { Button, Loaded, SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { Page } from '../shell/Page';

function SavedReplyForm({ reply }: { reply?: SavedReply }) {
  const create = useCommand(savedReplyApi.create, savedReplies);
  const update = useCommand(savedReplyApi.update, savedReplies);
  const remove = useCommand(savedReplyApi.remove, savedReplies);
  const { control, saving, leave } = useSaveForm({
    schema: savedReplyInput,
    initial: { title: reply?.title ?? '', body: reply?.body ?? '' },
    save: (body, changed) =>
      reply ? update.run({ params: { id: reply.id }, body: changed }) : create.run({ body }),
  });

  async function handleDelete({ id, title }: SavedReply): Promise<void> {
    const question = {
      title: `Delete “${title}”?`,
      message: 'It goes for the whole team.',
      confirmLabel: 'Delete',
    };
    if ((await askFirst(question)) && (await remove.attempt({ params: { id } }))) leave();
  }

  return (
    <Scroll>
      <Section>
        <FormField control={control} name="title" label="Title" autoFocus={!reply} />
        <FormField
          control={control}
          name="body"
          label="Body"
          multiline
          hint={`${CUSTOMER_NAME_TOKEN} becomes the customer’s name.`}
        />
        <SaveButton {...saving} />
        {reply && (
          <Button
            variant="danger"
            label="Delete saved reply"
            isDisabled={remove.isBlocked}
            onPress={() => void handleDelete(reply)}
          />
        )}
      </Section>
    </Scroll>
  );
}

export function NewSavedReplyScreen() {
  return (
    <Page title="New saved reply">
      <SavedReplyForm />
    </Page>
  );
}

export function SavedReplyScreen({ route }: ScreenProps<'SavedReply'>) {
  return (
    <Page title="Saved reply">
      <Loaded from={useRecord(savedReplies, route.params.id)}>
        {(reply) => <SavedReplyForm reply={reply} />}
      </Loaded>
    </Page>
  );
}

import { useRef, useState } from 'react';
import { ValidationError } from 'yup';
import { messageInput, type ComposerMode, type Conversation, type Message } from '@support/domain';
import { newUuid } from '../device/ids';
import { addToDraft, editDraft, setDraft, useDrafts, type Draft } from '../stores/drafts';
import { askFirst } from '../stores/feedback';
import { sendOutgoing } from '../stores/outbox';
import { useConnection } from './useConnection';

function faultOf(kind: ComposerMode, draft: Draft | undefined): string | null {
  try {
    messageInput.validateSync({
      kind,
      body: draft?.text,
      attachmentIds: draft?.attachments.map(({ id }) => id),
    });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

/** The draft in the chosen mode, and sending it. `colleagueReply` is the thread's latest reply by someone else. */
export function useComposer(
  conversation: Conversation,
  mode: ComposerMode,
  colleagueReply: Message | undefined,
) {
  const connection = useConnection();
  const conversationId = conversation.id;
  const drafts = useDrafts((all) => all[conversationId]);
  const draft = drafts?.[mode];
  const [refused, setRefused] = useState<{ draft: Draft | undefined; fault: string }>();
  const isAsking = useRef(false);

  const isOvertaken =
    mode === 'reply' && draft && colleagueReply && colleagueReply.createdAt > draft.knownUntil;
  const overtakenBy = isOvertaken ? colleagueReply : undefined;

  async function confirmAfter({ authorName }: Message): Promise<boolean> {
    if (isAsking.current) return false;
    isAsking.current = true;
    const isConfirmed = await askFirst({
      title: `${authorName} has just replied`,
      message: 'The customer would get both replies.',
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
    });
    isAsking.current = false;
    return isConfirmed;
  }

  async function send(): Promise<void> {
    if (overtakenBy && !(await confirmAfter(overtakenBy))) return;
    // From the store, since a second tap can come before the render that empties the box.
    const current = useDrafts.getState()[conversationId]?.[mode];
    if (!current) return;
    const fault = faultOf(mode, current);
    if (fault) return setRefused({ draft: current, fault });

    const { text, attachments, suggestionId } = current;
    const content = { kind: mode, body: text.trim(), attachments, suggestionId };
    sendOutgoing(connection, {
      ...content,
      id: newUuid(),
      conversationId,
      createdAt: new Date().toISOString(),
    });
    setDraft(conversationId, mode, undefined);
  }

  return {
    drafts,
    draft,
    overtakenBy,
    /** Why this very draft was not sent. It goes with the next edit. */
    fault: refused && refused.draft === draft ? refused.fault : null,
    edit: (patch: Partial<Draft>) => editDraft(conversation, mode, () => patch),
    takeSuggestion({ body, suggestionId }: { body: string; suggestionId: string }): void {
      if (!drafts?.reply?.text.includes(body))
        addToDraft(conversation, 'reply', { text: body, suggestionId });
    },
    send,
  };
}

import { memo } from 'react';
import { excerpt } from '@support/domain';
import { ConversationRow, type ConversationRowProps } from '../../components/inbox/ConversationRow';
import { useDrafts, type Drafts } from '../../stores/drafts';
import { useOutbox, useSendingIds } from '../../stores/outbox';

function gistOf(drafts: Drafts | undefined): string | undefined {
  const draft = drafts?.reply ?? drafts?.note;
  return draft && excerpt(draft.text.trim() || (draft.attachments[0]?.name ?? ''), 60);
}

/** A conversation's row, with the draft or the failed message that this device holds for it. */
export const InboxRow = memo(function InboxRow(row: Omit<ConversationRowProps, 'waiting'>) {
  const { id } = row.conversation;
  const draft = useDrafts((all) => gistOf(all[id]));
  const outgoing = useOutbox(({ items }) => items.find((item) => item.conversationId === id));
  const isSending = useSendingIds((ids) => outgoing !== undefined && ids.includes(outgoing.id));

  if (outgoing && !isSending)
    return <ConversationRow {...row} waiting={{ kind: 'unsent', text: excerpt(outgoing.body, 60) }} />;
  return <ConversationRow {...row} waiting={draft ? { kind: 'draft', text: draft } : undefined} />;
});

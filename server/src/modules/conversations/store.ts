import type { Updateable } from 'kysely';
import {
  conversationUpdated,
  excerpt,
  messageCreated,
  type Conversation,
  type Message,
} from '@support/domain';
import type { Tx } from '../../core';
import { newId, nextVersion, type Tables } from '../../db';
import { markAttached, takeUploads } from '../attachments';
import { conversationChanged, messageAdded } from './signals';
import { retally } from './tallies';

const PREVIEW_LENGTH = 140;

export type ConversationPatch = Partial<Conversation> & Updateable<Tables['conversations']>;

export type NewMessage = Pick<Message, 'kind' | 'body'> &
  Partial<Pick<Message, 'id' | 'authorId' | 'authorName' | 'attachments' | 'sendState' | 'isAutomatic'>> & {
    /** A mail's whole text, when `body` is only its new part. */
    original?: string | null;
    /** The sender's own uploads. A channel that has stored the files itself gives `attachments`. */
    attachmentIds?: string[];
    suggestionId?: string;
  };

async function write(tx: Tx, before: Conversation, patch: ConversationPatch, messagesAdded: number) {
  const { version, lastSeq } = await tx.db
    .updateTable('conversations')
    .set((eb) => ({ ...patch, version: nextVersion, lastSeq: eb('lastSeq', '+', messagesAdded) }))
    .where('id', '=', before.id)
    .returning(['version', 'lastSeq'])
    .executeTakeFirstOrThrow();
  const after: Conversation = { ...before, ...patch, version };
  await retally(tx, before, after);
  await tx.raise(conversationChanged, { before, after });
  tx.emit(conversationUpdated, after);
  return { after, lastSeq };
}

/** `conversation` must have been locked or created in `tx`, as for `appendMessage`. */
export async function patchConversation(tx: Tx, conversation: Conversation, patch: ConversationPatch) {
  return (await write(tx, conversation, patch, 0)).after;
}

function latestOf({ kind, body, attachments }: NewMessage, at: string): ConversationPatch {
  if (kind === 'event') return {};
  const preview = excerpt(body || (attachments?.[0]?.name ?? ''), PREVIEW_LENGTH);
  return { lastMessageAt: at, lastMessageKind: kind, preview };
}

/** Adds a message to the thread, and makes the change to the conversation that comes with it. */
export async function appendMessage(
  tx: Tx,
  before: Conversation,
  input: NewMessage,
  patch: ConversationPatch = {},
) {
  const attachments = input.attachments ?? (await takeUploads(tx, before.id, input.attachmentIds ?? []));
  const { after: conversation, lastSeq } = await write(
    tx,
    before,
    { ...latestOf({ ...input, attachments }, tx.now), ...patch },
    1,
  );
  const message: Message = {
    id: input.id ?? newId(),
    version: 1,
    conversationId: conversation.id,
    seq: lastSeq,
    kind: input.kind,
    body: input.body,
    authorId: input.authorId ?? null,
    authorName: input.authorName ?? null,
    attachments,
    createdAt: tx.now,
    sendState: input.sendState ?? 'sent',
    failureReason: null,
    isAutomatic: input.isAutomatic ?? false,
    hasOriginal: Boolean(input.original),
  };
  await tx.db
    .insertInto('messages')
    .values({
      ...message,
      workspaceId: tx.workspaceId,
      attachments: JSON.stringify(message.attachments),
      original: input.original,
    })
    .execute();
  await markAttached(tx, message);
  tx.emit(messageCreated, message);
  await tx.raise(messageAdded, { conversation, message, suggestionId: input.suggestionId });
  return { conversation, message };
}

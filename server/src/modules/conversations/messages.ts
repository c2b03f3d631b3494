import {
  messageUpdated,
  type Conversation,
  type Message,
  type Page,
  type PageRequest,
} from '@support/domain';
import { conflict, found, invalid, type Scope, type Tx } from '../../core';
import { fetchPage, nextVersion } from '../../db';
import { getChannelRow } from '../channels';
import { getConversation, lockConversation } from './queries';
import { deliveryWanted } from './signals';
import { appendMessage, type NewMessage } from './store';

const COLUMNS = [
  'id',
  'version',
  'conversationId',
  'seq',
  'kind',
  'body',
  'authorId',
  'authorName',
  'attachments',
  'createdAt',
  'sendState',
  'failureReason',
  'isAutomatic',
  'hasOriginal',
] as const;

export const inThread = ({ db, workspaceId }: Scope, conversationId: string) =>
  db
    .selectFrom('messages')
    .where('workspaceId', '=', workspaceId)
    .where('conversationId', '=', conversationId);

/** The thread from its newest message back to the request's cursor. */
export function newestFirst(scope: Scope, conversationId: string, { cursor }: PageRequest) {
  const query = inThread(scope, conversationId).orderBy('seq', 'desc');
  if (!cursor) return query;
  if (!/^\d{1,9}$/.test(cursor)) throw invalid('That cursor is not from this list', 'cursor');
  return query.where('seq', '<', Number(cursor));
}

export async function listMessages(
  scope: Scope,
  conversationId: string,
  request: PageRequest,
): Promise<Page<Message>> {
  const query = newestFirst(scope, conversationId, request).select(COLUMNS);
  const page = await fetchPage(query, request, ({ seq }) => String(seq));
  if (page.items.length === 0) await getConversation(scope, conversationId);
  return page;
}

export async function getOriginal(
  scope: Scope,
  conversationId: string,
  id: string,
): Promise<{ text: string }> {
  const query = inThread(scope, conversationId).select(['original', 'body']).where('id', '=', id);
  const { original, body } = found(await query.executeTakeFirst(), 'Message');
  return { text: original ?? body };
}

/** The message that an earlier try with the same client-made id stored. It outlasts an Idempotency-Key. */
async function storedBefore(tx: Tx, conversationId: string, input: NewMessage): Promise<Message | undefined> {
  if (!input.id) return undefined;
  const message = await tx.db
    .selectFrom('messages')
    .select(COLUMNS)
    .where('id', '=', input.id)
    .executeTakeFirst();
  const isSame =
    message?.conversationId === conversationId && message.kind === input.kind && message.body === input.body;
  if (message && !isSame) throw conflict('id_taken', 'Another message already has this id');
  return message;
}

async function checkReachable(tx: Tx, { channelId }: Conversation): Promise<void> {
  if (!channelId)
    throw conflict('no_channel', 'No connected channel can reach this customer. Notes still work.');
  const { status, label } = await getChannelRow(tx, channelId);
  if (status === 'disabled')
    throw conflict('channel_disabled', `The channel “${label}” is disabled. Notes still work.`);
}

/** Stores a message of any author, with what it does to the conversation's status and unread mark. */
export async function addMessage(tx: Tx, conversationId: string, input: NewMessage): Promise<Message> {
  const before = await lockConversation(tx, conversationId);
  const earlier = await storedBefore(tx, conversationId, input);
  if (earlier) return earlier;

  if (input.kind === 'customer')
    return (await appendMessage(tx, before, input, { status: 'open', unread: true })).message;
  if (input.kind === 'note' || input.kind === 'event')
    return (await appendMessage(tx, before, input)).message;

  await checkReachable(tx, before);
  // A visitor reads straight from the thread, so in web chat a stored reply is a delivered one.
  const sendState = before.channelType === 'web_chat' ? 'sent' : 'sending';
  const status = before.status === 'resolved' ? 'open' : before.status;
  const { conversation, message } = await appendMessage(tx, before, { ...input, sendState }, { status });
  if (sendState === 'sending') await tx.raise(deliveryWanted, { conversation, messageId: message.id });
  return message;
}

async function moveSendState(
  tx: Tx,
  id: string,
  from: Message['sendState'],
  to: Pick<Message, 'sendState' | 'failureReason'>,
) {
  const message = await tx.db
    .updateTable('messages')
    .set({ ...to, version: nextVersion })
    .where('workspaceId', '=', tx.workspaceId)
    .where('id', '=', id)
    .where('sendState', '=', from)
    .returning(COLUMNS)
    .executeTakeFirst();
  if (message) tx.emit(messageUpdated, message);
  return message;
}

/** Ends a reply's `sending`: as sent, or as failed when there is a reason. */
export async function settleDelivery(
  tx: Tx,
  messageId: string,
  failureReason: string | null = null,
): Promise<void> {
  await moveSendState(tx, messageId, 'sending', {
    sendState: failureReason ? 'failed' : 'sent',
    failureReason,
  });
}

export async function retryDelivery(tx: Tx, conversationId: string, id: string): Promise<Message> {
  const conversation = await lockConversation(tx, conversationId);
  const query = inThread(tx, conversationId).select(COLUMNS).where('id', '=', id);
  const current = found(await query.executeTakeFirst(), 'Message');
  await checkReachable(tx, conversation);

  const retried = await moveSendState(tx, id, 'failed', { sendState: 'sending', failureReason: null });
  if (retried) await tx.raise(deliveryWanted, { conversation, messageId: id });
  return retried ?? current;
}

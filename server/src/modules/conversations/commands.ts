import {
  conversationUpdated,
  customerLabel,
  hasFeature,
  type Conversation,
  type ConversationChange,
  type ConversationStatus,
  type Customer,
  type Handler,
} from '@support/domain';
import { conflict, demand, memberIdOf, type CallerTx, type Scope, type Tx } from '../../core';
import { newId } from '../../db';
import { recordActivity } from '../activity';
import { getChannelRow, type ChannelRow } from '../channels';
import { getMember } from '../members';
import { getWorkspace } from '../workspaces';
import { getConversation, lockConversation } from './queries';
import { conversationDetailsSet } from './signals';
import { appendMessage, patchConversation, type ConversationPatch } from './store';
import { retally } from './tallies';

export interface NewConversation {
  id?: string;
  customer: Customer;
  channel: ChannelRow | null;
  /** The address, number or gateway id that replies go to. */
  recipient?: string;
  subject?: string | null;
}

async function assistantOn(scope: Scope, channel: ChannelRow | null): Promise<string | null> {
  if (!channel?.assistantId) return null;
  return hasFeature((await getWorkspace(scope)).enabledFeatures, 'ai') ? channel.assistantId : null;
}

export async function openConversation(tx: Tx, input: NewConversation): Promise<Conversation> {
  const { id = newId(), customer, channel, recipient, subject } = input;
  const assistantId = await assistantOn(tx, channel);
  await tx.db
    .insertInto('conversations')
    .values({
      id,
      workspaceId: tx.workspaceId,
      customerId: customer.id,
      channelId: channel?.id,
      channelType: channel?.type,
      recipient,
      subject,
      status: 'open',
      handler: assistantId ? 'ai' : 'human',
      assistantId,
      lastSeq: 0,
      lastMessageAt: tx.now,
      preview: '',
      unread: false,
    })
    .execute();
  await recordActivity(tx, 'conversation.opened', id, `A conversation with ${customerLabel(customer)} began`);
  const conversation = await getConversation(tx, id);
  await retally(tx, undefined, conversation);
  tx.emit(conversationUpdated, conversation);
  await tx.raise(conversationDetailsSet, conversation);
  return conversation;
}

/** Gives a locked conversation another way to reach its customer. */
export async function rerouteConversation(
  tx: Tx,
  before: Conversation,
  channel: ChannelRow,
  recipient: string,
): Promise<Conversation> {
  await tx.db.updateTable('conversations').set({ recipient }).where('id', '=', before.id).execute();
  return patchConversation(tx, before, { channelId: channel.id, channelType: channel.type });
}

/** Makes a change, and tells of it in the thread and in Activity. `sentence` takes what to call the conversation. */
export async function changeWithLine(
  tx: Tx,
  before: Conversation,
  patch: ConversationPatch,
  sentence: (it: string) => string,
): Promise<Conversation> {
  const line = { kind: 'event', body: sentence('this'), authorId: memberIdOf(tx) } as const;
  const summary = sentence(`the conversation with ${customerLabel(before.customer)}`);
  await recordActivity(tx, 'conversation.changed', before.id, summary);
  return (await appendMessage(tx, before, line, patch)).conversation;
}

const STATUS_SENTENCES: Record<ConversationStatus, (it: string) => string> = {
  open: (it) => `reopened ${it}`,
  pending: (it) => `marked ${it} as pending`,
  resolved: (it) => `resolved ${it}`,
};

export function setStatus(tx: Tx, before: Conversation, status: ConversationStatus): Promise<Conversation> {
  return changeWithLine(tx, before, { status }, (it) => `${tx.actor.name} ${STATUS_SENTENCES[status](it)}`);
}

export async function assign(tx: Tx, before: Conversation, assigneeId: string | null): Promise<Conversation> {
  const assignee = assigneeId === null ? null : await getMember(tx, assigneeId);
  return changeWithLine(tx, before, { assigneeId }, (it) => {
    if (!assignee) return `${tx.actor.name} unassigned ${it}`;
    return `${tx.actor.name} ${assignee.id === tx.actor.id ? `took ${it}` : `assigned ${it} to ${assignee.name}`}`;
  });
}

async function setHandler(tx: Tx, before: Conversation, handler: Handler): Promise<Conversation> {
  let assistantId = null;
  if (handler === 'ai') {
    assistantId = await assistantOn(tx, before.channelId ? await getChannelRow(tx, before.channelId) : null);
    if (!assistantId) {
      throw conflict(
        'no_assistant',
        'This channel has no enabled assistant. A manager can add one in AI assistants.',
      );
    }
  }
  const name = handler === 'ai' ? 'AI' : 'Human';
  return changeWithLine(
    tx,
    before,
    { handler, assistantId },
    (it) => `${tx.actor.name} switched ${it} to ${name}`,
  );
}

export async function updateConversation(
  tx: CallerTx,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  const { assigneeId, handler, status, unread } = change;
  if (assigneeId !== undefined) demand(tx, 'conversations.assign');

  let current = await lockConversation(tx, id);
  if (assigneeId !== undefined && assigneeId !== current.assigneeId)
    current = await assign(tx, current, assigneeId);
  if (handler && handler !== current.handler) current = await setHandler(tx, current, handler);
  if (status && status !== current.status) current = await setStatus(tx, current, status);
  if (unread !== undefined && unread !== current.unread)
    current = await patchConversation(tx, current, { unread });
  return current;
}

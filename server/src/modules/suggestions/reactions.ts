import type { Conversation, Message, Removal } from '@support/domain';
import { on, type Tx } from '../../core';
import { assistantDeleted, findAssistant } from '../assistants';
import { changeWithLine, conversationChanged, messageAdded } from '../conversations';
import { knowledgeSourceDeleted } from '../knowledge';
import { savedReplyDeleted } from '../saved-replies';
import { beginDrafting, endDrafting } from './draftings';
import { draftJob } from './draftJob';
import { deleteExamples } from './examples';
import { noteSent } from './review';
import { retireCiting, retirePending } from './store';

async function afterCustomerMessage(tx: Tx, { id, handler }: Conversation, message: Message): Promise<void> {
  await retirePending(tx, id);
  if (handler !== 'ai') return;
  await beginDrafting(tx, id, message.id);
  await tx.enqueue(draftJob, { conversationId: id, messageId: message.id });
}

async function afterReply(
  tx: Tx,
  conversation: Conversation,
  message: Message,
  suggestionId?: string,
): Promise<void> {
  if (suggestionId) await noteSent(tx, message, suggestionId);
  await retirePending(tx, conversation.id);
  if (!conversation.assistantId) return;
  await endDrafting(tx, conversation.id);
  if ((await findAssistant(tx, conversation.assistantId))?.autoReply) {
    const sentence = (it: string) => `${tx.actor.name} replied, which switched ${it} to Human`;
    await changeWithLine(tx, conversation, { handler: 'human', assistantId: null }, sentence);
  }
}

async function forgetSource(tx: Tx, { id }: Removal): Promise<void> {
  await retireCiting(tx, id);
  await deleteExamples(tx).where('sourceId', '=', id).execute();
}

export async function forgetExamples(tx: Tx, { id }: Removal): Promise<void> {
  await deleteExamples(tx).where('assistantId', '=', id).execute();
}

export const reactions = [
  on(messageAdded, async (tx, { conversation, message, suggestionId }) => {
    if (message.kind === 'customer') await afterCustomerMessage(tx, conversation, message);
    if (message.kind === 'reply') await afterReply(tx, conversation, message, suggestionId);
  }),
  on(conversationChanged, async (tx, { before, after }) => {
    if (before.handler === 'ai' && after.handler === 'human') await endDrafting(tx, after.id);
  }),
  on(knowledgeSourceDeleted, forgetSource),
  on(savedReplyDeleted, forgetSource),
  on(assistantDeleted, forgetExamples),
];

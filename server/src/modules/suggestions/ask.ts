/** A suggestion that a member asks for, and a manager's trial of a question. */
import { creditsLeft, NO_CREDITS, type AiSuggestion, type DraftedReply } from '@support/domain';
import { conflict, type Scope, type Tx } from '../../core';
import { findAssistantOn, getAssistant } from '../assistants';
import { getConversation, listCustomerView, lockConversation } from '../conversations';
import { getWorkspace, spendCredit } from '../workspaces';
import { readThread, trialThread } from './drafter/thread';
import { endDrafting, readLedger } from './draftings';
import { isOutdated, prepareDraft, reworded, storeSuggestion, type Prepared } from './prepare';
import { findPending } from './store';

const noCredits = () => conflict('no_credits', NO_CREDITS);
const noAssistant = () => conflict('no_assistant', 'This channel has no enabled assistant.');

/** Undefined when a suggestion is pending already. */
export async function prepareAsked(scope: Scope, conversationId: string): Promise<Prepared | undefined> {
  const conversation = await getConversation(scope, conversationId);
  if (await findPending(scope, conversationId)) return undefined;
  const assistant = await findAssistantOn(scope, conversation.channelId);
  if (!assistant) throw noAssistant();
  if (creditsLeft(await getWorkspace(scope)) === 0) throw noCredits();

  const thread = await readThread(scope, conversation);
  if (thread.asked.length === 0) throw conflict('nothing_asked', 'The customer has not asked anything yet.');
  const { orderMisses } = await readLedger(scope, conversationId);
  return reworded(scope, await prepareDraft(scope, assistant, thread, orderMisses));
}

export async function storeAsked(
  tx: Tx,
  conversationId: string,
  prepared: Prepared | undefined,
): Promise<AiSuggestion> {
  const { channelId } = await lockConversation(tx, conversationId);
  const pending = await findPending(tx, conversationId);
  if (pending) return pending;

  const [latest] = (await listCustomerView(tx, conversationId, { limit: 1 })).items;
  if (!prepared || latest?.id !== prepared.thread.messages[0]?.id || (await isOutdated(tx, prepared))) {
    throw conflict('outdated', 'Something changed while the draft was being made. Ask again.');
  }
  if (!(await findAssistantOn(tx, channelId))) throw noAssistant();
  if (!(await spendCredit(tx))) throw noCredits();
  await endDrafting(tx, conversationId);
  return storeSuggestion(tx, conversationId, prepared);
}

export async function tryQuestion(
  scope: Scope,
  assistantId: string,
  question: string,
): Promise<DraftedReply> {
  const assistant = await getAssistant(scope, assistantId);
  const { draft } = await reworded(scope, await prepareDraft(scope, assistant, trialThread(question), []));
  const { body, citations, order, remark, drafter } = draft;
  return { body, citations, order, remark, drafter };
}

/** The assistant's answer to a customer's message in an AI-handled conversation. */
import { creditsLeft, type Assistant, type Conversation } from '@support/domain';
import type { Scope, Tx } from '../../core';
import { defineJob, handleJob } from '../../jobs';
import { findAssistantOn } from '../assistants';
import { getChannelRow } from '../channels';
import { addMessage, changeWithLine, getConversation, lockConversation } from '../conversations';
import { getWorkspace, spendCredit } from '../workspaces';
import { mayReplyAlone } from './autoReply';
import { phrasesFor } from './drafter/compose';
import { readThread } from './drafter/thread';
import { endDrafting, readLedger, writeLedger } from './draftings';
import { asksForPerson } from './language/intents';
import { openLibrary } from './library';
import { isOutdated, prepareDraft, reworded, storeSuggestion, type Prepared } from './prepare';

/** For one conversation, so that no visitor can drain the credits. A member can still ask for more. */
const MAX_DRAFTS_AN_HOUR = 30;
const HOUR_MS = 60 * 60_000;

interface Wanted {
  conversationId: string;
  messageId: string;
}

/** Stores what was worked out, under the conversation's lock, with the assistant as it is by then. */
type Conclusion = (tx: Tx, conversation: Conversation, assistant: Assistant) => Promise<unknown>;

export const draftJob = defineJob<Wanted>('suggestion.draft');

const withinTheHour = (times: string[]) => times.filter((time) => Date.parse(time) > Date.now() - HOUR_MS);

async function charge(tx: Tx, conversationId: string): Promise<boolean> {
  if (!(await spendCredit(tx))) return false;
  const { chargedAt } = await readLedger(tx, conversationId);
  await writeLedger(tx, conversationId, 'chargedAt', [...withinTheHour(chargedAt), tx.now]);
  return true;
}

async function canSend(tx: Tx, { channelId }: Conversation, { autoReply }: Assistant): Promise<boolean> {
  return autoReply && channelId !== null && (await getChannelRow(tx, channelId)).status !== 'disabled';
}

const send = (tx: Tx, { id }: Conversation, { name }: Assistant, body: string) =>
  addMessage(tx, id, { kind: 'ai_reply', body, authorName: name });

const handToPerson =
  (notice: string): Conclusion =>
  async (tx, conversation, assistant) => {
    const sentence = (it: string) =>
      `${assistant.name} switched ${it} to Human: the customer asked for a person`;
    await changeWithLine(tx, conversation, { handler: 'human', assistantId: null }, sentence);
    if ((await canSend(tx, conversation, assistant)) && (await charge(tx, conversation.id))) {
      await send(tx, conversation, assistant, notice);
    }
  };

const answerWith =
  (prepared: Prepared, isTrusted: boolean): Conclusion =>
  async (tx, conversation, assistant) => {
    if (await isOutdated(tx, prepared)) throw new Error('A source changed while the draft was being made');
    if (!(await charge(tx, conversation.id))) return;
    if (isTrusted && (await canSend(tx, conversation, assistant)))
      await send(tx, conversation, assistant, prepared.draft.body);
    else await storeSuggestion(tx, conversation.id, prepared);
  };

async function workOut(scope: Scope, { conversationId, messageId }: Wanted): Promise<Conclusion | undefined> {
  const ledger = await readLedger(scope, conversationId);
  if (!ledger.isDrafting || ledger.messageId !== messageId) return undefined;
  const conversation = await getConversation(scope, conversationId);
  const assistant = await findAssistantOn(scope, conversation.channelId);
  const thread = await readThread(scope, conversation);
  if (!assistant || thread.asked.length === 0) return undefined;

  if (assistant.autoReply && !thread.messages[0]?.isAutomatic && asksForPerson(thread.question)) {
    return handToPerson(phrasesFor(await openLibrary(scope, assistant), thread.question).personComing);
  }
  const isCapped = withinTheHour(ledger.chargedAt).length >= MAX_DRAFTS_AN_HOUR;
  if (isCapped || creditsLeft(await getWorkspace(scope)) === 0) return undefined;

  const prepared = await prepareDraft(scope, assistant, thread, ledger.orderMisses);
  // What goes out unreviewed is the source's own text, never a model's.
  if (await mayReplyAlone(scope, assistant, thread, prepared.draft)) return answerWith(prepared, true);
  return answerWith(await reworded(scope, prepared), false);
}

/** A switch to Human, a reply or a newer message has ended the drafting, so the result is dropped at no cost. */
async function conclude(
  tx: Tx,
  { conversationId, messageId }: Wanted,
  conclusion?: Conclusion,
): Promise<void> {
  const conversation = await lockConversation(tx, conversationId);
  if (!(await endDrafting(tx, conversationId, messageId)) || !conclusion) return;
  const assistant = await findAssistantOn(tx, conversation.channelId);
  if (assistant && assistant.id === conversation.assistantId) await conclusion(tx, conversation, assistant);
}

export const drafting = handleJob(draftJob, {
  concurrency: 4,
  retryDelaysMs: [0, 2000, 10_000],
  async run(scope, wanted) {
    const conclusion = await workOut(scope, wanted);
    return (tx) => conclude(tx, wanted, conclusion);
  },
  giveUp: (tx, wanted) => conclude(tx, wanted),
});

import type { AiSuggestion, Message, OtherAnswer, Page, Verdict } from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { getAssistant } from '../assistants';
import { getConversation, lockConversation } from '../conversations';
import { citationOf, draftFrom, type Draft } from './drafter/compose';
import { learn, learnFromReply } from './examples';
import { openLibrary } from './library';
import { rank } from './ranking/rank';
import { draftColumns, findSuggestionRow, getSuggestion, patchSuggestion } from './store';

const OTHER_ANSWERS = 5;

export interface SuggestionRef {
  conversationId: string;
  id: string;
}

const USED = { state: 'used', review: 'used' } as const;

async function reopen(scope: Scope, { conversationId, id }: SuggestionRef) {
  const suggestion = found(await findSuggestionRow(scope, conversationId, id), 'Suggestion');
  const { customer } = await getConversation(scope, conversationId);
  const library = await openLibrary(scope, await getAssistant(scope, suggestion.assistantId));
  return { suggestion, library, customerName: customer.name };
}

export async function listOtherAnswers(
  scope: Scope,
  ref: SuggestionRef,
  search: string | undefined,
): Promise<Page<OtherAnswer>> {
  const { suggestion, library, customerName } = await reopen(scope, ref);
  const inquiry = { question: search || suggestion.question, customerName };
  const cited = search ? [] : suggestion.citations.map(({ passageId }) => passageId);
  const items = rank(library, inquiry.question)
    .passages.filter(({ passageId }) => !cited.includes(passageId))
    .slice(0, OTHER_ANSWERS)
    .map((passage) => {
      const { answer, body } = draftFrom(library, inquiry, new Map([[passage, inquiry.question]]));
      return { ...citationOf(passage), quotation: answer, body };
    });
  return { items, nextCursor: null };
}

/** The draft that takes the suggestion's place when a member has picked another answer. */
export async function prepareVerdict(
  scope: Scope,
  ref: SuggestionRef,
  { state, passageId, q }: Verdict,
): Promise<Draft | undefined> {
  if (state !== 'used' || !passageId) return undefined;
  const { suggestion, library, customerName } = await reopen(scope, ref);
  const passage = found(
    library.index.passages.find((known) => known.passageId === passageId),
    'Source',
  );
  const question = q || suggestion.question;
  return draftFrom(library, { question, customerName }, new Map([[passage, question]]));
}

/** The first verdict stands, so that two members acting at once see the same result. */
export async function settle(
  tx: Tx,
  { conversationId, id }: SuggestionRef,
  { state }: Verdict,
  other: Draft | undefined,
): Promise<AiSuggestion> {
  await lockConversation(tx, conversationId);
  const suggestion = found(await findSuggestionRow(tx, conversationId, id), 'Suggestion');
  if (suggestion.state === 'pending') {
    await patchSuggestion(tx, id, { state, review: state, ...(other && draftColumns(other)) });
    if (state === 'discarded') await learn(tx, suggestion, 'discarded');
  }
  return getSuggestion(tx, conversationId, id);
}

/** A reply that began as a suggestion has been sent. An id from anywhere else teaches nothing, and loses no reply. */
export async function noteSent(
  tx: Tx,
  { conversationId, body }: Message,
  suggestionId: string,
): Promise<void> {
  const suggestion = await findSuggestionRow(tx, conversationId, suggestionId);
  if (!suggestion) return;
  if (suggestion.review !== 'used') await patchSuggestion(tx, suggestionId, USED);
  await learnFromReply(tx, suggestion, body);
}

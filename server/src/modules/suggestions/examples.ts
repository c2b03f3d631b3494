/** What an assistant learns from review. An example's text only ever feeds the ranker and is shown to no one. */
import type { Selectable } from 'kysely';
import { excerpt, type AssistantLearning } from '@support/domain';
import type { Scope, Tx } from '../../core';
import type { Tables } from '../../db';
import { wordsOf } from './language/words';
import type { SuggestionRow } from './store';

export type Example = Omit<Selectable<Tables['examples']>, 'workspaceId'>;

const MAX_EXAMPLES = 1000;
const MAX_EXAMPLE_LENGTH = 300;
/** The share of an answer's words that a reply must hold to have kept it. */
const KEPT_SHARE = 0.6;

const selectExamples = ({ db }: Scope, assistantId: string) =>
  db.selectFrom('examples').where('assistantId', '=', assistantId);

export const deleteExamples = ({ db, workspaceId }: Tx) =>
  db.deleteFrom('examples').where('workspaceId', '=', workspaceId);

/** Newest first. */
export function listExamples(scope: Scope, assistantId: string): Promise<Example[]> {
  return selectExamples(scope, assistantId)
    .select(['id', 'assistantId', 'sourceId', 'passageId', 'question', 'outcome'])
    .orderBy('id', 'desc')
    .execute();
}

/** A draft that joins several passages teaches nothing: no one of them answers the whole question. */
export async function learn(tx: Tx, suggestion: SuggestionRow, outcome: Example['outcome']): Promise<void> {
  const {
    id,
    assistantId,
    citations: [citation, ...more],
  } = suggestion;
  if (!citation || more.length > 0 || suggestion.order) return;

  const { sourceId, passageId } = citation;
  const question = excerpt(suggestion.question, MAX_EXAMPLE_LENGTH);
  await tx.db
    .insertInto('examples')
    .values({ id, workspaceId: tx.workspaceId, assistantId, sourceId, passageId, question, outcome })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ outcome }))
    .execute();

  const surplus = selectExamples(tx, assistantId)
    .select('id')
    .orderBy('id', 'desc')
    .limit(10)
    .offset(MAX_EXAMPLES);
  await deleteExamples(tx).where('id', 'in', surplus).execute();
}

export async function learnFromReply(tx: Tx, suggestion: SuggestionRow, reply: string): Promise<void> {
  const sent = new Set(wordsOf(reply));
  const answer = [...new Set(wordsOf(suggestion.answer))];
  if (answer.filter((word) => sent.has(word)).length < KEPT_SHARE * answer.length) return;
  await learn(tx, suggestion, reply === suggestion.body ? 'sentUnedited' : 'sentEdited');
}

export async function countLearning(scope: Scope, assistantId: string): Promise<AssistantLearning> {
  const count = scope.db.fn.countAll<number>().as('count');
  const reviewed = (review: 'used' | 'discarded') =>
    scope.db
      .selectFrom('suggestions')
      .select(count)
      .where('assistantId', '=', assistantId)
      .where('review', '=', review);
  const [used, discarded, examples] = await Promise.all([
    reviewed('used').executeTakeFirstOrThrow(),
    reviewed('discarded').executeTakeFirstOrThrow(),
    selectExamples(scope, assistantId).select(count).executeTakeFirstOrThrow(),
  ]);
  return { used: used.count, discarded: discarded.count, examples: examples.count };
}

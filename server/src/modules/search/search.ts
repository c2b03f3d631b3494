import { sql, type SqlBool } from 'kysely';
import { type Conversation, type ConversationFilter, type Page } from '@support/domain';
import type { Scope } from '../../core';
import { entriesHolding } from '../../db';
import { filterConversations, pageConversations, sortKeyAt, sortsAt } from '../conversations';
import { withMatches } from './matches';
import { holdsAll, phrasesOf, type Phrase } from './terms';

export const SEARCH_PLAN = {
  /** A word counts as common when this many of the newest `SAMPLE_SIZE` entries hold it. */
  commonHits: 5,
  /** Up to this many hits, looking each one up is quicker than passing down the list's index. */
  fewHits: 800,
  /** From this many, reading through the list is likely to fill a page. */
  manyHits: 2500,
  /** How many conversations are read through at most. */
  readLength: 3000,
};
const SAMPLE_SIZE = 1000;

function hitsOf({ db }: Scope, phrases: Phrase[]) {
  const terms = phrases.flatMap(({ terms, isPrefix }) => terms.map((text) => ({ text, isPrefix })));
  return db.selectFrom(entriesHolding(db, terms).as('hits'));
}

async function countHits(scope: Scope, phrases: Phrase[], atMost: number): Promise<number> {
  const hits = hitsOf(scope, phrases).select(sql.lit(1).as('hit')).limit(atMost);
  const query = scope.db.selectFrom(hits.as('first')).select((eb) => eb.fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

/** Spares the count, for which the index must gather every hit of an unfinished word. */
async function isCommonLately({ db }: Scope, phrases: Phrase[], atLeast: number): Promise<boolean> {
  const sample = db.selectFrom('searchEntries').select('terms').orderBy('id', 'desc').limit(SAMPLE_SIZE);
  const query = db.selectFrom(sample.as('sample')).select(sql.lit(1).as('hit')).where(holdsAll(phrases));
  return (await query.limit(atLeast).execute()).length === atLeast;
}

/** The page, if reading through the first `count` conversations of the list settles it. */
async function readThrough(scope: Scope, filter: ConversationFilter, phrases: Phrase[], count: number) {
  const list = filterConversations(scope, filter);
  const edge = await sortKeyAt(scope, filter, count);
  const firstMatch = scope.db
    .selectFrom('searchEntries')
    .select('seq')
    .where('conversationId', '=', sql.ref<string>('conversations.id'))
    .where(holdsAll(phrases))
    .limit(1);
  const page = await pageConversations(
    (edge ? list.where(sortsAt('>=', edge)) : list).where(firstMatch, 'is not', null),
    filter,
  );
  return page.nextCursor !== null || !edge ? page : undefined;
}

/**
 * An index finds a rare word at once, but for a common one it gives more hits than can be sorted in time.
 * The newest conversations soon fill a page with a common word, and never with a rare one. Both ways
 * give the same page.
 */
async function findPage(
  scope: Scope,
  filter: ConversationFilter,
  phrases: Phrase[],
  plan: typeof SEARCH_PLAN,
) {
  const isCommon = await isCommonLately(scope, phrases, plan.commonHits);
  const hitCount = isCommon ? plan.manyHits : await countHits(scope, phrases, plan.manyHits);
  const page = hitCount === plan.manyHits && (await readThrough(scope, filter, phrases, plan.readLength));
  if (page) return page;

  const ids = hitsOf(scope, phrases).select('conversationId').where(holdsAll(phrases));
  // Asked for by their whole place in the list, they are looked up one by one.
  const isHit =
    hitCount <= plan.fewHits
      ? sql<SqlBool>`("lastMessageAt", conversations.id) in (select "lastMessageAt", id from conversations where id in ${ids})`
      : sql<SqlBool>`conversations.id in ${ids}`;
  return pageConversations(filterConversations(scope, filter).where(isHit), filter);
}

/** Conversations where one message, one note or the customer's details hold every word of `q`. */
export async function searchConversations(
  scope: Scope,
  filter: ConversationFilter,
  plan = SEARCH_PLAN,
): Promise<Page<Conversation>> {
  if (!filter.q) return pageConversations(filterConversations(scope, filter), filter);
  const phrases = phrasesOf(filter.q);
  if (phrases.length === 0) return { items: [], nextCursor: null };
  const { items, nextCursor } = await findPage(scope, filter, phrases, plan);
  return { items: await withMatches(scope, items, phrases), nextCursor };
}

import { sql, type SqlBool } from 'kysely';
import { type Conversation, type ConversationFilter, type Page } from '@support/domain';
import type { Scope } from '../../core';
import { entriesHolding } from '../../db';
import { filterConversations, pageConversations, sortKeyAt, sortsAt } from '../conversations';
import { withMatches } from './matches';
import { holdsAll, phrasesOf, type Phrase } from './terms';

export const SEARCH_PLAN = {
  /** How many of the newest conversations are read through first. */
  shortRead: 200,
  /** Up to this many hits, looking each one up is quicker than passing down the list's index. */
  fewHits: 800,
  /** From this many, the long read is likely to fill a page. */
  manyHits: 2500,
  longRead: 3000,
};

function hitsOf({ db }: Scope, phrases: Phrase[]) {
  const terms = phrases.flatMap(({ terms, isPrefix }) => terms.map((text) => ({ text, isPrefix })));
  return db.selectFrom(entriesHolding(db, terms).as('hits'));
}

async function countHits(scope: Scope, phrases: Phrase[], atMost: number): Promise<number> {
  const hits = hitsOf(scope, phrases).select(sql.lit(1).as('hit')).limit(atMost);
  const query = scope.db.selectFrom(hits.as('first')).select((eb) => eb.fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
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
 * The newest conversations soon fill a page with a common word, and never with a rare one. So the two
 * ways take turns, and both give the same page.
 */
async function findPage(
  scope: Scope,
  filter: ConversationFilter,
  phrases: Phrase[],
  plan: typeof SEARCH_PLAN,
) {
  const early = await readThrough(scope, filter, phrases, plan.shortRead);
  if (early) return early;

  const hitCount = await countHits(scope, phrases, plan.manyHits);
  const later = hitCount === plan.manyHits && (await readThrough(scope, filter, phrases, plan.longRead));
  if (later) return later;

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

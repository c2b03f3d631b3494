import { sql, type Selectable, type Updateable } from 'kysely';
import {
  suggestionCreated,
  suggestionUpdated,
  type AiSuggestion,
  type DraftedReply,
  type Page,
  type PageRequest,
} from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { newId, nextVersion, pageById, type Tables } from '../../db';
import { getConversation } from '../conversations';

export type SuggestionRow = Selectable<Tables['suggestions']>;

const COLUMNS = [
  'id',
  'version',
  'conversationId',
  'state',
  'createdAt',
  'body',
  'citations',
  'order',
  'remark',
  'drafter',
] as const;

/** A literal, so that the partial index applies. */
const PENDING = sql.lit('pending' as const);

const selectSuggestions = ({ db, workspaceId }: Scope, conversationId: string) =>
  db
    .selectFrom('suggestions')
    .where('workspaceId', '=', workspaceId)
    .where('conversationId', '=', conversationId);

export async function listSuggestions(
  scope: Scope,
  conversationId: string,
  request: PageRequest,
): Promise<Page<AiSuggestion>> {
  const page = await pageById(selectSuggestions(scope, conversationId).select(COLUMNS), request);
  if (page.items.length === 0) await getConversation(scope, conversationId);
  return page;
}

export function findSuggestionRow(
  scope: Scope,
  conversationId: string,
  id: string,
): Promise<SuggestionRow | undefined> {
  return selectSuggestions(scope, conversationId).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getSuggestion(scope: Scope, conversationId: string, id: string): Promise<AiSuggestion> {
  return found(
    await selectSuggestions(scope, conversationId).select(COLUMNS).where('id', '=', id).executeTakeFirst(),
    'Suggestion',
  );
}

export function findPending(scope: Scope, conversationId: string): Promise<AiSuggestion | undefined> {
  return selectSuggestions(scope, conversationId)
    .select(COLUMNS)
    .where('state', '=', PENDING)
    .executeTakeFirst();
}

export function draftColumns({
  body,
  answer,
  citations,
  order,
  remark,
  drafter,
}: DraftedReply & { answer: string }) {
  return {
    body,
    answer,
    remark,
    drafter,
    citations: JSON.stringify(citations),
    order: JSON.stringify(order),
  };
}

export async function insertSuggestion(
  tx: Tx,
  about: Pick<SuggestionRow, 'conversationId' | 'assistantId' | 'question'>,
  draft: DraftedReply & { answer: string },
): Promise<AiSuggestion> {
  const suggestion = await tx.db
    .insertInto('suggestions')
    .values({
      id: newId(),
      workspaceId: tx.workspaceId,
      state: 'pending',
      createdAt: tx.now,
      ...about,
      ...draftColumns(draft),
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  tx.emit(suggestionCreated, suggestion);
  return suggestion;
}

const updateSuggestions = ({ db, workspaceId }: Tx, patch: Updateable<Tables['suggestions']>) =>
  db
    .updateTable('suggestions')
    .set({ ...patch, version: nextVersion })
    .where('workspaceId', '=', workspaceId)
    .returning(COLUMNS);

async function announce(tx: Tx, update: ReturnType<typeof updateSuggestions>): Promise<void> {
  for (const suggestion of await update.execute()) tx.emit(suggestionUpdated, suggestion);
}

/** Its conversation must be locked. */
export function patchSuggestion(tx: Tx, id: string, patch: Updateable<Tables['suggestions']>): Promise<void> {
  return announce(tx, updateSuggestions(tx, patch).where('id', '=', id));
}

/** Retiring is no verdict on a draft, so it leaves `review` empty. */
const retire = (tx: Tx) => updateSuggestions(tx, { state: 'discarded' }).where('state', '=', PENDING);

export function retirePending(tx: Tx, conversationId: string): Promise<void> {
  return announce(tx, retire(tx).where('conversationId', '=', conversationId));
}

export function retireCiting(tx: Tx, sourceId: string): Promise<void> {
  return announce(tx, retire(tx).where(sql`cast(citations as text)`, 'like', `%"sourceId":"${sourceId}"%`));
}

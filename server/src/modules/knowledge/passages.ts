/** What drafts are made from. A saved reply counts as a source with one passage. */
import type { KnowledgePassage, Versioned } from '@support/domain';
import { found, type Scope } from '../../core';

const MAX_SAVED_REPLIES = 2000;
const KEY_SEPARATOR = '-k';

export interface SourceEdition extends Versioned {
  kind: KnowledgePassage['sourceKind'];
}

/** Those of `sourceIds` that exist in this workspace. */
export async function findSources({ db, workspaceId }: Scope, sourceIds: string[]): Promise<SourceEdition[]> {
  if (sourceIds.length === 0) return [];
  const sources = db
    .selectFrom('knowledgeSources')
    .select(['id', 'version'])
    .where('workspaceId', '=', workspaceId);
  const rows = await sources.where('id', 'in', sourceIds).orderBy('id').execute();
  return rows.map((row) => ({ ...row, kind: 'knowledgeSource' }));
}

/** The linked sources and the saved replies, as they stand in the database now. */
export async function listEditions(scope: Scope, sourceIds: string[]): Promise<SourceEdition[]> {
  const replies = await scope.db
    .selectFrom('savedReplies')
    .select(['id', 'version'])
    .where('workspaceId', '=', scope.workspaceId)
    .orderBy('id', 'desc')
    .limit(MAX_SAVED_REPLIES)
    .execute();
  return [
    ...(await findSources(scope, sourceIds)),
    ...replies.map((row) => ({ ...row, kind: 'savedReply' as const })),
  ];
}

/** None for a source that is gone. While one is indexed again, it gives the passages that it had. */
export async function readPassages(
  { db, workspaceId }: Scope,
  { id, kind }: Omit<SourceEdition, 'version'>,
): Promise<KnowledgePassage[]> {
  const origin = { sourceId: id, sourceKind: kind };
  if (kind === 'savedReply') {
    const replies = db
      .selectFrom('savedReplies')
      .select(['title', 'body'])
      .where('workspaceId', '=', workspaceId);
    const reply = await replies.where('id', '=', id).executeTakeFirst();
    return reply ? [{ ...origin, passageId: id, title: reply.title, heading: null, text: reply.body }] : [];
  }
  const source = await db
    .selectFrom('knowledgeSources')
    .innerJoin('knowledgeTexts', 'knowledgeTexts.id', 'knowledgeSources.id')
    .select(['title', 'passages'])
    .where('knowledgeSources.workspaceId', '=', workspaceId)
    .where('knowledgeSources.id', '=', id)
    .executeTakeFirst();
  if (!source) return [];
  return source.passages.map(({ key, heading, text }) => ({
    ...origin,
    passageId: id + KEY_SEPARATOR + key,
    title: source.title,
    heading,
    text,
  }));
}

export async function findPassage(scope: Scope, passageId: string): Promise<KnowledgePassage | undefined> {
  const [id = '', key] = passageId.split(KEY_SEPARATOR);
  const passages = await readPassages(scope, { id, kind: key ? 'knowledgeSource' : 'savedReply' });
  return passages.find((passage) => passage.passageId === passageId);
}

export async function getPassage(scope: Scope, passageId: string): Promise<KnowledgePassage> {
  return found(await findPassage(scope, passageId), 'Source');
}

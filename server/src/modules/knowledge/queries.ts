import type { KnowledgeSource, Page, PageRequest } from '@support/domain';
import { found, type Scope } from '../../core';
import { pageById } from '../../db';

export const COLUMNS = [
  'id',
  'version',
  'kind',
  'title',
  'content',
  'state',
  'failureReason',
  'passageCount',
] as const;

export const selectSources = ({ db, workspaceId }: Scope) =>
  db.selectFrom('knowledgeSources').select(COLUMNS).where('workspaceId', '=', workspaceId);

export function listSources(scope: Scope, request: PageRequest): Promise<Page<KnowledgeSource>> {
  return pageById(selectSources(scope), request);
}

export async function findWholeSource(scope: Scope, id: string): Promise<KnowledgeSource | undefined> {
  const source = await selectSources(scope).where('id', '=', id).executeTakeFirst();
  const text =
    source &&
    (await scope.db.selectFrom('knowledgeTexts').select('content').where('id', '=', id).executeTakeFirst());
  return text && { ...source, ...text };
}

export async function getWholeSource(scope: Scope, id: string): Promise<KnowledgeSource> {
  return found(await findWholeSource(scope, id), 'Knowledge source');
}

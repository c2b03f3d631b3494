import type { Page, PageRequest, SavedReply } from '@support/domain';
import { found, type Scope } from '../../core';
import { matchesSearch, pageById } from '../../db';

export const COLUMNS = ['id', 'version', 'title', 'body'] as const;

export const selectSavedReplies = ({ db, workspaceId }: Scope) =>
  db.selectFrom('savedReplies').select(COLUMNS).where('workspaceId', '=', workspaceId);

export function listSavedReplies(
  scope: Scope,
  request: PageRequest & { q?: string },
): Promise<Page<SavedReply>> {
  return pageById(selectSavedReplies(scope).where(matchesSearch('searchText', request.q)), request);
}

export async function getSavedReply(scope: Scope, id: string): Promise<SavedReply> {
  return found(await selectSavedReplies(scope).where('id', '=', id).executeTakeFirst(), 'Saved reply');
}

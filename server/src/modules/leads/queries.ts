import type { Lead, LeadFilter, Page } from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { matchesSearch, pageById } from '../../db';

export const COLUMNS = ['id', 'version', 'name', 'contact', 'stage', 'note', 'conversationId'] as const;

const selectLeads = ({ db, workspaceId }: Scope) =>
  db.selectFrom('leads').select(COLUMNS).where('workspaceId', '=', workspaceId);

export function listLeads(scope: Scope, filter: LeadFilter): Promise<Page<Lead>> {
  const query = selectLeads(scope).where(matchesSearch('searchText', filter.q));
  return pageById(filter.stage ? query.where('stage', '=', filter.stage) : query, filter);
}

export async function getLead(scope: Scope, id: string): Promise<Lead> {
  return found(await selectLeads(scope).where('id', '=', id).executeTakeFirst(), 'Lead');
}

export async function lockLead(tx: Tx, id: string): Promise<Lead> {
  return found(await selectLeads(tx).where('id', '=', id).forUpdate().executeTakeFirst(), 'Lead');
}

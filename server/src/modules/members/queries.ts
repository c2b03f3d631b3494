import type { Member, Page, PageRequest } from '@support/domain';
import { found, type Scope } from '../../core';
import { pageById } from '../../db';

export const selectMembers = ({ db, workspaceId }: Scope) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'version', 'workspaceId', 'name', 'email', 'role', 'notifyNewOrders'])
    .where('workspaceId', '=', workspaceId);

export function listMembers(scope: Scope, request: PageRequest): Promise<Page<Member>> {
  return pageById(selectMembers(scope), request, 'members.id');
}

export async function getMember(scope: Scope, id: string): Promise<Member> {
  return found(await selectMembers(scope).where('members.id', '=', id).executeTakeFirst(), 'Member');
}

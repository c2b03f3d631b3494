import type { Membership, Page, Workspace } from '@support/domain';
import {
  notFound,
  signedOut,
  type Admission,
  type Runtime,
  type Scope,
  type SignIn,
  type Tx,
} from '../../core';
import { liveSession } from '../auth';

const selectWorkspace = ({ db, workspaceId }: Scope) =>
  db.selectFrom('workspaces').selectAll().where('id', '=', workspaceId);

export function getWorkspace(scope: Scope): Promise<Workspace> {
  return selectWorkspace(scope).executeTakeFirstOrThrow();
}

export function lockWorkspace(tx: Tx): Promise<Workspace> {
  return selectWorkspace(tx).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export async function listMemberships({ db, user }: Runtime & SignIn): Promise<Page<Membership>> {
  const items = await db
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .selectAll('workspaces')
    .select(['members.id as memberId', 'members.role'])
    .where('members.userId', '=', user.id)
    .orderBy('members.id')
    .execute();
  return { items, nextCursor: null };
}

/** To someone who is not a member, a workspace does not exist. */
export async function admitMember(runtime: Runtime, token: string, workspaceId: string): Promise<Admission> {
  const row = await liveSession(runtime, token)
    .innerJoin('members', 'members.userId', 'users.id')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .selectAll('workspaces')
    .select([
      'sessions.id as sessionId',
      'expiresAt',
      'members.id as memberId',
      'users.name as memberName',
      'role',
    ])
    .where('members.workspaceId', '=', workspaceId)
    .executeTakeFirst();
  if (!row) {
    const isSignedIn = await liveSession(runtime, token).select('sessions.id').executeTakeFirst();
    throw isSignedIn ? notFound('Workspace') : signedOut();
  }

  const { sessionId, expiresAt, memberId, memberName, role, ...workspace } = row;
  return {
    workspace,
    actor: { kind: 'member', id: memberId, name: memberName },
    standing: { role, features: workspace.enabledFeatures },
    session: { id: sessionId, expiresAt },
  };
}

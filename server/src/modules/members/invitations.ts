import { addDays } from 'date-fns/addDays';
import {
  INVITATION_DAYS,
  invitationRemoved,
  invitationUpdated,
  ROLE_NAMES,
  type Invitation,
  type Page,
  type PageRequest,
  type Removal,
} from '@support/domain';
import { conflict, found, hashToken, newToken, type Runtime, type Scope, type Tx } from '../../core';
import { newId, pageById } from '../../db';
import { recordActivity } from '../activity';
import { selectMembers } from './queries';

export const INVITATION_PAGE = '/invitation';

const COLUMNS = ['id', 'version', 'email', 'role', 'expiresAt'] as const;

const selectOpen = ({ db }: Runtime) =>
  db.selectFrom('invitations').select(COLUMNS).where('expiresAt', '>', new Date().toISOString());

export function listInvitations(scope: Scope, request: PageRequest): Promise<Page<Invitation>> {
  return pageById(selectOpen(scope).where('workspaceId', '=', scope.workspaceId), request);
}

export function findInvitation(runtime: Runtime, token: string) {
  return selectOpen(runtime)
    .select('workspaceId')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}

async function deleteWhere(
  tx: Tx,
  column: 'id' | 'email' | 'inviterId',
  value: string,
): Promise<Invitation[]> {
  const deleted = await tx.db
    .deleteFrom('invitations')
    .where('workspaceId', '=', tx.workspaceId)
    .where(column, '=', value)
    .returning(COLUMNS)
    .execute();
  for (const { id } of deleted) tx.emit(invitationRemoved, { id });
  return deleted;
}

export async function createInvitation(
  tx: Tx,
  { email, role }: Pick<Invitation, 'email' | 'role'>,
): Promise<Invitation & { link: string }> {
  const member = await selectMembers(tx).where('email', '=', email).executeTakeFirst();
  if (member) throw conflict('already_member', `${member.name} is already a member`, { field: 'email' });
  await deleteWhere(tx, 'email', email);

  const token = newToken();
  const invitation = {
    id: newId(),
    version: 1,
    email,
    role,
    expiresAt: addDays(tx.now, INVITATION_DAYS).toISOString(),
  };
  await tx.db
    .insertInto('invitations')
    .values({
      ...invitation,
      workspaceId: tx.workspaceId,
      inviterId: tx.actor.id,
      tokenHash: hashToken(token),
    })
    .execute();
  await recordActivity(
    tx,
    'member.invited',
    invitation.id,
    `${tx.actor.name} invited ${email} as ${ROLE_NAMES[role]}`,
  );
  tx.emit(invitationUpdated, invitation);
  return { ...invitation, link: `${tx.services.origin()}${INVITATION_PAGE}/${token}` };
}

/** False when it was used or revoked meanwhile. */
export async function takeInvitation(tx: Tx, id: string): Promise<boolean> {
  return (await deleteWhere(tx, 'id', id)).length > 0;
}

export async function revokeInvitation(tx: Tx, id: string): Promise<Removal> {
  const { email } = found((await deleteWhere(tx, 'id', id))[0], 'Invitation');
  await recordActivity(tx, 'member.uninvited', id, `${tx.actor.name} revoked the invitation of ${email}`);
  return { id };
}

/** So that someone who stops being an owner cannot come back as one through a link of their own. */
export async function revokeInvitationsBy(tx: Tx, memberId: string): Promise<void> {
  await deleteWhere(tx, 'inviterId', memberId);
}

export async function sweepInvitations({ db }: Runtime): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<=', new Date().toISOString()).execute();
}

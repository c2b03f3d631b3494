import {
  memberRemoved,
  memberUpdated,
  ROLE_NAMES,
  type Member,
  type Removal,
  type Role,
} from '@support/domain';
import { conflict, defineSignal, forbidden, readmit, rooms, type CallerTx, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { setPushToken } from '../auth';
import { revokeInvitationsBy } from './invitations';
import { getMember } from './queries';

/** Raised before a member's row is deleted, so that what points to it can let go. */
export const memberLeaving = defineSignal<Member>('member.leaving');

async function announce(tx: Tx, id: string): Promise<Member> {
  const member = await getMember(tx, id);
  tx.emit(memberUpdated, member);
  return member;
}

async function changeMember(tx: Tx, id: string, patch: Partial<Pick<Member, 'role' | 'notifyNewOrders'>>) {
  await tx.db
    .updateTable('members')
    .set({ ...patch, version: nextVersion })
    .where('id', '=', id)
    .execute();
  return announce(tx, id);
}

export async function addMember(tx: Tx, userId: string, role: Role): Promise<Member> {
  const id = newId();
  await tx.db
    .insertInto('members')
    .values({ id, workspaceId: tx.workspaceId, userId, role, notifyNewOrders: false })
    .execute();
  return announce(tx, id);
}

export async function updateOwnMember(
  tx: CallerTx,
  { notifyNewOrders, pushToken }: Partial<Pick<Member, 'notifyNewOrders' | 'pushToken'>>,
): Promise<Member> {
  if (pushToken !== undefined && tx.session) await setPushToken(tx, tx.session.id, pushToken);
  return { ...(await changeMember(tx, tx.actor.id, { notifyNewOrders })), pushToken };
}

/** Makes changes of role take turns, so that two owners cannot each remove the other. */
async function lockOwners(tx: Tx): Promise<string[]> {
  const owners = await tx.db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', tx.workspaceId)
    .where('role', '=', 'owner')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = owners.map(({ id }) => id);
  if (!ids.includes(tx.actor.id)) throw forbidden();
  return ids;
}

function keepAnOwner(ownerIds: string[], leavingId: string): void {
  if (ownerIds.every((id) => id === leavingId)) {
    throw conflict('last_owner', 'A workspace needs an owner. Make someone else an owner first.');
  }
}

export async function changeRole(tx: Tx, id: string, role: Role): Promise<Member> {
  const ownerIds = await lockOwners(tx);
  const member = await getMember(tx, id);
  if (member.role === role) return member;
  keepAnOwner(ownerIds, id);

  const summary = `${tx.actor.name} changed the role of ${member.name} to ${ROLE_NAMES[role]}`;
  await recordActivity(tx, 'member.roleChanged', id, summary);
  await revokeInvitationsBy(tx, id);
  const changed = await changeMember(tx, id, { role });
  readmit(tx, rooms.member(id));
  return changed;
}

export async function removeMember(tx: Tx, id: string): Promise<Removal> {
  const ownerIds = await lockOwners(tx);
  const member = await getMember(tx, id);
  keepAnOwner(ownerIds, id);

  await recordActivity(
    tx,
    'member.removed',
    id,
    `${tx.actor.name} removed ${member.name} from the workspace`,
  );
  await revokeInvitationsBy(tx, id);
  await tx.raise(memberLeaving, member);
  await tx.db.deleteFrom('members').where('id', '=', id).execute();
  tx.emit(memberRemoved, { id });
  readmit(tx, rooms.member(id));
  return { id };
}

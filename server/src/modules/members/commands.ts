import { memberUpdated, type Member, type Role } from '@support/domain';
import { defineSignal, type Tx } from '../../core';
import { newId } from '../../db';
import { getMember } from './queries';

/** Raised before a member's row is deleted, so that what points to it can let go. */
export const memberLeaving = defineSignal<Member>('member.leaving');

export async function addMember(tx: Tx, userId: string, role: Role): Promise<Member> {
  const id = newId();
  await tx.db
    .insertInto('members')
    .values({ id, workspaceId: tx.workspaceId, userId, role, notifyNewOrders: false })
    .execute();
  const member = await getMember(tx, id);
  tx.emit(memberUpdated, member);
  return member;
}

import { UNASSIGNED, type Conversation, type InboxChip } from '@support/domain';
import type { Scope, Tx } from '../../core';
import { newId } from '../../db';

const assignedTo = (memberId: string | null) => `assignee:${memberId ?? UNASSIGNED}`;

type Tallied = Pick<Conversation, 'status' | 'assigneeId' | 'unread'>;

function bucketsOf({ status, assigneeId, unread }: Tallied): string[] {
  if (status === 'resolved') return [status];
  return [status, assignedTo(assigneeId), ...(unread ? ['unread'] : [])];
}

/**
 * Adds to any row of the bucket that no other transaction holds, or else to a new one. Commands
 * therefore never wait or deadlock here, and a bucket has no more rows than there are connections.
 */
async function addTo({ db, workspaceId }: Tx, bucket: string, amount: number): Promise<void> {
  const freeRow = db
    .selectFrom('conversationTallies')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('bucket', '=', bucket)
    .limit(1)
    .forUpdate()
    .skipLocked();
  const { numUpdatedRows } = await db
    .updateTable('conversationTallies')
    .set((eb) => ({ total: eb('total', '+', amount) }))
    .where('id', '=', freeRow)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  await db
    .insertInto('conversationTallies')
    .values({ id: newId(), workspaceId, bucket, total: amount })
    .execute();
}

/** `before` is missing for a new conversation. */
export async function retally(tx: Tx, before: Tallied | undefined, after: Tallied): Promise<void> {
  const was = before ? bucketsOf(before) : [];
  const is = bucketsOf(after);
  for (const bucket of was) if (!is.includes(bucket)) await addTo(tx, bucket, -1);
  for (const bucket of is) if (!was.includes(bucket)) await addTo(tx, bucket, 1);
}

/** The length of each chip's list, and how many unresolved conversations are unread. */
export async function countConversations(
  { db, workspaceId }: Scope,
  memberId: string,
): Promise<Record<InboxChip | 'unread', number>> {
  const rows = await db
    .selectFrom('conversationTallies')
    .select((eb) => ['bucket', eb.fn.sum<number>('total').as('total')])
    .where('workspaceId', '=', workspaceId)
    .groupBy('bucket')
    .execute();
  const totalOf = (bucket: string) => rows.find((row) => row.bucket === bucket)?.total ?? 0;
  return {
    mine: totalOf(assignedTo(memberId)),
    unassigned: totalOf(assignedTo(null)),
    open: totalOf('open'),
    pending: totalOf('pending'),
    resolved: totalOf('resolved'),
    unread: totalOf('unread'),
  };
}

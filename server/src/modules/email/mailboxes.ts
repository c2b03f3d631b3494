/** The row that says how far a mailbox has been read, and which server holds it. */
import type { Runtime, Scope, Tx } from '../../core';
import { isPostgres, newId } from '../../db';

export const LEASE_MS = 15_000;

export interface Lease {
  /** The channel's. */
  id: string;
  workspaceId: string;
  revision: string;
  holder: string;
}

export interface Position {
  uidValidity: string;
  lastUid: number;
}

const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();

/** Renews `holder`'s leases and takes the free ones. */
export async function claimMailboxes({ db }: Runtime, holder: string): Promise<Lease[]> {
  const enabled = db.selectFrom('channels').select('channels.id').where('status', '<>', 'disabled');
  let query = db
    .updateTable('mailboxes')
    .set({ heldBy: holder, heldUntil: inMs(LEASE_MS) })
    .where('id', 'in', enabled);
  // SQLite has one server, so another's lease can only be left over from a crash.
  if (isPostgres(db)) {
    query = query.where((eb) =>
      eb('heldBy', 'is', null).or('heldBy', '=', holder).or('heldUntil', '<', inMs(0)),
    );
  }
  const rows = await query.returning(['id', 'workspaceId', 'revision']).execute();
  return rows.map((row) => ({ ...row, holder }));
}

export async function releaseMailboxes({ db }: Runtime, holder: string): Promise<void> {
  await db
    .updateTable('mailboxes')
    .set({ heldBy: null, heldUntil: null })
    .where('heldBy', '=', holder)
    .execute();
}

export function getProgress({ db }: Scope, id: string): Promise<Position & { since: string }> {
  const query = db.selectFrom('mailboxes').select(['since', 'uidValidity', 'lastUid']);
  return query.where('id', '=', id).executeTakeFirstOrThrow();
}

/** False when the lease has ended: another server has the mailbox, or a member changed the channel. */
export async function advance(
  { db }: Tx,
  { id, holder, revision }: Lease,
  position: Position,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('mailboxes')
    .set(position)
    .where('id', '=', id)
    .where('heldBy', '=', holder)
    .where('revision', '=', revision)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Has the mailbox looked through again from its start or, given one, from a new `since`. */
export async function rewind({ db, workspaceId, now }: Tx, id: string, since?: string): Promise<void> {
  const start = { revision: newId(), uidValidity: '', lastUid: 0 };
  await db
    .insertInto('mailboxes')
    .values({ ...start, id, workspaceId, since: since ?? now })
    .onConflict((clash) => clash.column('id').doUpdateSet({ ...start, since }))
    .execute();
}

export async function endLease({ db }: Tx, id: string): Promise<void> {
  await db.updateTable('mailboxes').set('revision', newId()).where('id', '=', id).execute();
}

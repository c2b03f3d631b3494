import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db';

export type ClaimedJob = Selectable<Tables['jobs']>;

export const LEASE_MS = 15_000;

const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();

export async function dueKinds(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('jobs').select('kind').distinct().where('runAt', '<=', inMs(0)).execute();
  return rows.map((row) => row.kind);
}

export function claim(db: Db, kind: string): Promise<ClaimedJob | undefined> {
  const due = db.selectFrom('jobs').select('id').where('kind', '=', kind).where('runAt', '<=', inMs(0));
  return db
    .updateTable('jobs')
    .set((eb) => ({ runAt: inMs(LEASE_MS), isClaimed: true, attempts: eb('attempts', '+', 1) }))
    .where('id', '=', due.orderBy('runAt').orderBy('id').limit(1).forUpdate().skipLocked())
    .returningAll()
    .executeTakeFirst();
}

/** A later claim raises `attempts`, so a server that lost its lease no longer matches the row. */
const held = (db: Db, { id, attempts }: ClaimedJob) =>
  db.updateTable('jobs').where('id', '=', id).where('attempts', '=', attempts).where('isClaimed', '=', true);

export async function extendLease(db: Db, job: ClaimedJob): Promise<void> {
  await held(db, job).set('runAt', inMs(LEASE_MS)).execute();
}

export async function postpone(db: Db, job: ClaimedJob, delayMs: number): Promise<void> {
  await held(db, job)
    .set({ runAt: inMs(delayMs), isClaimed: false })
    .execute();
}

/** False when another server has taken the job over. */
export async function remove(db: Db, { id, attempts }: ClaimedJob): Promise<boolean> {
  const query = db.deleteFrom('jobs').where('id', '=', id).where('attempts', '=', attempts);
  return (await query.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

/** For the only server on a database, whose leases can only be left over from a crash. */
export async function releaseAll(db: Db): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ runAt: inMs(0), isClaimed: false })
    .where('isClaimed', '=', true)
    .execute();
}

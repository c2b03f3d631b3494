import { addMonths } from 'date-fns/addMonths';
import { workspaceUpdated } from '@support/domain';
import { runCommand, scopeOf, type Runtime, type Tx } from '../../core';
import { nextVersion } from '../../db';

/** False, with nothing changed, when no credit is left. */
export async function spendCredit(tx: Tx): Promise<boolean> {
  const workspace = await tx.db
    .updateTable('workspaces')
    .set((eb) => ({ creditsUsed: eb('creditsUsed', '+', 1), version: nextVersion }))
    .where('id', '=', tx.workspaceId)
    .whereRef('creditsUsed', '<', 'creditsTotal')
    .returningAll()
    .executeTakeFirst();
  if (workspace) tx.emit(workspaceUpdated, workspace);
  return workspace !== undefined;
}

/** The first monthly step after `now`, however long the server was off. */
function nextRenewal(renewsAt: string, now: string): string {
  for (let months = 1; ; months += 1) {
    const next = addMonths(renewsAt, months).toISOString();
    if (next > now) return next;
  }
}

async function renew(tx: Tx, renewsAt: string): Promise<void> {
  const workspace = await tx.db
    .updateTable('workspaces')
    .set({ creditsUsed: 0, renewsAt: nextRenewal(renewsAt, tx.now), version: nextVersion })
    .where('id', '=', tx.workspaceId)
    // Another server may have done it since the row was read.
    .where('renewsAt', '=', renewsAt)
    .returningAll()
    .executeTakeFirst();
  if (workspace) tx.emit(workspaceUpdated, workspace);
}

export async function renewDueCredits(runtime: Runtime): Promise<void> {
  const due = await runtime.db
    .selectFrom('workspaces')
    .select(['id', 'renewsAt'])
    .where('renewsAt', '<=', new Date().toISOString())
    .execute();
  for (const { id, renewsAt } of due) await runCommand(scopeOf(runtime, id), (tx) => renew(tx, renewsAt));
}

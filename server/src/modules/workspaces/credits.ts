import { workspaceUpdated } from '@support/domain';
import type { Tx } from '../../core';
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

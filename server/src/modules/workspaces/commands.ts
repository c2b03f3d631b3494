import { addMonths } from 'date-fns/addMonths';
import { FEATURES, type Workspace } from '@support/domain';
import type { Tx } from '../../core';

const STARTING_CREDITS = 10_000;

/** Creates the workspace that `tx` is scoped to: open the scope with a new id. */
export function createWorkspace(
  tx: Tx,
  input: Pick<Workspace, 'name' | 'currency' | 'timeZone'>,
): Promise<Workspace> {
  return tx.db
    .insertInto('workspaces')
    .values({
      id: tx.workspaceId,
      name: input.name,
      currency: input.currency,
      timeZone: input.timeZone,
      enabledFeatures: JSON.stringify(FEATURES),
      plan: 'Self-hosted',
      renewsAt: addMonths(tx.now, 1).toISOString(),
      creditsTotal: STARTING_CREDITS,
      creditsUsed: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

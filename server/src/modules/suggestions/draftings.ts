/** What the drafter keeps about each conversation. Every change here needs the conversation's lock. */
import { draftingUpdated, type Drafting, type Page, type PageRequest } from '@support/domain';
import type { Scope, Tx } from '../../core';
import { nextVersion, pageById } from '../../db';

const COLUMNS = ['id', 'version', 'isDrafting'] as const;

const BLANK = { isDrafting: false, messageId: null, chargedAt: '[]', orderMisses: '[]' };

export function listDraftings({ db, workspaceId }: Scope, request: PageRequest): Promise<Page<Drafting>> {
  const draftings = db.selectFrom('draftings').select(COLUMNS).where('workspaceId', '=', workspaceId);
  return pageById(draftings.where('isDrafting', '=', true), request);
}

export async function readLedger({ db }: Scope, conversationId: string) {
  const ledger = await db
    .selectFrom('draftings')
    .select(['isDrafting', 'messageId', 'chargedAt', 'orderMisses'])
    .where('id', '=', conversationId)
    .executeTakeFirst();
  return ledger ?? { ...BLANK, chargedAt: [], orderMisses: [] };
}

export async function writeLedger(
  tx: Tx,
  id: string,
  column: 'chargedAt' | 'orderMisses',
  entries: string[],
): Promise<void> {
  const patch = { [column]: JSON.stringify(entries) };
  await tx.db
    .insertInto('draftings')
    .values({ id, workspaceId: tx.workspaceId, ...BLANK, ...patch })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(patch))
    .execute();
}

export async function beginDrafting(tx: Tx, id: string, messageId: string): Promise<void> {
  const begun = { isDrafting: true, messageId };
  const drafting = await tx.db
    .insertInto('draftings')
    .values({ id, workspaceId: tx.workspaceId, ...BLANK, ...begun })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ ...begun, version: eb('draftings.version', '+', 1) })),
    )
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  tx.emit(draftingUpdated, drafting);
}

/** False when no draft was wanted any more or, given `messageId`, none for that message. */
export async function endDrafting(tx: Tx, id: string, messageId?: string): Promise<boolean> {
  const drafting = await tx.db
    .updateTable('draftings')
    .set({ isDrafting: false, version: nextVersion })
    .where('id', '=', id)
    .where('isDrafting', '=', true)
    .$if(messageId !== undefined, (update) => update.where('messageId', '=', messageId ?? null))
    .returning(COLUMNS)
    .executeTakeFirst();
  if (drafting) tx.emit(draftingUpdated, drafting);
  return drafting !== undefined;
}

import { resyncNeeded, type Customer, type Member } from '@support/domain';
import type { Tx } from '../../core';
import { nextVersion } from '../../db';
import { assign } from './commands';
import { filterConversations, lockConversations } from './queries';
import { conversationDetailsSet } from './signals';
import { patchConversation } from './store';

/** A conversation carries a copy of its customer, so a change to them is a new version of it. */
export async function announceAgain(tx: Tx, { id: customerId }: Customer): Promise<void> {
  for (const conversation of await lockConversations(filterConversations(tx, { customerId }))) {
    await patchConversation(tx, conversation, {});
    await tx.raise(conversationDetailsSet, conversation);
  }
}

export async function unassignAll(tx: Tx, { id: assignee }: Member): Promise<void> {
  for (const conversation of await lockConversations(filterConversations(tx, { assignee }))) {
    await assign(tx, conversation, null);
  }
  // The resolved ones can be years' worth, too many for a line and an event each.
  const { numUpdatedRows } = await tx.db
    .updateTable('conversations')
    .set({ assigneeId: null, version: nextVersion })
    .where('workspaceId', '=', tx.workspaceId)
    .where('assigneeId', '=', assignee)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) tx.emit(resyncNeeded, null);
}

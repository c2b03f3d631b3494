import {
  savedReplyRemoved,
  savedReplyUpdated,
  searchTextOf,
  type Removal,
  type SavedReply,
  type SavedReplyInput,
} from '@support/domain';
import { defineSignal, found, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { COLUMNS, selectSavedReplies } from './queries';

export const savedReplyDeleted = defineSignal<Removal>('savedReply.deleted');

const toRow = ({ title, body }: SavedReplyInput) => ({
  title,
  body,
  searchText: searchTextOf([title, body]),
});

function logChange(tx: Tx, verb: string, { id, title }: SavedReply): Promise<void> {
  return recordActivity(tx, `savedReply.${verb}`, id, `${tx.actor.name} ${verb} the saved reply “${title}”`);
}

async function announce(tx: Tx, verb: string, reply: SavedReply): Promise<SavedReply> {
  await logChange(tx, verb, reply);
  tx.emit(savedReplyUpdated, reply);
  return reply;
}

export async function createSavedReply(tx: Tx, input: SavedReplyInput): Promise<SavedReply> {
  const reply = await tx.db
    .insertInto('savedReplies')
    .values({ id: newId(), workspaceId: tx.workspaceId, ...toRow(input) })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return announce(tx, 'created', reply);
}

export async function updateSavedReply(
  tx: Tx,
  id: string,
  patch: Partial<SavedReplyInput>,
): Promise<SavedReply> {
  const current = found(
    await selectSavedReplies(tx).where('id', '=', id).forUpdate().executeTakeFirst(),
    'Saved reply',
  );
  const reply = await tx.db
    .updateTable('savedReplies')
    .set({ ...toRow({ ...current, ...patch }), version: nextVersion })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return announce(tx, 'changed', reply);
}

export async function deleteSavedReply(tx: Tx, id: string): Promise<Removal> {
  const reply = await tx.db
    .deleteFrom('savedReplies')
    .where('workspaceId', '=', tx.workspaceId)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
  await logChange(tx, 'deleted', found(reply, 'Saved reply'));
  await tx.raise(savedReplyDeleted, { id });
  tx.emit(savedReplyRemoved, { id });
  return { id };
}

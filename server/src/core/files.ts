import { newId } from '../db';
import { found } from './refusal';
import type { Scope, Tx } from './scope';

/** Files live in the database, so they commit with their record and reach every server and backup. */
export interface StoredFile {
  mimeType: string;
  bytes: Buffer;
}

export async function storeFile({ db, workspaceId }: Tx, { mimeType, bytes }: StoredFile): Promise<string> {
  const id = newId();
  await db.insertInto('files').values({ id, workspaceId, mimeType, bytes }).execute();
  return id;
}

export async function readFile({ db, workspaceId }: Scope, id: string): Promise<StoredFile> {
  const file = db.selectFrom('files').select(['mimeType', 'bytes']).where('workspaceId', '=', workspaceId);
  return found(await file.where('id', '=', id).executeTakeFirst(), 'File');
}

export async function deleteFiles({ db, workspaceId }: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.deleteFrom('files').where('workspaceId', '=', workspaceId).where('id', 'in', ids).execute();
}

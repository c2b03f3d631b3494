import { subDays } from 'date-fns/subDays';
import type { Attachment, Message } from '@support/domain';
import { deleteFiles, invalid, runCommand, scopeOf, storeFile, type Runtime, type Tx } from '../../core';
import { newId } from '../../db';
import type { PreparedAttachment } from './prepare';
import { selectAttachments } from './queries';

/** Long enough for a draft that holds a file to be picked up again. */
const UNUSED_DAYS = 30;
const SWEEP_SIZE = 200;

export async function storeAttachment(
  tx: Tx,
  conversationId: string,
  prepared: PreparedAttachment,
): Promise<Attachment> {
  const { name, mimeType, bytes, image, thumbnail } = prepared;
  const attachment = { id: newId(), name, mimeType, size: bytes.length, image };
  const row = {
    id: attachment.id,
    workspaceId: tx.workspaceId,
    conversationId,
    uploaderId: tx.actor.id,
    details: JSON.stringify(attachment),
    fileId: await storeFile(tx, prepared),
    thumbnailId: thumbnail && (await storeFile(tx, thumbnail)),
    createdAt: tx.now,
  };
  await tx.db.insertInto('attachments').values(row).execute();
  return attachment;
}

/** A file serves one message only, so one that went with a note can never be named in a reply. */
export async function takeUploads(tx: Tx, conversationId: string, ids: string[]): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  const unused = await selectAttachments(tx)
    .where('id', 'in', ids)
    .where('conversationId', '=', conversationId)
    .where('uploaderId', '=', tx.actor.id)
    .where('messageId', 'is', null)
    .forUpdate()
    .execute();
  return [...new Set(ids)].map((id) => {
    const upload = unused.find((row) => row.id === id);
    if (!upload) throw invalid('A file is no longer available. Attach it again.', 'attachmentIds');
    return upload.details;
  });
}

export async function markAttached({ db, workspaceId }: Tx, message: Message): Promise<void> {
  const ids = message.attachments.map(({ id }) => id);
  if (ids.length === 0) return;
  await db
    .updateTable('attachments')
    .set('messageId', message.id)
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', ids)
    .execute();
}

export async function sweepUnusedUploads(runtime: Runtime): Promise<void> {
  const stale = await runtime.db
    .selectFrom('attachments')
    .select(['id', 'workspaceId', 'fileId', 'thumbnailId'])
    .where('messageId', 'is', null)
    .where('createdAt', '<', subDays(Date.now(), UNUSED_DAYS).toISOString())
    .limit(SWEEP_SIZE)
    .execute();
  for (const { id, workspaceId, fileId, thumbnailId } of stale) {
    await runCommand(scopeOf(runtime, workspaceId), async (tx) => {
      const removal = tx.db.deleteFrom('attachments').where('id', '=', id).where('messageId', 'is', null);
      const { numDeletedRows } = await removal.executeTakeFirstOrThrow();
      if (numDeletedRows > 0) await deleteFiles(tx, thumbnailId ? [fileId, thumbnailId] : [fileId]);
    });
  }
}

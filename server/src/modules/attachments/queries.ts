import type { FastifyReply } from 'fastify';
import type { Selectable } from 'kysely';
import type { Attachment } from '@support/domain';
import { found, readFile, type Scope, type StoredFile } from '../../core';
import type { Tables } from '../../db';
import { sendFile } from '../../http';

type AttachmentRow = Selectable<Tables['attachments']>;

export type AttachmentSize = 'full' | 'thumbnail';

export const selectAttachments = ({ db, workspaceId }: Scope) =>
  db.selectFrom('attachments').selectAll().where('workspaceId', '=', workspaceId);

export async function getAttachmentRow(scope: Scope, id: string): Promise<AttachmentRow> {
  return found(await selectAttachments(scope).where('id', '=', id).executeTakeFirst(), 'Attachment');
}

export async function readAttachment(scope: Scope, id: string): Promise<Attachment & StoredFile> {
  const { details, fileId } = await getAttachmentRow(scope, id);
  return { ...details, ...(await readFile(scope, fileId)) };
}

export async function sendAttachment(
  scope: Scope,
  reply: FastifyReply,
  { details, fileId, thumbnailId }: AttachmentRow,
  size: AttachmentSize,
): Promise<Buffer> {
  const file = await readFile(scope, size === 'full' ? fileId : found(thumbnailId ?? undefined, 'Thumbnail'));
  return sendFile(reply, file, { name: details.name, isOwnPhoto: details.image !== null });
}

import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, Refusal, type StoredFile } from '../core';

export interface Upload extends StoredFile {
  name: string;
}

export async function readUpload(request: FastifyRequest, limit: number): Promise<Upload> {
  const limits = { fileSize: limit, files: 1, fields: 5, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (!part || !bytes) throw invalid('Send one file as multipart/form-data', 'file');
  // The plugin's own check misses a file that passes the limit exactly between two chunks, and keeps it cut short.
  if (part.file.truncated) {
    throw new Refusal(413, { code: 'too_large', message: `A file can be at most ${limit / 1024 / 1024} MB` });
  }
  return { name: part.filename, mimeType: part.mimetype, bytes };
}

/** Only a picture that the server itself encoded may be shown in place. Anything else is a download. */
export function sendFile(
  reply: FastifyReply,
  file: StoredFile,
  options: { name: string; isOwnPhoto: boolean },
) {
  const type = options.isOwnPhoto ? 'inline' : 'attachment';
  reply
    .type(options.isOwnPhoto ? file.mimeType : 'application/octet-stream')
    .header('content-disposition', contentDisposition(options.name, { type }))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .header('cache-control', 'private, max-age=31536000, immutable')
    .header('vary', 'authorization');
  return file.bytes;
}

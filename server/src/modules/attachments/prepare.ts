import { parse } from 'node:path/win32';
import { excerpt, type Attachment } from '@support/domain';
import { invalid, renderPhoto, type StoredFile } from '../../core';
import type { Upload } from '../../http';

export interface PreparedAttachment extends StoredFile, Pick<Attachment, 'name' | 'image'> {
  thumbnail?: StoredFile;
}

const PHOTO_EDGE = 2560;
const THUMBNAIL_EDGE = 640;

/** How the formats that can hold a location begin: JPEG, PNG, WebP, TIFF and camera raw, HEIC and AVIF. */
const PHOTO_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp(he[iv]|m[is]f1|avi|crx))/s;

/** By its bytes, since a name and a declared type are only the sender's word. */
const isPhoto = ({ bytes }: StoredFile) => PHOTO_SIGNATURE.test(bytes.toString('latin1', 0, 12));

/** Drops folders, and the control characters that can make "exe.pdf" of "fdp.exe". */
function nameParts({ name }: Upload): { stem: string; ending: string } {
  const parts = parse(name.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, ''));
  return { stem: excerpt(parts.name, 120) || 'file', ending: excerpt(parts.ext, 20) };
}

async function asPhoto(file: Upload): Promise<PreparedAttachment | undefined> {
  const photo = await renderPhoto(file.bytes, PHOTO_EDGE, { keepsFormat: true });
  if (!photo) return undefined;
  const { width, height, ...encoded } = photo;
  const thumbnail = await renderPhoto(photo.bytes, THUMBNAIL_EDGE);
  const { stem, ending } = nameParts(file);
  const name = `${stem}${photo.mimeType === 'image/webp' ? '.webp' : ending}`;
  return { ...encoded, name, image: { width, height }, thumbnail };
}

function asDownload(file: Upload, remark = ''): PreparedAttachment {
  const { stem, ending } = nameParts(file);
  const isWellFormed = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/.test(file.mimeType);
  const mimeType = isWellFormed ? file.mimeType : 'application/octet-stream';
  return { name: `${stem}${remark}${ending}`, mimeType, bytes: file.bytes, image: null };
}

/**
 * The slow part of storing a file that a channel brought, for outside a transaction. Its sender cannot be
 * asked for another format, so a photo that cannot be encoded anew is kept, and its name says so.
 */
export async function prepareAttachment(file: Upload): Promise<PreparedAttachment> {
  if (!isPhoto(file)) return asDownload(file);
  return (await asPhoto(file)) ?? asDownload(file, ' (location not removed)');
}

/** The same for a member's or visitor's upload, where such a photo is refused. */
export async function prepareUpload(file: Upload): Promise<PreparedAttachment> {
  if (file.bytes.length === 0) throw invalid('That file is empty', 'file');
  const prepared = isPhoto(file) ? await asPhoto(file) : asDownload(file);
  if (prepared) return prepared;
  throw invalid('This photo could not be read to remove its location. Send it as a JPEG or PNG.', 'file');
}

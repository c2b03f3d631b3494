import { endpoint } from '../contract/endpoint';
import { MAX_FILE_BYTES } from './limits';

export interface Attachment {
  id: string;
  name: string;
  mimeType: string;
  size: number;
  /** Set for a photo that the server could decode; anything else is only ever a download. */
  image: { width: number; height: number } | null;
}

const access = 'conversations.work';

export const attachmentApi = {
  upload: endpoint({
    method: 'POST',
    path: '/conversations/:conversationId/attachments',
    access,
    summary: 'Upload a file for a reply or note to name in attachmentIds',
    uploadLimit: MAX_FILE_BYTES,
  }).returns<Attachment>(),
  download: endpoint({
    method: 'GET',
    path: '/attachments/:id',
    access,
    summary: "Download an attachment's bytes",
  }).returns<unknown>(),
  thumbnail: endpoint({
    method: 'GET',
    path: '/attachments/:id/thumbnail',
    access,
    summary: 'Download a small copy of a photo',
  }).returns<unknown>(),
};

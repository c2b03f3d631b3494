import { attachmentApi } from '@support/domain';
import { query } from '../../http';
import { periodically } from '../../jobs';
import type { Module } from '../../module';
import { getAttachmentRow, sendAttachment } from './queries';
import { sweepUnusedUploads } from './store';

export { prepareAttachment, prepareUpload, type PreparedAttachment } from './prepare';
export { getAttachmentRow, readAttachment, sendAttachment, type AttachmentSize } from './queries';
export { markAttached, storeAttachment, takeUploads } from './store';

export const attachmentsModule: Module = {
  routes: [
    query(attachmentApi.download, async (scope, { params, reply }) =>
      sendAttachment(scope, reply, await getAttachmentRow(scope, params.id), 'full'),
    ),
    query(attachmentApi.thumbnail, async (scope, { params, reply }) =>
      sendAttachment(scope, reply, await getAttachmentRow(scope, params.id), 'thumbnail'),
    ),
  ],
  start: periodically(10 * 60_000, sweepUnusedUploads),
};

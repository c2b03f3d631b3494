import type { Page } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { pageQuery } from '../inputs';
import type { Attachment } from './attachment';
import { customerInput } from './customer';
import { MAX_FILE_BYTES } from './limits';
import { messageContent, type CustomerMessage } from './message';

export interface ChatDetails {
  shopName: string;
  /** False while the channel is disabled, or the workspace has no inbox. */
  isOpen: boolean;
}

const access = 'visitor';

export const webChatApi = {
  describe: endpoint({
    method: 'GET',
    path: '/chat/:channelId/details',
    access: 'public',
    summary: 'Read whose web chat this is, and whether it is on',
  }).returns<ChatDetails>(),
  enter: endpoint({
    method: 'POST',
    path: '/chat/:channelId/visitors',
    access: 'public',
    summary: 'Become a visitor of a web chat. The name and e-mail are optional and unverified',
    body: customerInput.pick(['name', 'email']),
    revealsSecret: true,
  }).returns<{ token: string }>(),
  list: endpoint({
    method: 'GET',
    path: '/chat/:channelId/messages',
    access,
    summary: "List the visitor's own messages and the team's replies, newest first",
    query: pageQuery,
  }).returns<Page<CustomerMessage>>(),
  send: endpoint({
    method: 'POST',
    path: '/chat/:channelId/messages',
    access,
    summary: 'Write to the team. The first message opens the conversation',
    body: messageContent,
  }).returns<CustomerMessage>(),
  upload: endpoint({
    method: 'POST',
    path: '/chat/:channelId/attachments',
    access,
    summary: "Upload a file for a visitor's message to name in attachmentIds",
    uploadLimit: MAX_FILE_BYTES,
  }).returns<Attachment>(),
  download: endpoint({
    method: 'GET',
    path: '/chat/:channelId/attachments/:id',
    access,
    summary: 'Download a file of a message that the visitor can read',
  }).returns<unknown>(),
  thumbnail: endpoint({
    method: 'GET',
    path: '/chat/:channelId/attachments/:id/thumbnail',
    access,
    summary: 'Download a small copy of a photo that the visitor can read',
  }).returns<unknown>(),
};

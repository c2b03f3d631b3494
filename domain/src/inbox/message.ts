import type { InferType } from 'yup';
import type { Collection, Page, Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, listOf, pageQuery, recordId, text } from '../inputs';
import type { Attachment } from './attachment';
import { MAX_ATTACHMENTS, MAX_MESSAGE_LENGTH } from './limits';

/** `event` is a team-only line in the thread, such as "Maya assigned this to Sam". */
export type MessageKind = 'customer' | 'reply' | 'note' | 'ai_reply' | 'event';
export type SendState = 'sending' | 'sent' | 'failed';

export const COMPOSER_MODES = ['reply', 'note'] as const;
export type ComposerMode = (typeof COMPOSER_MODES)[number];

export interface Message extends Versioned {
  conversationId: string;
  /** Counts up within the conversation. It orders the thread, whatever the clocks say. */
  seq: number;
  kind: MessageKind;
  body: string;
  authorId: string | null;
  /** The member's or assistant's name at the time. */
  authorName: string | null;
  attachments: Attachment[];
  createdAt: string;
  sendState: SendState;
  failureReason: string | null;
  /** The channel marked it as a bounce or an automatic answer. */
  isAutomatic: boolean;
  /** `body` is only the new part of a longer mail, which `messageApi.original` gives whole. */
  hasOriginal: boolean;
}

export const CUSTOMER_KINDS = ['customer', 'reply', 'ai_reply'] as const;

/** A message as anyone outside the team may see it: a visitor, a mail, a gateway, the drafter. */
export interface CustomerMessage extends Pick<
  Message,
  'id' | 'conversationId' | 'seq' | 'body' | 'authorName' | 'attachments' | 'createdAt' | 'isAutomatic'
> {
  kind: (typeof CUSTOMER_KINDS)[number];
}

/** Of any version: yup's own rule stops at 5. */
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** A message's text and files, from a member or a visitor. One of the two must be there. */
export const messageContent = form({
  /** Made by the sender, so that a second try can never store a second copy. */
  id: recordId('Id').matches(UUID, 'Id must be a UUID'),
  body: text('A message', MAX_MESSAGE_LENGTH).test(
    'content',
    'Write a message first',
    (body, { parent }: { parent: { attachmentIds?: string[] } }) =>
      Boolean(body || parent.attachmentIds?.length),
  ),
  attachmentIds: listOf('Attachments', recordId('Attachment').required(), MAX_ATTACHMENTS),
});

export const messageInput = messageContent.shape({
  kind: choice('Kind', COMPOSER_MODES).required('Kind must be reply or note'),
  /** The suggestion that this reply began as, so that the assistant can learn from it. */
  suggestionId: recordId('Suggestion'),
});
export type MessageInput = InferType<typeof messageInput>;

const access = 'conversations.work';

export const messageCreated = liveEvent<Message>('message.created', access);
export const messageUpdated = liveEvent<Message>('message.updated', access);

export const messageApi = {
  list: endpoint({
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access,
    summary: "List a conversation's messages, newest first",
    query: pageQuery,
  }).returns<Page<Message>>(),
  create: endpoint({
    method: 'POST',
    path: '/conversations/:conversationId/messages',
    access,
    summary: 'Send a reply or add a note',
    body: messageInput,
  }).returns<Message>(),
  retry: endpoint({
    method: 'POST',
    path: '/conversations/:conversationId/messages/:id/retry',
    access,
    summary: 'Deliver a failed reply again',
  }).returns<Message>(),
  original: endpoint({
    method: 'GET',
    path: '/conversations/:conversationId/messages/:id/original',
    access,
    summary: "Read a mail's whole text, with what it quotes",
  }).returns<{ text: string }>(),
};

export const messages: Collection<Message, { conversationId: string }> = {
  name: 'messages',
  list: messageApi.list,
  changedBy: [messageCreated, messageUpdated],
  belongs: (message, { conversationId }) => message.conversationId === conversationId,
  sortKey: ({ seq }) => String(seq).padStart(10, '0'),
};

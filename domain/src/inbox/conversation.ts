import type { InferType } from 'yup';
import type { ChannelType } from '../channels/channel';
import type { Collection, Page, Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, flag, form, recordId, searchFields } from '../inputs';
import type { Customer } from './customer';
import type { MessageKind } from './message';

export const CONVERSATION_STATUSES = ['open', 'pending', 'resolved'] as const;
export type ConversationStatus = (typeof CONVERSATION_STATUSES)[number];

export const HANDLERS = ['ai', 'human'] as const;
export type Handler = (typeof HANDLERS)[number];

export const INBOX_CHIPS = ['mine', 'unassigned', 'open', 'pending', 'resolved'] as const;
export type InboxChip = (typeof INBOX_CHIPS)[number];

export interface Conversation extends Versioned {
  customerId: string;
  customer: Customer;
  /** Null for a converted lead whom no channel can reach yet. */
  channelId: string | null;
  channelType: ChannelType | null;
  /** An e-mail's subject. */
  subject: string | null;
  assigneeId: string | null;
  status: ConversationStatus;
  handler: Handler;
  assistantId: string | null;
  lastMessageAt: string;
  lastMessageKind: Exclude<MessageKind, 'event'> | null;
  /** One line of the last message or note. */
  preview: string;
  unread: boolean;
  /** In search results only: the text that matched, when it was not the customer's details. */
  match?: { kind: MessageKind; excerpt: string };
}

const conversationFilter = form({
  ...searchFields,
  status: choice('Status', CONVERSATION_STATUSES),
  /** A member's id, or `none`. Without `status`, resolved conversations are left out. */
  assignee: recordId('Assignee'),
  customerId: recordId('Customer'),
});
export type ConversationFilter = InferType<typeof conversationFilter>;

export const UNASSIGNED = 'none';

export function filterOfChip(chip: InboxChip, memberId: string): ConversationFilter {
  if (chip === 'mine') return { assignee: memberId };
  if (chip === 'unassigned') return { assignee: UNASSIGNED };
  return { status: chip };
}

const conversationChange = form({
  status: choice('Status', CONVERSATION_STATUSES),
  handler: choice('Handler', HANDLERS),
  assigneeId: recordId('Assignee').nullable(),
  unread: flag('Unread'),
});
export type ConversationChange = InferType<typeof conversationChange>;

const access = 'conversations.work';

export const conversationUpdated = liveEvent<Conversation>('conversation.updated', access);

export const conversationApi = {
  list: endpoint({
    method: 'GET',
    path: '/conversations',
    access,
    summary: 'List conversations by latest message, or search customers, messages and notes',
    query: conversationFilter,
  }).returns<Page<Conversation>>(),
  get: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    access,
    summary: 'Read a conversation',
  }).returns<Conversation>(),
  update: endpoint({
    method: 'PATCH',
    path: '/conversations/:id',
    access,
    summary: 'Set the status, handler or unread mark; or, as a manager, the assignee',
    body: conversationChange,
  }).returns<Conversation>(),
};

export const conversationSortKey = ({ lastMessageAt, id }: Pick<Conversation, 'lastMessageAt' | 'id'>) =>
  `${lastMessageAt}_${id}`;

export const conversations: Collection<Conversation, ConversationFilter> = {
  name: 'conversations',
  list: conversationApi.list,
  get: conversationApi.get,
  changedBy: [conversationUpdated],
  belongs(conversation, { q, status, assignee, customerId }) {
    if (status && conversation.status !== status) return false;
    if (customerId && conversation.customerId !== customerId) return false;
    if (assignee && (conversation.assigneeId ?? UNASSIGNED) !== assignee) return false;
    if (assignee && !status && conversation.status === 'resolved') return false;
    return q ? undefined : true;
  },
  sortKey: conversationSortKey,
};

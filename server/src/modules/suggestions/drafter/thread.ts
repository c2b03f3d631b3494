import type { Conversation, CustomerMessage } from '@support/domain';
import type { Scope } from '../../../core';
import { getRecipient, listCustomerView } from '../../conversations';
import type { Inquiry } from './compose';

const RECENT_MESSAGES = 20;
const MAX_QUESTION_LENGTH = 2000;

export type Turn = Pick<CustomerMessage, 'id' | 'kind' | 'body' | 'attachments' | 'isAutomatic'>;

export interface Thread extends Inquiry {
  /** Newest first, as the customer sees them. */
  messages: Turn[];
  /** False when there are older messages than these. */
  isWhole: boolean;
  /** What the customer wrote since the last reply, oldest first. When there is nothing, what that reply answered. */
  asked: Turn[];
  /** The e-mail address that replies go to. */
  mailbox: string | null;
  /** An address that the customer only claims, such as the one given on entering the chat. */
  claimedEmail: string | null;
}

function unanswered(messages: Turn[]): Turn[] {
  const asked: Turn[] = [];
  for (const message of messages) {
    if (message.kind === 'customer') asked.unshift(message);
    else if (asked.length > 0) break;
  }
  return asked.filter(({ isAutomatic }) => !isAutomatic);
}

/** The drafter's only way into a conversation. */
export async function readThread(scope: Scope, { id, customer, channelType }: Conversation): Promise<Thread> {
  const { items: messages, nextCursor } = await listCustomerView(scope, id, { limit: RECENT_MESSAGES });
  const mailbox = channelType === 'email' ? await getRecipient(scope, id) : null;
  const asked = unanswered(messages);
  const share = Math.floor(MAX_QUESTION_LENGTH / asked.length);
  return {
    messages,
    isWhole: nextCursor === null,
    asked,
    question: asked.map(({ body }) => [...body].slice(0, share).join('')).join('\n'),
    customerName: customer.name,
    mailbox: mailbox?.toLowerCase() ?? null,
    claimedEmail: mailbox ? null : customer.email,
  };
}

/** As if a nameless visitor had just asked. */
export function trialThread(question: string): Thread {
  const messages: Turn[] = [
    { id: 'trial', kind: 'customer', body: question, attachments: [], isAutomatic: false },
  ];
  return {
    messages,
    isWhole: true,
    asked: messages,
    question,
    customerName: null,
    mailbox: null,
    claimedEmail: null,
  };
}

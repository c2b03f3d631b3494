import type { Conversation, Message } from '@support/domain';
import { defineSignal } from '../../core';

/** Raised for every message, notes and event lines included. `conversation` is as the message left it. */
export const messageAdded = defineSignal<{
  conversation: Conversation;
  message: Message;
  suggestionId?: string;
}>('message.added');

export const conversationOpened = defineSignal<Conversation>('conversation.opened');

export const conversationChanged = defineSignal<{ before: Conversation; after: Conversation }>(
  'conversation.changed',
);

/** A reply waits as `sending` for its channel to carry it, and to call `settleDelivery`. */
export const deliveryWanted = defineSignal<{ conversation: Conversation; messageId: string }>(
  'delivery.wanted',
);

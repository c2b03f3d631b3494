import type { Conversation, Message } from '@support/domain';
import { defineSignal } from '../../core';

/** Raised for every message, notes and event lines included. `conversation` is as the message left it. */
export const messageAdded = defineSignal<{
  conversation: Conversation;
  message: Message;
  suggestionId?: string;
}>('message.added');

/** Raised when a conversation opens, and again when its customer's details change. */
export const conversationDetailsSet = defineSignal<Conversation>('conversation.detailsSet');

export const conversationChanged = defineSignal<{ before: Conversation; after: Conversation }>(
  'conversation.changed',
);

/** A reply waits as `sending` for its channel to carry it, and to call `settleDelivery`. */
export const deliveryWanted = defineSignal<{ conversation: Conversation; messageId: string }>(
  'delivery.wanted',
);

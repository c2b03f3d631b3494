import { recipientOn, type Customer } from '@support/domain';
import type { Tx } from '../../core';
import { listEnabledChannels, type ChannelRow } from '../channels';
import { lockConversation, rerouteConversation } from '../conversations';

/** The first of `channels` that can write to the customer. */
export function routeTo(customer: Pick<Customer, 'email' | 'phone'>, channels: ChannelRow[]) {
  for (const channel of channels) {
    const recipient = recipientOn(channel.type, customer);
    if (recipient) return { channel, recipient };
  }
  return undefined;
}

/** Gives a channel to the conversations of converted leads, or of one customer, that had none and can have one. */
export async function routeStranded(tx: Tx, customerId?: string): Promise<void> {
  const query = tx.db
    .selectFrom('conversations')
    .innerJoin('customers', 'customers.id', 'conversations.customerId')
    .select(['conversations.id', 'email', 'phone'])
    .where('conversations.workspaceId', '=', tx.workspaceId)
    .where('channelId', 'is', null)
    .where('recipient', 'is', null);
  const stranded = await (customerId ? query.where('customerId', '=', customerId) : query).execute();
  if (stranded.length === 0) return;

  const channels = await listEnabledChannels(tx);
  for (const { id, ...customer } of stranded) {
    const route = routeTo(customer, channels);
    if (!route) continue;
    const conversation = await lockConversation(tx, id);
    if (!conversation.channelId) await rerouteConversation(tx, conversation, route.channel, route.recipient);
  }
}

import type { Member } from '@support/domain';
import type { Scope } from '../core';
import { addSampleAssistant } from './assistant';
import { addSampleChannel, addSampleConversations } from './inbox';
import { addSampleLeads } from './leads';
import { addSampleOrders } from './orders';
import { addSampleProducts } from './products';
import { sampleShop } from './shop';

/** Fills a new workspace through the product's own commands. */
export async function fillSampleShop(scope: Scope, team: Member[]): Promise<void> {
  const shop = sampleShop(scope, team);
  await addSampleProducts(shop);
  await addSampleOrders(shop);
  const channelId = await addSampleChannel(shop);
  await addSampleAssistant(shop, channelId);
  await addSampleConversations(shop, channelId);
  await addSampleLeads(shop);
}

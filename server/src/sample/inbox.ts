import { createChannel } from '../modules/channels';
import type { SampleShop } from './shop';
export async function addSampleChannel(shop: SampleShop): Promise<string> {
  return (await shop.at(60 * 24 * 30, (tx) => createChannel(tx, { type: 'web_chat', label: 'Website' }))).id;
}
export async function addSampleConversations(_shop: SampleShop, _channelId: string): Promise<void> {}

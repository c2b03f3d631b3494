import sharp from 'sharp';
import { vi } from 'vitest';
import type { AiSuggestion, Page } from '@support/domain';
import { fillSampleShop } from '../sample';
import type { Team } from './team';
import { TestClient } from './client';

type Answer = Record<'id' | 'token' | 'conversationId' | 'customerId', string> & { images: { id: string }[] };

/**
 * Fills a workspace with the sample shop and one of every other kind of record. The ids are named by the
 * path segment that comes before them in a route. The server must allow 127.0.0.1 as a private range.
 */
export async function furnish(team: Team) {
  const { owner, manager, agent } = team;
  await fillSampleShop(team.scope, [owner.member, manager.member, agent.member]);

  const read = async (path: string) => (await owner.get(path)) as Answer;
  const create = async (path: string, body: object) => (await owner.post(path, body)) as Answer;
  async function newest<Item = Answer>(path: string): Promise<Item> {
    const [item] = ((await owner.get(path)) as Page<Item>).items;
    if (!item) throw new Error(`${path} is empty`);
    return item;
  }

  const [chat, product] = [await newest('/channels'), await newest('/products')];
  const chatUrl = `${owner.root.baseUrl}/chat/${chat.id}`;
  const visitor = new TestClient(
    chatUrl,
    ((await new TestClient(chatUrl).post('/visitors', {})) as Answer).token,
  );
  const { id: messageId, conversationId } = (await visitor.post('/messages', {
    body: 'How long do I have to return a pot?',
  })) as Answer;
  const conversation = `/conversations/${conversationId}`;
  const suggestion = await vi.waitFor(() => newest<AiSuggestion>(`${conversation}/suggestions`), {
    timeout: 20_000,
  });

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const upload = async (path: string) => (await owner.upload(path, 'leaf.png', photo, 'image/png')) as Answer;
  const attachment = await upload(`${conversation}/attachments`);
  await create(`${conversation}/messages`, { kind: 'note', attachmentIds: [attachment.id] });
  const apiKey = await create('/api-keys', { name: 'Online shop' });

  const ids: Record<string, string | undefined> = {
    'api-keys': apiKey.id,
    attachments: attachment.id,
    channels: (await create('/channels', { type: 'whatsapp', url: `${owner.root.baseUrl}/gateway` })).id,
    chat: chat.id,
    conversations: conversationId,
    customers: (await read(conversation)).customerId,
    images: (await upload(`/products/${product.id}/images`)).images[0]?.id,
    invitations: (await create('/invitations', { email: 'new@shop.example', role: 'agent' })).id,
    'knowledge-passages': suggestion.citations[0]?.passageId,
    members: agent.member.id,
    messages: messageId,
    products: product.id,
    suggestions: suggestion.id,
  };
  return {
    ...team,
    photo,
    apiKey: apiKey.token,
    visitorToken: visitor.token,
    /** For a kind that is not named above, the newest of its list. */
    idOf: async (segment: string) => (ids[segment] ??= (await newest(`/${segment}`)).id),
  };
}

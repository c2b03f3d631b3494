import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, RETURNS, workIsDone } from '../../testing/assistant';

const server = useServer();
const openShop = async () => assistedShop(await server.team());

describe('an assistant', () => {
  it('answers a trial question with its source, free of credits', async () => {
    const { manager, assistant, assistantPath, creditsUsed } = await openShop();

    expect(assistant).toMatchObject({ enabled: true, autoReply: false });
    expect(await manager.post(`${assistantPath}/trials`, { question: 'Can I return it?' })).toMatchObject({
      body: `Hi,\n\n${RETURNS}`,
      citations: [{ title: 'Returns policy' }],
    });
    expect(await creditsUsed()).toBe(0);
  });

  it('is the only enabled one on its channel', async () => {
    const { manager, chat, assistantPath } = await openShop();
    const rival = { name: 'Moss', channelIds: [chat.channelId] };

    await expect(manager.post('/assistants', rival)).rejects.toMatchObject({
      field: 'channelIds',
      message: expect.stringContaining('“Ivy” already answers on “Website”'),
    });
    await manager.patch(assistantPath, { enabled: false });
    expect(await manager.post('/assistants', rival)).toMatchObject({ enabled: true });
  });

  it.each([
    ['is disabled', (shop) => shop.manager.patch(shop.assistantPath, { enabled: false })],
    ['leaves the channel', (shop) => shop.manager.patch(shop.assistantPath, { channelIds: [] })],
    ['is deleted', (shop) => shop.manager.delete(shop.assistantPath)],
    ['loses the ai feature', (shop) => shop.owner.patch('', { enabledFeatures: ['inbox'] })],
  ])('hands over to Human when it %s, and a switch back is refused with the reason', async (_how, retire) => {
    const shop = await openShop();
    const { path } = await shop.ask('Hello');
    await shop.agent.patch(path, { handler: 'human' });
    expect(await shop.agent.patch(path, { handler: 'ai' })).toMatchObject({ assistantId: shop.assistant.id });

    await retire(shop);
    await workIsDone(shop);

    expect(await shop.agent.get(path)).toMatchObject({ handler: 'human', assistantId: null });
    await expect(shop.agent.patch(path, { handler: 'ai' })).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('no enabled assistant'),
    });
  });
});

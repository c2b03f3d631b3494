import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, RETURNS, SHIPPING, workIsDone } from '../../testing/assistant';

const server = useServer();
const openShop = async () => assistedShop(await server.team());

describe('a suggestion', () => {
  it('acceptance check 6: follows a customer’s message for one credit, and Use sends nothing', async () => {
    const { agent, ask, creditsUsed } = await openShop();
    const socket = await agent.listen();

    const { suggestion, settle, received } = await ask('Can I return a pot?', { name: 'ines duarte' });

    expect(suggestion).toMatchObject({
      body: `Hi Ines,\n\n${RETURNS}`,
      citations: [{ title: 'Returns policy' }],
    });
    expect(await socket.next('drafting.updated')).toMatchObject({ isDrafting: true });
    expect(await socket.next('suggestion.created')).toEqual(suggestion);
    expect(await settle('used')).toMatchObject({ state: 'used' });
    expect([await received(), await creditsUsed()]).toEqual([[], 1]);
  });

  it('settles the same for two members who act on it at once', async () => {
    const { manager, ask } = await openShop();
    const { path, suggestion, settle } = await ask('Can I return a pot?');
    const socket = await manager.listen();

    const [first, second] = await Promise.all([
      settle('used'),
      manager.patch(`${path}/suggestions/${suggestion.id}`, { state: 'discarded' }),
    ]);

    expect(second).toEqual(first);
    expect(await socket.next('suggestion.updated')).toEqual(first);
  });

  it('is retired by a newer message or a reply, which counts as no verdict, but not by a note', async () => {
    const { agent, manager, assistantPath, ask, suggestionAt } = await openShop();
    const { path, sayMore } = await ask('Can I return a pot?');

    const newer = await sayMore('How much does shipping cost?');
    expect(newer.body).toBe(`Hi,\n\n${RETURNS}\n\n${SHIPPING}`);
    await agent.post(`${path}/messages`, { kind: 'note', body: 'Looking into it' });
    expect(await suggestionAt(path)).toEqual(newer);
    await agent.post(`${path}/messages`, { kind: 'reply', body: 'One moment' });

    const { items } = await agent.get(`${path}/suggestions`);
    expect(items.map(({ state }) => state)).toEqual(['discarded', 'discarded']);
    expect(await manager.get(`${assistantPath}/learning`)).toEqual({ used: 0, discarded: 0, examples: 0 });
  });

  it('comes in a Human conversation only when a member asks, and asking twice costs one credit', async () => {
    const { agent, ask, creditsUsed } = await openShop();
    const { path, sayMore, send } = await ask('Hello');
    await send();
    await agent.patch(path, { handler: 'human' });
    expect(await sayMore('Can I return a pot?')).toBeUndefined();

    const [first, second] = await Promise.all([1, 2].map(() => agent.post(`${path}/suggestions`)));

    expect(first).toMatchObject({ id: second.id, citations: [{ title: 'Returns policy' }] });
    expect(await creditsUsed()).toBe(2);
  });

  it('offers other answers and a search of the knowledge, at no further credit', async () => {
    const { agent, ask, creditsUsed } = await openShop();
    const { path, suggestion, settle } = await ask('Can I return an item after delivery?');
    const answers = `${path}/suggestions/${suggestion.id}/answers`;

    const [next] = (await agent.get(answers)).items;
    const [found] = (await agent.get(answers, { q: 'opening' })).items;

    expect([next.title, found.title]).toEqual(['Shipping', 'Opening hours']);
    expect(await settle('used', { passageId: next.passageId })).toMatchObject({ body: next.body });
    expect(await creditsUsed()).toBe(1);
  });
});

describe('credits', () => {
  it('let one of twenty racing messages spend the last, and replies stay manual', async () => {
    const shop = await openShop();
    await shop.owner.patch('', { creditsTotal: 1 });

    const chats = await Promise.all(Array.from({ length: 20 }, () => shop.ask('Can I return a pot?')));

    expect(chats.filter(({ suggestion }) => suggestion)).toHaveLength(1);
    expect(await shop.creditsUsed()).toBe(1);
    const { path, send, received } = chats.find(({ suggestion }) => !suggestion);
    await expect(shop.agent.post(`${path}/suggestions`)).rejects.toMatchObject({
      message: 'No credits left',
    });
    await send('Yes, you can');
    expect(await received()).toHaveLength(1);
  });

  it('cannot be drained by one visitor', async () => {
    const shop = await openShop();
    const { visitor } = await shop.chat.ask('Hello');
    for (let sent = 0; sent < 40; sent += 1)
      await workIsDone(shop).then(() => visitor.say('And another thing'));

    expect((await shop.ask('Can I return a pot?')).suggestion).toBeDefined();
    expect(await shop.creditsUsed()).toBe(31);
  });
});

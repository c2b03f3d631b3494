import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';

const server = useServer();
const thanks = { title: 'Thanks', body: 'Thank you, {customer_name}!' };

describe('saved replies', () => {
  it('are created, changed and deleted, and colleagues hear of each step', async () => {
    const { agent, manager } = await server.team();
    const colleague = await manager.listen();

    const created = await agent.post('/saved-replies', { title: '  Thanks ', body: thanks.body });
    expect(created).toMatchObject({ ...thanks, version: 1 });
    expect(await colleague.next('savedReply.updated')).toEqual(created);

    const changed = await agent.patch(`/saved-replies/${created.id}`, { title: 'Gratitude' });
    expect(changed).toEqual({ ...created, title: 'Gratitude', version: 2 });
    expect(await colleague.next('savedReply.updated')).toEqual(changed);

    await agent.delete(`/saved-replies/${created.id}`);
    expect(await colleague.next('savedReply.removed')).toEqual({ id: created.id });
    await expect(agent.get(`/saved-replies/${created.id}`)).rejects.toMatchObject({ status: 404 });
  });

  it.each([
    [{ title: '   ' }, 'title', 'Title is required'],
    [{ title: 'x'.repeat(61) }, 'title', 'Title can be at most 60 characters'],
    [{ title: 7 }, 'title', 'Title must be text'],
    [{ body: 'x'.repeat(2001) }, 'body', 'Body can be at most 2,000 characters'],
  ])('refuse bad input, new or changed (%#)', async (bad, field, message) => {
    const { agent } = await server.team();
    const { id } = await agent.post('/saved-replies', thanks);
    const refusal = { status: 400, field, message };

    await expect(agent.post('/saved-replies', { ...thanks, ...bad })).rejects.toMatchObject(refusal);
    await expect(agent.patch(`/saved-replies/${id}`, bad)).rejects.toMatchObject(refusal);
  });

  it('are found whatever the case or accents, with % as a plain character', async () => {
    const { agent } = await server.team();
    await agent.post('/saved-replies', { title: 'Crème brûlée', body: '10% off' });
    await agent.post('/saved-replies', thanks);
    const titles = async (q) => (await agent.get('/saved-replies', { q })).items.map((reply) => reply.title);

    expect(await titles('BRULEE creme')).toEqual(['Crème brûlée']);
    expect(await titles('%')).toEqual(['Crème brûlée']);
    expect(await titles('')).toEqual(['Thanks', 'Crème brûlée']);
  });

  it('page newest first with no gap or repeat', async () => {
    const { agent } = await server.team();
    for (const title of ['a', 'b', 'c']) await agent.post('/saved-replies', { ...thanks, title });

    const first = await agent.get('/saved-replies', { limit: 2 });
    const second = await agent.get('/saved-replies', { limit: 2, cursor: first.nextCursor });

    expect([...first.items, ...second.items].map((reply) => reply.title)).toEqual(['c', 'b', 'a']);
    expect(second.nextCursor).toBeNull();
  });
});

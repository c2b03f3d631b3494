import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { conversations, filterOfChip, INBOX_CHIPS, messages, withRecord } from '@support/domain';
import { useServer } from '../../testing';
import { connectWebChat } from '../../testing/webChat';
import { countConversations } from '.';

const server = useServer();

async function setUp() {
  const team = await server.team();
  const chat = await connectWebChat(team);
  const first = await chat.ask('Hello', { name: 'Ines' });
  const write = (kind, body = 'Text') => team.agent.post(`${first.path}/messages`, { kind, body });
  return { ...team, ...chat, ...first, write };
}

describe('status', () => {
  it.each([
    ['resolved', 'reply', 'open'],
    ['resolved', 'note', 'resolved'],
    ['resolved', 'customer', 'open'],
    ['pending', 'reply', 'pending'],
    ['pending', 'note', 'pending'],
    ['pending', 'customer', 'open'],
  ])('%s, after a %s message, is %s', async (status, kind, expected) => {
    const { agent, visitor, path, write } = await setUp();
    await agent.patch(path, { status });

    await (kind === 'customer' ? visitor.say('Again') : write(kind));

    expect(await agent.get(path)).toMatchObject({ status: expected, lastMessageKind: kind });
  });

  it('leaves a line in the thread for a change, and none for no change', async () => {
    const { agent, manager, path } = await setUp();
    await manager.patch(path, { assigneeId: agent.member.id, status: 'resolved' });
    await manager.patch(path, { status: 'resolved' });

    const { items } = await agent.get(`${path}/messages`);
    expect(items.map(({ body }) => body)).toEqual([
      'Milo resolved this',
      'Milo assigned this to Ada',
      'Hello',
    ]);
    expect(await agent.get(path)).toMatchObject({ preview: 'Hello' });
  });
});

describe('the unread mark', () => {
  it("is set by a customer's message, and not by assigning, a status, a reply or a note", async () => {
    const { agent, manager, visitor, path, write } = await setUp();
    await agent.patch(path, { unread: false });

    await manager.patch(path, { assigneeId: agent.member.id });
    await agent.patch(path, { status: 'pending' });
    await write('reply');
    await write('note');
    expect(await agent.get(path)).toMatchObject({ unread: false });

    await visitor.say('Thanks');
    expect(await agent.get(path)).toMatchObject({ unread: true });
  });
});

describe('assigning', () => {
  it("is for managers, and only to the workspace's own members", async () => {
    const { agent, manager, path } = await setUp();
    const stranger = (await server.team()).agent.member;

    await expect(agent.patch(path, { assigneeId: agent.member.id })).rejects.toMatchObject({ status: 403 });
    await expect(manager.patch(path, { assigneeId: stranger.id })).rejects.toMatchObject({ status: 404 });
    expect(await manager.patch(path, { assigneeId: agent.member.id })).toMatchObject({
      assigneeId: agent.member.id,
    });
  });

  it('ends when the member is removed', async () => {
    const { agent, owner, ask, path, scope } = await setUp();
    const done = await ask('Thanks');
    await owner.patch(path, { assigneeId: agent.member.id });
    await owner.patch(done.path, { assigneeId: agent.member.id, status: 'resolved' });

    await owner.delete(`/members/${agent.member.id}`);

    expect((await owner.get('/conversations')).items).toMatchObject([
      { assigneeId: null },
      { assigneeId: null },
    ]);
    expect(await countConversations(scope, agent.member.id)).toMatchObject({ mine: 0, unassigned: 1 });
  });
});

describe('a reply', () => {
  it.each([
    ['an Idempotency-Key', {}, { 'idempotency-key': 'lost' }],
    ['its own id', { id: randomUUID() }, {}],
  ])(
    'whose answer was lost reaches the customer once after two Retries with %s',
    async (_, fields, headers) => {
      const { agent, visitor, path } = await setUp();
      const send = () =>
        agent.post(`${path}/messages`, { ...fields, kind: 'reply', body: 'On its way' }, headers);

      const stored = await send();

      expect(await Promise.all([send(), send()])).toEqual([stored, stored]);
      expect((await visitor.get('/messages')).items.map(({ body }) => body)).toEqual(['On its way', 'Hello']);
    },
  );

  it('is refused when blank or over 20,000 characters, with the limit named', async () => {
    const { write, visitor } = await setUp();
    const tooLong = { status: 400, field: 'body', message: 'A message can be at most 20,000 characters' };

    await expect(write('reply', ' \n ')).rejects.toMatchObject({
      status: 400,
      message: 'Write a message first',
    });
    await expect(write('reply', 'x'.repeat(20_001))).rejects.toMatchObject(tooLong);
    await expect(visitor.say('x'.repeat(20_001))).rejects.toMatchObject(tooLong);
    expect((await write('reply', '🌿'.repeat(20_000))).body).toBe('🌿'.repeat(20_000));
  });

  it('keeps markup and right-to-left text exactly as typed', async () => {
    const { write, visitor } = await setUp();
    const body = `<img src=x onerror="alert(1)"> '); -- مرحبا 👩‍🌾\n\n  indented`;
    await write('reply', body);

    expect((await visitor.get('/messages')).items[0].body).toBe(body);
  });

  it('takes its own place in the thread when twenty race', async () => {
    const { agent, visitor, path, write } = await setUp();
    await Promise.all(Array.from({ length: 20 }, (_, n) => (n % 2 ? write('reply') : visitor.say('Hi'))));

    const { items } = await agent.get(`${path}/messages`);
    expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 21 }, (_, n) => 21 - n));
  });
});

describe("a customer's new details", () => {
  it('are announced with each of their conversations, as a newer version', async () => {
    const { agent, manager, path } = await setUp();
    const before = await agent.get(path);
    const colleague = await manager.listen();

    await agent.patch(`/customers/${before.customerId}`, { name: 'Ines Duarte' });

    const announced = await colleague.next('conversation.updated');
    expect(announced).toMatchObject({ version: before.version + 1, customer: { name: 'Ines Duarte' } });
    expect(announced).toEqual(await agent.get(path));
  });
});

describe('another workspace', () => {
  it('finds neither the conversation, its thread nor its customer', async () => {
    const { agent, path } = await setUp();
    const { owner: stranger } = await server.team();
    const { customerId } = await agent.get(path);

    const answers = await Promise.all([
      stranger.fetch('GET', path),
      stranger.fetch('PATCH', path, { status: 'resolved' }),
      stranger.fetch('GET', `${path}/messages`),
      stranger.fetch('POST', `${path}/messages`, { kind: 'note', body: 'Hi' }),
      stranger.fetch('PATCH', `/customers/${customerId}`, { name: 'X' }),
    ]);

    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
    expect((await stranger.get('/conversations', { customerId })).items).toEqual([]);
    expect((await agent.get('/conversations', { customerId })).items).toHaveLength(1);
  });
});

describe('after any commands, given all at once', () => {
  const ACTIONS = {
    ask: ({ visitor }) => visitor.say('More'),
    reply: ({ path }, { agent }) => agent.post(`${path}/messages`, { kind: 'reply', body: 'Yes' }),
    note: ({ path }, { agent }) => agent.post(`${path}/messages`, { kind: 'note', body: 'Hm' }),
    read: ({ path }, { agent }) => agent.patch(path, { unread: false }),
    pend: ({ path }, { agent }) => agent.patch(path, { status: 'pending' }),
    resolve: ({ path }, { agent }) => agent.patch(path, { status: 'resolved' }),
    assign: ({ path }, { agent, manager }) => manager.patch(path, { assigneeId: agent.member.id }),
    unassign: ({ path }, { manager }) => manager.patch(path, { assigneeId: null, status: 'open' }),
    rename: async ({ path }, { agent }) =>
      agent.patch(`/customers/${(await agent.get(path)).customerId}`, { name: randomUUID() }),
  };
  const commands = fc.array(fc.tuple(fc.constantFrom(...Object.values(ACTIONS)), fc.nat(2)), {
    minLength: 8,
    maxLength: 20,
  });

  it('each count equals its list, and lists patched by events equal a fresh fetch', async () => {
    const property = fc.asyncProperty(commands, async (steps) => {
      const team = await server.team();
      const { agent, scope } = team;
      const { ask } = await connectWebChat(team);
      const { heard } = await agent.listen();
      const threads = await Promise.all([ask('a'), ask('b'), ask('c')]);
      await Promise.all(steps.map(([act, index]) => act(threads[index], team)));

      const patched = (collection, filter) =>
        heard
          .filter(([name]) => collection.changedBy.some((event) => event.name === name))
          .map(([, record]) => record)
          .sort((a, b) => a.version - b.version)
          .reduce(
            (pages, record) => withRecord(collection, filter, pages, record),
            [{ items: [], nextCursor: null }],
          )[0].items;

      const counts = await countConversations(scope, agent.member.id);
      for (const chip of INBOX_CHIPS) {
        const filter = filterOfChip(chip, agent.member.id);
        const fresh = await agent.get('/conversations', filter);
        expect(counts[chip]).toBe(fresh.items.length);
        await expect.poll(() => patched(conversations, filter)).toEqual(fresh.items);
      }
      const { items } = await agent.get('/conversations');
      expect(counts.unread).toBe(
        items.filter(({ unread, status }) => unread && status !== 'resolved').length,
      );
      const [{ id, path }] = threads;
      await expect
        .poll(() => patched(messages, { conversationId: id }))
        .toEqual((await agent.get(`${path}/messages`)).items);
    });
    await fc.assert(property, { seed: 3, numRuns: 8, endOnFailure: true });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listen, TestClient, useServer } from '../../testing';
import { connectWebChat } from '../../testing/webChat';
import { createCustomer } from '../customers';
import { HOURLY, WRITES_PER_BURST } from './limits';

const server = useServer({ trustedProxies: ['127.0.0.1'] });

async function setUp() {
  const team = await server.team();
  return { ...team, ...(await connectWebChat(team)) };
}

const bodies = ({ items }) => items.map((message) => message.body);

describe('a visitor', () => {
  it('opens a conversation with their first message, and the team hears of it', async () => {
    const { agent, enter } = await setUp();
    const inbox = await agent.listen();
    const visitor = await enter({ name: ' Ines ', email: 'Ines@Example.com' });
    expect((await agent.get('/conversations')).items).toEqual([]);
    expect(await visitor.get('/messages')).toEqual({ items: [], nextCursor: null });

    const { conversationId } = await visitor.say('Hello');

    expect(await inbox.next('message.created')).toMatchObject({
      conversationId,
      kind: 'customer',
      body: 'Hello',
    });
    expect((await agent.get('/conversations')).items).toMatchObject([
      {
        id: conversationId,
        unread: true,
        preview: 'Hello',
        customer: { name: 'Ines', email: 'ines@example.com', isEmailVerified: false },
      },
    ]);
  });

  it('acceptance check 5: gets a reply but not a note, by REST or socket', async () => {
    const { agent, manager, enter } = await setUp();
    const visitor = await enter();
    const line = await visitor.listen();
    const path = `/conversations/${(await visitor.say('Hello')).conversationId}`;

    await agent.post(`${path}/messages`, { kind: 'note', body: 'Difficult customer' });
    await manager.patch(path, { assigneeId: agent.member.id });
    await agent.post(`${path}/messages`, { kind: 'reply', body: 'How can I help?' });

    await expect
      .poll(() => line.heard.map(([, { body }]) => body).sort())
      .toEqual(['Hello', 'How can I help?']);
    expect(bodies(await visitor.get('/messages'))).toEqual(['How can I help?', 'Hello']);
    expect(bodies(await agent.get(`${path}/messages`))).toContain('Difficult customer');
  });

  it("cannot use their token on the team's routes or socket, or on another chat", async () => {
    const { ask, workspaceId } = await setUp();
    const other = await setUp();
    const { visitor, path } = await ask('Hello');
    const client = new TestClient(server.url, visitor.token);

    await expect(client.get(`/workspaces/${workspaceId}${path}/messages`)).rejects.toMatchObject({
      status: 401,
    });
    await expect(listen(server.url, { token: visitor.token, workspaceId })).rejects.toMatchObject({
      status: 401,
    });
    await expect(client.get(`/chat/${other.channelId}/messages`)).rejects.toMatchObject({ status: 401 });
    expect(bodies(await client.get(`/chat/${visitor.channelId}/messages`))).toEqual(['Hello']);
  });

  it('cannot post a note, or fish for one by naming its id', async () => {
    const { agent, ask } = await setUp();
    const { visitor, path } = await ask('Hello');
    const { id } = await agent.post(`${path}/messages`, { kind: 'note', body: 'Private' });

    expect(await visitor.post('/messages', { kind: 'note', body: 'Hi' })).toMatchObject({ kind: 'customer' });
    await expect(visitor.post('/messages', { id, body: 'Private' })).rejects.toMatchObject({
      code: 'id_taken',
    });
  });

  it("never opens someone else's history by typing their address", async () => {
    const { agent, ask, enter, run } = await setUp();
    const details = { name: 'Ines', email: 'ines@example.com' };
    const verified = await run((tx) => createCustomer(tx, { ...details, isEmailVerified: true }));
    const first = await ask('My address is 1 Elm Road', details);
    const impostor = await enter(details);
    const line = await impostor.listen();

    await agent.post(`${first.path}/messages`, { kind: 'reply', body: 'Thank you' });
    await impostor.say('Hi');

    expect(await line.next('message.created')).toMatchObject({ body: 'Hi' });
    expect(bodies(await impostor.get('/messages'))).toEqual(['Hi']);
    const customerIds = (await agent.get('/conversations')).items.map((item) => item.customerId);
    expect(new Set([verified.id, ...customerIds]).size).toBe(3);
  });

  it('is stored without their token', async () => {
    const { enter, channelId } = await setUp();
    const { token } = await enter();
    const rows = await server.db
      .selectFrom('visitors')
      .selectAll()
      .where('channelId', '=', channelId)
      .execute();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('gets one conversation from twenty first messages at once', async () => {
    const { agent, enter } = await setUp();
    const visitor = await enter();

    const sent = await Promise.all(Array.from({ length: 20 }, (_, n) => visitor.say(`Message ${n}`)));

    expect(new Set(sent.map(({ seq }) => seq)).size).toBe(20);
    expect((await agent.get('/conversations')).items).toHaveLength(1);
  });

  it.each([
    ['an Idempotency-Key', {}, { 'idempotency-key': 'first' }],
    ['an id of their own', { id: randomUUID() }, {}],
  ])('stores one copy of a message sent three times with %s', async (_, fields, headers) => {
    const visitor = await (await setUp()).enter();

    const answers = await Promise.all(
      [1, 2, 3].map(() => visitor.post('/messages', { ...fields, body: 'Hi' }, headers)),
    );

    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
    expect((await visitor.get('/messages')).items).toEqual([answers[0]]);
  });

  it('pages through their history past the notes in it', async () => {
    const { agent, ask } = await setUp();
    const { visitor, path } = await ask('1');
    for (const body of ['2', '3']) {
      await agent.post(`${path}/messages`, { kind: 'note', body: 'Private' });
      await agent.post(`${path}/messages`, { kind: 'reply', body });
    }

    const first = await visitor.get('/messages', { limit: 2 });
    const second = await visitor.get('/messages', { limit: 2, cursor: first.nextCursor });

    expect([bodies(first), bodies(second), second.nextCursor]).toEqual([['3', '2'], ['1'], null]);
  });
});

describe('a chat that is turned off', () => {
  const refusal = { status: 409, code: 'channel_disabled' };

  it('refuses visitors and replies with the reason, and still takes notes', async () => {
    const { agent, manager, ask, enter, channelId } = await setUp();
    const { visitor, path } = await ask('Hello');
    await manager.patch(`/channels/${channelId}`, { status: 'disabled' });

    await expect(enter()).rejects.toMatchObject(refusal);
    await expect(visitor.say('Anyone?')).rejects.toMatchObject(refusal);
    await expect(visitor.listen()).rejects.toMatchObject({ status: 409 });
    await expect(agent.post(`${path}/messages`, { kind: 'reply', body: 'Hi' })).rejects.toMatchObject(
      refusal,
    );
    await agent.post(`${path}/messages`, { kind: 'note', body: 'Call them' });

    await manager.patch(`/channels/${channelId}`, { status: 'connected' });
    expect(await visitor.say('Anyone?')).toMatchObject({ body: 'Anyone?' });
  });

  it('refuses visitors when the workspace has no inbox', async () => {
    const { owner, ask, enter } = await setUp();
    const { visitor } = await ask('Hello');
    await owner.patch('', { enabledFeatures: ['products'] });

    await expect(enter()).rejects.toMatchObject(refusal);
    await expect(visitor.get('/messages')).rejects.toMatchObject(refusal);
  });
});

describe('limits', () => {
  it("stop one visitor's flood and leave the next visitor alone", async () => {
    const { enter } = await setUp();
    const flooder = await enter();
    for (let n = 0; n < WRITES_PER_BURST; n++) await flooder.say('Hey');

    await expect(flooder.say('Hey')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
    expect(await (await enter()).say('Hello')).toMatchObject({ body: 'Hello' });
  });

  it('count new visitors by the real client behind a trusted proxy', async () => {
    const { channelId } = await setUp();
    const enterFrom = (ip) =>
      server.anonymous.post(`/chat/${channelId}/visitors`, {}, { 'x-forwarded-for': ip });
    for (let n = 0; n < HOURLY.visitors; n++) await enterFrom('203.0.113.7');

    await expect(enterFrom('203.0.113.7')).rejects.toMatchObject({ status: 429 });
    await expect(enterFrom('127.0.0.1, 203.0.113.7')).rejects.toMatchObject({ status: 429 });
    expect(await enterFrom('203.0.113.8')).toHaveProperty('token');
  });
});

import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { ALLOW_LOOPBACK, connectGateway, signLikeAGateway } from '../../testing/gateway';

const server = useServer(ALLOW_LOOPBACK);
const hello = { id: 'wamid.1', from: { id: '351912345678', name: 'Ines' }, text: 'Olá' };

async function arrange(type?: string) {
  const team = await server.team();
  const conversations = async () => (await team.agent.get('/conversations')).items;
  const thread = async () =>
    (await team.agent.get(`/conversations/${(await conversations())[0].id}/messages`)).items;
  return { ...team, gateway: await connectGateway(team, type), conversations, thread };
}

describe('a message from a gateway', () => {
  it('opens a conversation, which the next one joins with its file', async () => {
    const { gateway, agent, conversations, thread } = await arrange();
    const file = { name: 'list.txt', mimeType: 'text/plain', data: btoa('ferns') };

    expect(await gateway.post(hello)).toEqual({ duplicate: false });
    await gateway.post({ id: 'wamid.2', from: { id: hello.from.id }, attachments: [file] });

    expect(await conversations()).toMatchObject([
      { channelType: 'whatsapp', unread: true, customer: { name: 'Ines', phone: '+351912345678' } },
    ]);
    const [second, first] = await thread();
    expect([first.body, second.attachments[0].name]).toEqual(['Olá', 'list.txt']);
    expect(await (await agent.fetch('GET', `/attachments/${second.attachments[0].id}`)).text()).toBe('ferns');
  });

  it('is refused with a wrong signature, or a time stamp that is old or ahead', async () => {
    const { gateway, conversations } = await arrange();

    await expect(gateway.post(hello, { key: 'whsec_b3RoZXI=' })).rejects.toMatchObject({
      status: 401,
      code: 'bad_signature',
    });
    for (const ageSeconds of [360, -360, NaN]) {
      await expect(gateway.post(hello, { ageSeconds })).rejects.toMatchObject({
        status: 401,
        code: 'stale_timestamp',
      });
    }
    expect(await conversations()).toEqual([]);

    await gateway.post(hello, { ageSeconds: 200 });
    expect(await conversations()).toHaveLength(1);
  });

  it('adds nothing when it is repeated, also at the same moment', async () => {
    const { gateway, conversations, thread } = await arrange('messenger');

    const answers = await Promise.all(
      [hello, hello, { ...hello, id: 'wamid.2' }].map((body) => gateway.post(body)),
    );

    expect(answers.filter(({ duplicate }) => duplicate)).toHaveLength(1);
    expect(await conversations()).toMatchObject([{ customer: { phone: null } }]);
    expect(await thread()).toHaveLength(2);
  });

  it('is refused while the channel is disabled, and taken when it comes again', async () => {
    const { gateway, manager } = await arrange();
    await manager.patch(`/channels/${gateway.channel.id}`, { status: 'disabled' });
    await expect(gateway.post(hello)).rejects.toMatchObject({ status: 409, code: 'channel_disabled' });

    await manager.patch(`/channels/${gateway.channel.id}`, { status: 'connected' });
    expect(await gateway.post(hello)).toEqual({ duplicate: false });
  });

  it.each([
    [null],
    [[]],
    ['text'],
    [{ ...hello, text: ' ' }],
    [{ ...hello, text: 'a\0' }],
    [{ ...hello, from: 7 }],
    [{ ...hello, attachments: [{ name: 'a', data: '!' }] }],
  ])('is answered with 400 when it is malformed (%#)', async (body) => {
    const { gateway } = await arrange();
    await expect(gateway.post(body)).rejects.toMatchObject({ status: 400 });
  });

  it('finds no webhook on a web chat', async () => {
    const { manager } = await server.team();
    const { id } = await manager.post('/channels', { type: 'web_chat' });
    await expect(server.anonymous.post(`/webhooks/${id}`, hello)).rejects.toMatchObject({ status: 404 });
  });
});

it('a reply reaches the gateway signed, and a note does not', async () => {
  const { gateway, agent, thread } = await arrange();
  const messages = await gateway.customerWrites('351912345678');

  await agent.post(messages, { kind: 'note', body: 'She is a regular' });
  const reply = await agent.post(messages, { kind: 'reply', body: 'Bom dia' });
  await expect.poll(async () => (await thread())[0].sendState).toBe('sent');

  expect(gateway.received).toHaveLength(1);
  const [{ headers, raw, body }] = gateway.received;
  expect(body).toEqual({
    id: reply.id,
    channel: { id: gateway.channel.id, type: 'whatsapp' },
    to: { id: '351912345678' },
    text: 'Bom dia',
    attachments: [],
    createdAt: reply.createdAt,
  });
  expect(headers['webhook-signature']).toBe(
    signLikeAGateway(gateway.secret, reply.id, headers['webhook-timestamp'], raw),
  );
});

it('the signing secret is sealed, outlasts a new address, and can be replaced', async () => {
  const { gateway, manager } = await arrange();
  const path = `/channels/${gateway.channel.id}`;
  await manager.patch(path, { url: `${gateway.url}/v2` });

  const setup = await manager.get(`${path}/setup`);
  expect(setup.url).toBe(`${gateway.url}/v2`);
  const stored = await server.db.selectFrom('channelSettings').selectAll().execute();
  expect(JSON.stringify([setup, stored])).not.toContain(gateway.secret.slice(6));
  expect(await manager.post(`${path}/secret`, {})).toEqual({ secret: gateway.secret });

  const { secret } = await manager.post(`${path}/secret`, { renew: true });
  await expect(gateway.post(hello)).rejects.toMatchObject({ status: 401 });
  expect(await gateway.post(hello, { key: secret })).toEqual({ duplicate: false });
});

describe('with no private range allowed', () => {
  const guarded = useServer();

  it('a gateway on this machine is refused', async () => {
    await expect(connectGateway(await guarded.team())).rejects.toMatchObject({
      field: 'url',
      message: expect.stringContaining('not a public address'),
    });
  });
});

import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { ALLOW_LOOPBACK, connectGateway } from '../../testing/gateway';

const server = useServer(ALLOW_LOOPBACK);
const jonas = { name: 'Jonas Weber', contact: '+49 (0) 151 2345-6789' };

async function convert({ manager }, input = jonas) {
  const { id } = await manager.post('/leads', input);
  const { conversationId } = await manager.post(`/leads/${id}/convert`);
  const path = `/conversations/${conversationId}`;
  return { path, write: (kind: string) => manager.post(`${path}/messages`, { kind, body: 'Hello' }) };
}

describe('leads', () => {
  it('are created, listed by stage, found, changed and deleted, live', async () => {
    const { manager, owner } = await server.team();
    const colleague = await owner.listen();
    const names = async (query) => (await manager.get('/leads', query)).items.map(({ name }) => name);

    const lead = await manager.post('/leads', jonas);
    expect(lead).toMatchObject({ ...jonas, stage: 'new', note: null, conversationId: null });
    expect(await colleague.next('lead.updated')).toEqual(lead);
    await manager.post('/leads', { name: 'Café Alder', contact: '@cafealder', stage: 'won' });
    expect(await names({ stage: 'new' })).toEqual(['Jonas Weber']);

    await manager.patch(`/leads/${lead.id}`, { stage: 'won', note: 'Succulents' });
    expect(await names({ stage: 'won' })).toEqual(['Café Alder', 'Jonas Weber']);
    expect(await names({ q: 'weber SUCCULENTS' })).toEqual(['Jonas Weber']);

    await manager.delete(`/leads/${lead.id}`);
    expect(await colleague.next('lead.removed')).toEqual({ id: lead.id });
    expect(await names({})).toEqual(['Café Alder']);
  });

  it('are closed to agents and to other workspaces', async () => {
    const [ours, theirs] = [await server.team(), await server.team()];
    const path = `/leads/${(await ours.manager.post('/leads', jonas)).id}`;

    await expect(ours.agent.get(path)).rejects.toMatchObject({ status: 403 });
    await expect(theirs.owner.post(`${path}/convert`)).rejects.toMatchObject({ status: 404 });
    await expect(theirs.owner.delete(path)).rejects.toMatchObject({ status: 404 });
    expect(await ours.manager.get(path)).toMatchObject({ version: 1 });
  });
});

describe('converting a lead', () => {
  it('twice, also at the same moment, makes one conversation', async () => {
    const { manager, owner } = await server.team();
    const path = `/leads/${(await manager.post('/leads', jonas)).id}/convert`;

    const [first, second] = await Promise.all([manager.post(path), owner.post(path)]);

    expect([second, await manager.post(path)]).toEqual([first, first]);
    expect((await manager.get('/conversations')).items).toMatchObject([
      { id: first.conversationId, customer: { name: jonas.name, phone: jonas.contact } },
    ]);
  });

  it('sends nothing, uses a channel that reaches the contact, and gets their answer', async () => {
    const team = await server.team();
    await connectGateway(team, 'instagram');
    const gateway = await connectGateway(team);
    const { path, write } = await convert(team, { ...jonas, note: 'Haggles' });

    await write('reply');
    await expect
      .poll(() => gateway.received)
      .toMatchObject([{ body: { to: { id: '+4915123456789' }, text: 'Hello' } }]);
    await gateway.post({ id: '1', from: { id: '4915123456789' }, text: 'Hi' });

    expect((await team.agent.get(`${path}/messages`)).items).toMatchObject([
      { kind: 'customer', body: 'Hi' },
      { kind: 'reply' },
      { kind: 'note', body: expect.stringContaining('Haggles') },
    ]);
  });

  it('allows only notes until a channel that reaches them is connected', async () => {
    const team = await server.team();
    const { path, write } = await convert(team);
    await team.manager.post('/channels', { type: 'web_chat' });
    await write('note');
    await expect(write('reply')).rejects.toMatchObject({ status: 409, code: 'no_channel' });

    const gateway = await connectGateway(team);

    expect(await team.agent.get(path)).toMatchObject({
      channelId: gateway.channel.id,
      channelType: 'whatsapp',
    });
    await write('reply');
    await expect.poll(() => gateway.received).toHaveLength(1);
  });

  it('waits for a disabled channel to be enabled', async () => {
    const team = await server.team();
    const { channel } = await connectGateway(team);
    await team.manager.patch(`/channels/${channel.id}`, { status: 'disabled' });
    const { path } = await convert(team);
    expect(await team.agent.get(path)).toMatchObject({ channelId: null });

    await team.manager.patch(`/channels/${channel.id}`, { status: 'connected' });
    expect(await team.agent.get(path)).toMatchObject({ channelId: channel.id });
  });

  it('waits for a number to be given its country code', async () => {
    const team = await server.team();
    const { channel } = await connectGateway(team);
    const { path } = await convert(team, { ...jonas, contact: '0151 23456789' });
    const { channelId, customerId } = await team.agent.get(path);
    expect(channelId).toBeNull();

    await team.agent.patch(`/customers/${customerId}`, { phone: '0049 151 23456789' });
    expect(await team.agent.get(path)).toMatchObject({ channelId: channel.id });
  });
});

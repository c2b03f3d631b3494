import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { reportHealth } from './commands';

const server = useServer();

describe('channels', () => {
  it('connect a web chat from its type alone, with a link and a snippet', async () => {
    const { manager, owner } = await server.team();
    const colleague = await owner.listen();

    const channel = await manager.post('/channels', { type: 'web_chat' });

    expect(channel).toEqual({
      id: expect.any(String),
      version: 1,
      type: 'web_chat',
      label: 'Web chat',
      status: 'connected',
      statusReason: null,
    });
    expect(await colleague.next('channel.updated')).toEqual(channel);
    expect((await manager.get('/channels')).items).toEqual([channel]);
    const link = `${server.url}/chat/${channel.id}`;
    expect(await manager.get(`/channels/${channel.id}/setup`)).toEqual({
      kind: 'chat',
      link,
      snippet: `<script src="${link}/embed.js" async></script>`,
    });
  });

  it('are disabled, enabled and renamed, and Activity tells of each real change', async () => {
    const { manager } = await server.team();
    const path = `/channels/${(await manager.post('/channels', { type: 'web_chat', label: 'Site' })).id}`;

    expect(await manager.patch(path, { status: 'disabled' })).toMatchObject({
      status: 'disabled',
      version: 2,
    });
    expect(await manager.patch(path, { status: 'disabled' })).toMatchObject({ version: 2 });
    expect(await manager.patch(path, { label: 'Shop' })).toMatchObject({ label: 'Shop', status: 'disabled' });
    expect(await manager.patch(path, { status: 'connected' })).toMatchObject({ status: 'connected' });

    const types = (await manager.get('/activity')).items.map(({ type }) => type);
    expect(types.slice(0, 4)).toEqual([
      'channel.enabled',
      'channel.changed',
      'channel.disabled',
      'channel.connected',
    ]);
    await expect(manager.patch(path, { status: 'error' })).rejects.toMatchObject({
      status: 400,
      field: 'status',
    });
  });

  it('keep an error until it is over, and show none while disabled', async () => {
    const { manager, run } = await server.team();
    const { id } = await manager.post('/channels', { type: 'web_chat' });
    const path = `/channels/${id}`;

    await run((tx) => reportHealth(tx, id, 'No answer'));
    const unchanged = await manager.patch(path, { label: 'New', status: 'connected' });
    expect(unchanged).toMatchObject({ status: 'error', statusReason: 'No answer' });

    await manager.patch(path, { status: 'disabled' });
    await run((tx) => reportHealth(tx, id, 'Still no answer'));
    expect(await manager.get(path)).toMatchObject({ status: 'disabled', statusReason: null });
  });

  it.each([
    [{ type: 'fax' }, 'type'],
    [{ type: 'whatsapp' }, 'url'],
    [{ type: 'instagram', url: 'ftp://gateway.example' }, 'url'],
    [{ type: 'email', address: 'help@shop.example', password: 'x', smtpHost: 'localhost' }, 'imapHost'],
    [{ type: 'email', imapHost: 'localhost:993' }, 'imapHost'],
  ])('refuse incomplete settings by field (%#)', async (body, field) => {
    const { manager } = await server.team();
    await expect(manager.post('/channels', body)).rejects.toMatchObject({ status: 400, field });
    expect((await manager.get('/channels')).items).toEqual([]);
  });

  it('are closed to agents and to other workspaces', async () => {
    const [ours, theirs] = [await server.team(), await server.team()];
    const path = `/channels/${(await ours.manager.post('/channels', { type: 'web_chat' })).id}`;

    await expect(ours.agent.get('/channels')).rejects.toMatchObject({ status: 403 });
    await expect(theirs.owner.get(`${path}/setup`)).rejects.toMatchObject({ status: 404 });
    await expect(theirs.owner.patch(path, { status: 'disabled' })).rejects.toMatchObject({ status: 404 });
    expect(await ours.manager.get(path)).toMatchObject({ status: 'connected' });
  });
});

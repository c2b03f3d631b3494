import { describe, expect, it, vi } from 'vitest';
import { PRESENCE_REPORT } from '@support/domain';
import { useServer, type TestMember } from '../../testing';
import { REPORTS_PER_WINDOW } from './relay';

const server = useServer();

async function connect(member: TestMember) {
  const line = await member.listen();
  const serverSide = server.services.io.sockets.sockets.get(line.socket.id);
  const broadcast = vi.spyOn(server.services.io.sockets.adapter, 'broadcast');

  /** Resolves once the server has passed the report on, which on PostgreSQL takes a query. */
  async function send(payload: unknown): Promise<void> {
    const handled = new Promise((resolve) => serverSide.once(PRESENCE_REPORT, resolve));
    line.socket.emit(PRESENCE_REPORT, payload);
    await handled;
    await Promise.all(broadcast.mock.results.map(({ value }) => value));
  }
  /** Everything relayed so far: a marker sent after it arrives after it. */
  async function heard(): Promise<string[]> {
    serverSide.emit('marker');
    await line.next('marker');
    const relayed = line.heard.filter(([name]) => name === 'presence.updated');
    return relayed.map(([, { name, doing }]) => `${name} ${doing}`);
  }
  const report = (doing: string, conversationId = 'first') => send({ conversationId, doing });
  return { ...line, send, report, heard };
}

async function setUp() {
  const team = await server.team();
  const [ada, milo] = await Promise.all([connect(team.agent), connect(team.manager)]);
  await milo.report('arrived');
  return { team, ada, milo };
}

describe('presence', () => {
  it('reaches the others in that conversation, under the name that the server knows', async () => {
    const { team, ada, milo } = await setUp();
    const olive = await connect(team.owner);
    await olive.report('arrived', 'second');

    await ada.send({ conversationId: 'first', doing: 'note', name: 'Olive', memberId: 'x' });

    expect(await milo.next('presence.updated')).toEqual({
      conversationId: 'first',
      doing: 'note',
      memberId: team.agent.member.id,
      name: 'Ada',
    });
    expect([await ada.heard(), await olive.heard()]).toEqual([[], []]);
  });

  it('ends on moving on and on disconnecting', async () => {
    const { ada, milo } = await setUp();
    await ada.report('viewing');
    await ada.report('viewing', 'second');
    await milo.report('reply');
    expect(await ada.heard()).toEqual([]);

    await ada.report('arrived');
    await ada.report('left', 'second');
    ada.socket.close();

    await expect.poll(milo.heard).toEqual(['Ada viewing', 'Ada left', 'Ada arrived', 'Ada left']);
  });

  it('stays within the workspace', async () => {
    const { ada, milo } = await setUp();
    const stranger = await connect((await server.team()).owner);

    await stranger.report('arrived');
    await ada.report('reply');

    expect([await milo.heard(), await stranger.heard()]).toEqual([['Ada reply'], []]);
  });

  it('is not relayed without the inbox', async () => {
    const team = await server.team();
    await team.owner.patch('', { enabledFeatures: [] });
    const [ada, milo] = await Promise.all([connect(team.agent), connect(team.manager)]);

    await milo.report('arrived');
    await ada.report('arrived');

    expect(await milo.heard()).toEqual([]);
  });

  it('drops malformed reports and a flood', async () => {
    const { ada, milo } = await setUp();
    const malformed = [null, 7, [], { conversationId: 'first' }, { conversationId: {}, doing: 'reply' }];

    for (const payload of malformed) await ada.send(payload);
    expect(await milo.heard()).toEqual([]);

    for (let n = 0; n < REPORTS_PER_WINDOW; n++) await ada.report('reply');
    expect(await milo.heard()).toHaveLength(REPORTS_PER_WINDOW - malformed.length);
  });
});

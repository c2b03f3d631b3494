import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { CHAT_MESSAGE, CHAT_NAMESPACE } from '@support/domain';
import { createTestDatabase, listen } from '../../server/src/testing';
import { startModelServer } from '../../server/src/testing/modelServer';
import { jsonClient, visitorOf } from '../support/api';
import { scratchFolder, serveForTest } from '../support/commandLine';
import { setUpByHttp, signInByHttp } from '../support/owner';
import { startPostgres } from '../support/postgres';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

/** `here` and `there` are the owner, signed in to each server. */
async function arrange(settings = {}) {
  const { url: DATABASE_URL } = await createTestDatabase(postgres.url);
  const serve = () =>
    serveForTest({ ...settings, DATABASE_URL, DATA_DIR: scratchFolder(), SECRET_KEY: 'k'.repeat(32) });
  const first = await serve();
  const here = await setUpByHttp(first);
  const second = await serve();
  const there = await signInByHttp(second.url);
  const { id: channelId } = await here.post('/channels', { type: 'web_chat' });
  const listenThere = () => listen(second.url, { token: there.token, workspaceId: there.workspace.id });
  return { first, second, here, there, channelId, listenThere };
}

describe('two servers on one PostgreSQL', () => {
  it('pass events of any size to each other’s members and visitors, but no note to a visitor', async () => {
    const { second, here, channelId, listenThere } = await arrange();
    const visitor = await visitorOf(second.url, channelId);
    const { conversationId } = await visitor.post('/messages', { body: 'Hello' });
    const [member, chat] = [
      await listenThere(),
      await listen(second.url + CHAT_NAMESPACE, { token: visitor.token, channelId }),
    ];
    const long = 'é'.repeat(20_000);
    const bodiesOf = ({ heard }, event) =>
      heard.filter(([name, { kind }]) => name === event && kind !== 'customer').map(([, { body }]) => body);

    await here.post(`/conversations/${conversationId}/messages`, { kind: 'note', body: 'Private' });
    await expect.poll(() => bodiesOf(member, 'message.created')).toEqual(['Private']);
    await here.post(`/conversations/${conversationId}/messages`, { kind: 'reply', body: long });

    await expect.poll(() => bodiesOf(member, 'message.created')).toEqual(['Private', long]);
    await expect.poll(() => bodiesOf(chat, CHAT_MESSAGE)).toEqual([long]);
  });

  it('close a socket on one when its sign-in ends on the other', async () => {
    const { first, there, listenThere } = await arrange();
    const { socket } = await listenThere();
    await jsonClient(first.url, there.token).post('/auth/signout');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('do each job once, though it lasts long enough for both to see it', async () => {
    const model = await startModelServer();
    onTestFinished(model.close);
    model.complete = () => sleep(1200, 'A draft');
    const { first, here, channelId } = await arrange({ MODEL_URL: model.url, MODEL_NAME: 'small' });
    await here.post('/assistants', { name: 'Ivy', channelIds: [channelId] });

    for (let sent = 0; sent < 12; sent += 1)
      await (await visitorOf(first.url, channelId)).post('/messages', { body: 'Hello' });

    await expect.poll(() => here.get('/draftings')).toMatchObject({ items: [] });
    expect([model.requests.length, (await here.get('')).creditsUsed]).toEqual([12, 12]);
  });

  it('survive a database restart, make their clients fetch what they missed, and still stop cleanly', async () => {
    const { first, second, here, listenThere } = await arrange();
    const { socket } = await listenThere();

    await postgres.stop();
    await expect(here.get('')).rejects.toThrow('500');
    await postgres.start();

    await expect.poll(() => socket.connected).toBe(false);
    const again = await listenThere();
    await here.post('/saved-replies', { title: 'Back again', body: 'Hello' });
    expect(await again.next('savedReply.updated')).toMatchObject({ title: 'Back again' });
    for (const server of [first, second]) await server.stop();
    expect([first.child.exitCode, second.child.exitCode]).toEqual([0, 0]);
  });
});

import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectGateway } from '../../server/src/testing/gateway';
import { startModelServer } from '../../server/src/testing/modelServer';
import { visitorOf } from '../support/api';
import { newPostgresDatabase, scratchFolder, serveForTest } from '../support/commandLine';
import { reservedPort } from '../support/daemon';
import { setUpByHttp } from '../support/owner';

const STOCK = 1_000_000;
/** On PostgreSQL a dead server's jobs wait for their leases to run out. */
const PATIENCE = { timeout: 60_000, interval: 250 };

/** A shop on the built server, whose drafts take as long as `model` does. */
async function openShop(DATABASE_URL?) {
  const model = await startModelServer();
  onTestFinished(model.close);
  const env = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL,
    PORT: String(await reservedPort()),
    MODEL_URL: model.url,
    MODEL_NAME: 'small',
    ALLOWED_PRIVATE_RANGES: '127.0.0.1',
  };
  let server = await serveForTest(env);
  const owner = await setUpByHttp(server);
  const chat = await owner.post('/channels', { type: 'web_chat' });
  await owner.post('/assistants', { name: 'Ivy', channelIds: [chat.id] });

  async function restart(signal) {
    const { child } = server;
    await server.stop(signal);
    server = await serveForTest(env);
    return child.exitCode;
  }
  async function all(path, cursor = '') {
    const { items, nextCursor } = await owner.get(`${path}?${new URLSearchParams({ limit: '200', cursor })}`);
    return nextCursor ? [...items, ...(await all(path, nextCursor))] : items;
  }
  return { model, owner, restart, all, newVisitor: () => visitorOf(server.url, chat.id) };
}

/** Tries again for as long as no answer comes, as a person would tap Retry. A refusal is not expected. */
async function persist(request) {
  for (;;) {
    try {
      return await request();
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
      await sleep(20);
    }
  }
}

it.each([
  ['SQLite', 50, () => undefined],
  ['PostgreSQL', 5, newPostgresDatabase],
])(
  'on %s, through %i kills, all that was acknowledged is there once, and queued work finishes',
  { timeout: 400_000 },
  async (_name, kills, newDatabase) => {
    const { model, owner, restart, all, newVisitor } = await openShop(await newDatabase());
    model.complete = () => sleep(10, 'A draft');
    const gateway = await connectGateway({ manager: owner });
    const thread = await gateway.customerWrites('ines');
    const { id: productId } = await owner.post('/products', {
      name: 'Fern',
      sku: 'F1',
      priceCents: 1,
      stock: STOCK,
    });
    const sale = { source: 'pos', items: [{ productId, qty: 1 }], paymentMethod: 'cash' };

    let isOver = false;
    async function repeat(name, request) {
      const answers = [];
      for (; !isOver; await sleep(15)) {
        // Keeping step with the gateway stops work from piling up while a lease runs out.
        if (answers.length < gateway.received.length + 20)
          answers.push(await request(`${name} ${answers.length}`));
      }
      return answers;
    }
    const work = Promise.all([
      repeat('Reply', (key) => persist(() => owner.post(thread, { kind: 'reply', body: key }, key))),
      repeat('Sale', (key) => persist(() => owner.post('/orders', sale, key))),
      repeat('Question', async (key) => {
        const visitor = await persist(newVisitor);
        return persist(() => visitor.post('/messages', { body: key }, key));
      }),
    ]);
    const drafted = async () => (await owner.get('')).creditsUsed;
    const closely = { ...PATIENCE, interval: 10 };
    for (let kill = 0; kill < kills; kill += 1) {
      // Each kill waits until deliveries and drafts are flowing again, and then strikes at a varying moment.
      const [posts, drafts] = [gateway.received.length, await persist(drafted)];
      await expect.poll(() => gateway.received.length, closely).toBeGreaterThan(posts + 1);
      await expect.poll(drafted, closely).toBeGreaterThan(drafts);
      await sleep((kill * 7) % 30);
      await restart('SIGKILL');
    }
    isOver = true;
    const [replies, sales, questions] = await work;

    const idsOf = (records) => records.map(({ id }) => id);
    const storedReplies = async () => (await all(thread)).filter(({ kind }) => kind === 'reply').reverse();
    expect(idsOf(await storedReplies())).toEqual(idsOf(replies));
    await expect
      .poll(async () => (await storedReplies()).filter(({ sendState }) => sendState !== 'sent'), PATIENCE)
      .toEqual([]);
    // A kill between the gateway's answer and its record repeats that post, under the same id.
    expect([...new Set(gateway.received.map(({ headers }) => headers['webhook-id']))]).toEqual(
      idsOf(replies),
    );

    expect(idsOf(await all('/orders')).reverse()).toEqual(idsOf(sales));
    expect(await owner.get(`/products/${productId}`)).toMatchObject({ stock: STOCK - sales.length });
    expect(await all('/stock-moves')).toHaveLength(sales.length + 1);

    await expect.poll(() => all('/draftings'), PATIENCE).toEqual([]);
    for (const { id, conversationId } of questions) {
      expect(idsOf(await all(`/conversations/${conversationId}/messages`))).toEqual([id]);
      expect(await all(`/conversations/${conversationId}/suggestions`)).toHaveLength(1);
    }
    expect(await owner.get('')).toMatchObject({ creditsUsed: questions.length });
  },
);

describe('in mid-draft', () => {
  async function beginDraft() {
    const shop = await openShop();
    let finish;
    shop.model.complete = () => new Promise((resolve) => (finish = resolve));
    const { conversationId } = await (await shop.newVisitor()).post('/messages', { body: 'Hello' });
    await expect.poll(() => shop.model.requests).toHaveLength(1);
    shop.model.complete = () => 'Made after the restart';
    const drafts = async () =>
      (await shop.all(`/conversations/${conversationId}/suggestions`)).map(({ body }) => body);
    return { ...shop, drafts, finish };
  }

  it('a kill and a restart yield one suggestion and one charge', async () => {
    const { owner, restart, drafts } = await beginDraft();
    await restart('SIGKILL');

    await expect.poll(drafts).toEqual(['Made after the restart']);
    expect(await owner.get('')).toMatchObject({ creditsUsed: 1 });
  });

  it('a shutdown takes no new request, lets the draft finish, and exits cleanly', async () => {
    const { owner, restart, drafts, finish } = await beginDraft();
    const exitCode = restart('SIGTERM');
    await expect.poll(() => owner.get('').catch(() => 'closed')).toBe('closed');
    finish('Made while draining');

    expect(await exitCode).toBe(0);
    expect(await drafts()).toEqual(['Made while draining']);
  });
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLog } from '../../server/src/log';
import * as outbound from '../../server/src/outbound';
import { startServer } from '../../server/src/server';
import { createTeam, createTestDatabase, TestClient, testConfig } from '../../server/src/testing';
import { ALLOW_LOOPBACK } from '../../server/src/testing/gateway';
import { previews, useMailboxes } from '../support/mailbox';
import { startPostgres } from '../support/postgres';

const { dovecot, newMailbox } = useMailboxes();

async function serve(config) {
  const server = await startServer(testConfig({ ...ALLOW_LOOPBACK, ...config }), {
    log: createLog('silent'),
  });
  onTestFinished(server.close);
  return server;
}

const through = ({ url }, { member, token }) =>
  new TestClient(`${url}/workspaces/${member.workspaceId}`, token);

it('mail that arrives while the server is stopped comes in once, also under new UIDs', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'mailbox-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const { settings, address, arrive } = await newMailbox();
  let server = await serve({ dataDir });
  const { manager } = await createTeam(server);
  const inbox = () => previews(through(server, manager));
  await manager.post('/channels', settings);
  await arrive('One');
  await expect.poll(inbox).toEqual(['One']);

  await server.close();
  await arrive('Two');
  server = await serve({ dataDir });
  await expect.poll(inbox).toEqual(['One', 'Two']);

  await server.close();
  await arrive('Three');
  await dovecot.stop();
  dovecot.loseIndex(address);
  await dovecot.start();
  server = await serve({ dataDir });
  await arrive('Four');
  await expect.poll(inbox).toEqual(['One', 'Two', 'Three', 'Four']);
});

describe('two servers on one PostgreSQL', () => {
  let postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.remove());

  /** The mailbox is connected through the first, which therefore holds it. */
  async function arrange() {
    const { url: databaseUrl } = await createTestDatabase(postgres.url);
    const config = { databaseUrl, secretKey: 'shared by both servers, and long enough' };
    const mailbox = await newMailbox();
    const first = await serve(config);
    const { manager } = await createTeam(first);
    await manager.post('/channels', mailbox.settings);
    await mailbox.arrive('One');
    await expect.poll(() => previews(manager)).toEqual(['One']);

    const second = await serve(config);
    const inbox = () => previews(through(second, manager));
    const lease = () => second.db.selectFrom('mailboxes').selectAll().executeTakeFirstOrThrow();
    return { ...mailbox, first, second, manager, inbox, lease };
  }

  it('leave a mailbox to one of them, and the other takes over when it stops', async () => {
    const connecting = vi.spyOn(outbound, 'pinHost');
    onTestFinished(() => connecting.mockRestore());
    const { first, second, arrive, inbox, lease } = await arrange();
    const hasConnected = (server) =>
      connecting.mock.calls.some(([config]) => config === server.services.config);

    const { heldBy, heldUntil } = await lease();
    await arrive('Two');
    await expect.poll(inbox).toEqual(['One', 'Two']);
    await expect.poll(async () => (await lease()).heldUntil).not.toBe(heldUntil);
    expect([(await lease()).heldBy, hasConnected(first), hasConnected(second)]).toEqual([
      heldBy,
      true,
      false,
    ]);

    await first.close();
    await arrive('Three');
    await expect.poll(inbox).toEqual(['One', 'Two', 'Three']);
    expect(hasConnected(second)).toBe(true);
  });

  it('take a mailbox whose holder has died, once its lease has run out', async () => {
    const { first, second, arrive, inbox } = await arrange();
    await first.close();
    const heldUntil = new Date(Date.now() + 1000).toISOString();
    await second.db.updateTable('mailboxes').set({ heldBy: 'a-dead-server', heldUntil }).execute();

    await arrive('Two');
    await expect.poll(inbox).toEqual(['One', 'Two']);
  });

  it('bring in once the mail that arrived during a database restart, and can answer it', async () => {
    const { second, manager, smtp, arrive, inbox } = await arrange();
    const elsewhere = through(second, manager);

    await postgres.stop();
    await arrive('Two');
    await expect(inbox()).rejects.toMatchObject({ status: 500 });
    await postgres.start();
    await arrive('Three');

    await expect.poll(inbox).toEqual(['One', 'Two', 'Three']);
    await expect.poll(() => manager.get('/channels')).toMatchObject({ items: [{ status: 'connected' }] });
    const [{ id }] = (await elsewhere.get('/conversations')).items;
    await elsewhere.post(`/conversations/${id}/messages`, { kind: 'reply', body: 'Hello' });
    await expect.poll(() => smtp.sent).toHaveLength(1);
  });
});

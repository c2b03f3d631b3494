import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import type { RunningServer } from '../server';
import { listen, TestClient, testConfig } from '../testing';
import { startStandIn } from '.';

let server: RunningServer;
let agent: TestClient;
let workspaceId: string;

const setFaults = (faults) => new TestClient(server.url).post('/stand-in/faults', faults);
const read = () => agent.get(`/workspaces/${workspaceId}`);
const connect = () => listen(server.url, { token: agent.token, workspaceId });

beforeAll(async () => {
  server = await startStandIn(testConfig());
  const { token } = await new TestClient(server.url).post('/auth/session', { role: 'agent' });
  agent = new TestClient(server.url, token);
  workspaceId = (await agent.get('/workspaces')).items[0].id;
});
afterEach(() => setFaults({ delayMs: 0, offline: false, status: null }));
afterAll(() => server.close());

describe('the stand-in', () => {
  it('signs in by role, to the sample shop and an empty workspace', async () => {
    expect((await agent.get('/workspaces')).items).toMatchObject([
      { name: 'Fern & Field', role: 'agent' },
      { name: 'Empty shop', role: 'agent' },
    ]);
  });

  it.each([
    [{ status: 401 }, { status: 401 }],
    [{ status: 403 }, { status: 403 }],
    [{ offline: true }, { message: expect.stringMatching(/fetch failed|websocket error/) }],
  ])('fails requests and sockets while %j is set, and recovers', async (fault, failure) => {
    const { socket } = await connect();

    await setFaults(fault);
    await expect(read()).rejects.toMatchObject(failure);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(connect()).rejects.toMatchObject(failure);

    await setFaults({ offline: false, status: null });
    await expect(Promise.all([read(), connect()])).resolves.toBeDefined();
  });

  it('holds requests back while a delay is set', async () => {
    await setFaults({ delayMs: 60_000 });
    const held = fetch(`${server.url}/health`, { signal: AbortSignal.timeout(200) });
    await expect(held).rejects.toMatchObject({ name: 'TimeoutError' });

    await setFaults({ delayMs: 0 });
    await expect(read()).resolves.toBeDefined();
  });
});

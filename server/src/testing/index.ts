import { afterAll, beforeAll } from 'vitest';
import { readConfig, type Config } from '../config';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { TestClient } from './client';
import { createTestDatabase } from './database';
import { createTeam, type Team, type TeamSettings } from './team';

export { listen, TestClient } from './client';
export { createTestDatabase } from './database';
export { createTeam, type Team, type TestMember } from './team';

export function testConfig(overrides: Partial<Config> = {}): Config {
  return { ...readConfig({ PORT: '0', LOG_LEVEL: 'error' }), dataDir: null, ...overrides };
}

export interface TestServer extends RunningServer {
  /** A new workspace with a member of each role, so that tests share no data. */
  team(settings?: TeamSettings): Promise<Team>;
  anonymous: TestClient;
}

/** The real server for one test file: on SQLite in memory, or on PostgreSQL with TEST_DATABASE_URL. */
export function useServer(
  config: Partial<Config> | (() => Partial<Config>) = {},
  options?: ServerOptions,
): TestServer {
  const server = {} as TestServer;
  let dropDatabase: () => Promise<void>;

  beforeAll(async () => {
    const { url: databaseUrl, drop } = await createTestDatabase();
    dropDatabase = drop;
    const overrides = typeof config === 'function' ? config() : config;
    const running = await startServer(testConfig({ databaseUrl, ...overrides }), options);
    const team = (settings?: TeamSettings) => createTeam(running, settings);
    Object.assign(server, running, { team, anonymous: new TestClient(running.url) });
  });
  afterAll(async () => {
    await server.close();
    await dropDatabase();
  });
  return server;
}

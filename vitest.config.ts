import { defineConfig } from 'vitest/config';

const slowMachine = { testTimeout: 30_000, hookTimeout: 60_000, expect: { poll: { timeout: 15_000 } } };

/** Each file starts its own server and database, so files can share a worker's loaded modules. */
const project = (name: string, folders: string[]) => ({
  test: { name, include: folders.map((folder) => `${folder}/**/*.test.ts`), isolate: false, ...slowMachine },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      project('domain', ['domain', 'widget']),
      // Runs on SQLite, and again on PostgreSQL when TEST_DATABASE_URL is set.
      project('server', ['server', 'e2e/node']),
      // Needs PostgreSQL, Dovecot or the built program.
      project('system', ['e2e/system']),
    ],
  },
});

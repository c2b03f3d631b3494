import { defineConfig } from 'vitest/config';

const slowMachine = { testTimeout: 30_000, hookTimeout: 60_000, expect: { poll: { timeout: 15_000 } } };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts', 'widget/**/*.test.ts'] } },
      // Runs on SQLite, and again on PostgreSQL when TEST_DATABASE_URL is set.
      { test: { name: 'server', include: ['server/**/*.test.ts', 'e2e/node/**/*.test.ts'], ...slowMachine } },
      // Needs PostgreSQL, Dovecot or the built program.
      { test: { name: 'system', include: ['e2e/system/**/*.test.ts'], ...slowMachine } },
    ],
  },
});

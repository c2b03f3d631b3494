/** The tests that need more than Node. Name suites to run only those: `npm run test:e2e -- browser`. */
import { spawnSync } from 'node:child_process';
import { startPostgres } from './support/postgres';

const passes = (command: string, env?: NodeJS.ProcessEnv) =>
  spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }).status === 0;

async function passesWithPostgres(command: string): Promise<boolean> {
  const postgres = await startPostgres();
  try {
    return passes(command, { TEST_DATABASE_URL: postgres.url });
  } finally {
    await postgres.remove();
  }
}

const SUITES: Record<string, () => Promise<boolean> | boolean> = {
  postgres: () => passesWithPostgres('vitest run --project server'),
  system: () => passesWithPostgres('vitest run --project system'),
  browser: () => passes('playwright test --config e2e'),
};

const named = process.argv.slice(2);
const failed: string[] = [];
for (const name of named.length > 0 ? named : Object.keys(SUITES)) {
  console.log(`\n-- ${name}`);
  if (!(await SUITES[name]?.())) failed.push(name);
}
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}. The suites are ${Object.keys(SUITES).join(', ')}.`);
  process.exitCode = 1;
}

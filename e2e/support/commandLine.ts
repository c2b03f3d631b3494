import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from '../../server/src/testing/database';
import { startProduct, type Program } from './program';

const MAIN = resolve(import.meta.dirname, '../..', process.env.ASSETS_DIR ?? 'dist', 'server/main.js');

/** Runs the built `support-workspace` command to its end. */
export function runCommandLine(
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<{ code: unknown; output: string }> {
  return new Promise((resolveRun) => {
    const options = { env: { ...process.env, PORT: '0', ...env }, timeout: 25_000 };
    execFile(process.execPath, [MAIN, ...args], options, (error, stdout, stderr) =>
      resolveRun({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

/** A new folder that lasts as long as the test. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'support-workspace-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The address of a new database that lasts as long as the test. */
export async function newPostgresDatabase(): Promise<string | undefined> {
  const { url, drop } = await createTestDatabase();
  if (!url) throw new Error('Set TEST_DATABASE_URL, as `npm run test:e2e` does');
  onTestFinished(drop);
  return url;
}

/** The built server, for the length of the test. */
export async function serveForTest(env: Parameters<typeof startProduct>[0]): Promise<Program> {
  const program = await startProduct(env);
  onTestFinished(() => program.stop('SIGKILL'));
  return program;
}

import { spawnSync } from 'node:child_process';
import { StartupError } from '../startupError';

function runTool(tool: string, databaseUrl: string, args: string[]): void {
  // The password goes by the environment, since anyone on the machine can read a command's arguments.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';

  const { error, status, stderr } = spawnSync(tool, ['--no-password', '--dbname', url.href, ...args], {
    env,
    encoding: 'utf8',
  });
  if (error) throw new StartupError(`This needs PostgreSQL's ${tool} on the PATH.`);
  if (status !== 0) throw new StartupError(stderr.split('\n')[0]);
}

export function dumpPostgres(databaseUrl: string, target: string): void {
  runTool('pg_dump', databaseUrl, ['--format=custom', '--compress=0', '--file', target]);
}

/** All or nothing, so a database that already has the tables is left as it is. */
export function restorePostgres(databaseUrl: string, dump: string): void {
  runTool('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', '--no-privileges', dump]);
}

import { execFile, execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { homeForDaemon } from './daemon';

/** A PostgreSQL of the test's own, which it may stop and start. */
export async function startPostgres({ isDurable = false } = {}) {
  const { uid, gid, folder, port } = await homeForDaemon('postgres');
  const programs = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { uid, gid, cwd: folder });

  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${isDurable}`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const stop = () => run('pg_ctl', 'stop', '-m', 'fast');

  await run('initdb', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}

import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * A free port for a server that will be restarted. It lies below the range that the system hands out, so
 * no other test's connection or `PORT=0` can take it meanwhile.
 */
export async function reservedPort(): Promise<number> {
  const port = randomInt(10_000, 30_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return reservedPort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** An account, a folder and a port for a server that a test starts. Those that refuse root run as nobody. */
export async function homeForDaemon(name: string) {
  const id = (flag: string) =>
    execFileSync('id', process.getuid?.() === 0 ? [flag, 'nobody'] : [flag], { encoding: 'utf8' }).trim();
  const [uid, gid] = [Number(id('-u')), Number(id('-g'))];
  const folder = mkdtempSync(join(tmpdir(), `${name}-`));
  chownSync(folder, uid, gid);
  return { user: id('-un'), group: id('-gn'), uid, gid, folder, port: await reservedPort() };
}

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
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
  return { user: id('-un'), group: id('-gn'), uid, gid, folder, port: await freePort() };
}

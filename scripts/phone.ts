/** Serves on the local network, and starts Metro for Expo Go. `--demo` uses the stand-in. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { serve } from '../server/src/cli/serve';
import { readConfig } from '../server/src/config';
import { reportFailure } from '../server/src/process';
import { serveDemo } from '../server/src/stand-in/serveDemo';
import { StartupError } from '../server/src/startupError';
import { ROOT } from './build/part';

const METRO_PORT = 8081;
/** Containers, virtual machines and VPNs, whose addresses a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;
const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

function localNetworkAddress(): string {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ address }) => PRIVATE_ADDRESS.test(address));
  if (!found)
    throw new StartupError('No local network was found. Set HOST to an address that the phone can reach.');
  return found.address;
}

/** Sign-in must know Metro's port beforehand, so Metro cannot be left to choose another. */
async function freePort(preferred: number): Promise<number> {
  const probe = createServer().listen(preferred);
  await once(probe, 'listening').catch(() => once(probe.listen(0), 'listening'));
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function startMetro(address: string, port: number, serverUrl: string): void {
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  const metro = spawn(process.execPath, [expo, 'start', '--go', '--port', String(port)], {
    cwd: join(ROOT, 'app'),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  });
  // Metro reads the keyboard, so Ctrl+C reaches only it. Whichever of the two stops, the other follows.
  process.once('SIGTERM', () => metro.kill());
  metro.once('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM', 'SIGTERM');
  });
}

await reportFailure(async () => {
  const config = readConfig(process.env);
  const isChosen = process.env.HOST && !['0.0.0.0', '::'].includes(config.host);
  const address = isChosen ? config.host : localNetworkAddress();
  const metroPort = await freePort(METRO_PORT);
  const expoUrl = `exp://${address}:${metroPort}`;

  const { services } = await (process.argv.includes('--demo') ? serveDemo : serve)({
    ...config,
    host: address,
    extraReturnUrls: [...config.extraReturnUrls, `${expoUrl}/--/signed-in`],
  });
  console.log(`\nOn a phone on the same network, scan the QR code below, or open ${expoUrl} in Expo Go.\n`);
  startMetro(address, metroPort, services.origin());
});

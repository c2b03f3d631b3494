import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { classifyAddress } from './addresses';
import { AddressRefused, guardedHttp, pinHost } from '.';

const closed = { allowedPrivateRanges: [] };
const open = { allowedPrivateRanges: ['127.0.0.1'] };

async function serve(host: string, answer: RequestListener = (_request, response) => response.end('hello')) {
  const listener = vi.fn(answer);
  const server = createServer(listener).listen(0, host);
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return { url: `http://${host}:${(server.address() as AddressInfo).port}`, listener };
}

describe('classifying an address', () => {
  it.each(['8.8.8.8', '2606:4700::1111', '::ffff:8.8.8.8'])('finds %s public', (address) => {
    expect(classifyAddress(address, [])).toBe('public');
  });

  it.each([
    ...['127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '100.64.0.1', '169.254.1.1', '0.0.0.0'],
    ...['224.0.0.1', '::', '::1', 'fe80::1', 'fd00::1', '::ffff:10.0.0.1', '64:ff9b::a00:1', '::a00:1', 'x'],
  ])('refuses %s', (address) => {
    expect(classifyAddress(address, [])).toBe('refused');
  });

  it('allows the listed ranges and no more', () => {
    const ranges = ['10.0.0.0/8', 'fd00::/8', '192.168.1.5', '1.2/99'];
    const kinds = ['10.9.9.9', 'fd00::2', '192.168.1.5', '192.168.1.6'].map((a) =>
      classifyAddress(a, ranges),
    );
    expect(kinds).toEqual(['allowed', 'allowed', 'allowed', 'refused']);
  });
});

describe('the guarded client', () => {
  it.each(['127.0.0.1', 'localhost'])('reaches %s only when its range is allowed', async (host) => {
    const { url, listener } = await serve('127.0.0.1');
    const address = url.replace('127.0.0.1', host);

    const refused = (await guardedHttp(closed)).get(address);
    await expect(refused).rejects.toMatchObject({ cause: expect.any(AddressRefused) });
    expect(listener).not.toHaveBeenCalled();

    const http = await guardedHttp({ allowedPrivateRanges: ['127.0.0.1', '::1'] });
    expect((await http.get(address)).data).toBe('hello');
  });

  it('checks again at a redirect', async () => {
    const target = await serve('127.0.0.2');
    const { url } = await serve('127.0.0.1', (_request, response) =>
      response.writeHead(302, { location: target.url }).end(),
    );

    await expect((await guardedHttp(open)).get(url)).rejects.toThrow('127.0.0.2 is not a public address');
    expect(target.listener).not.toHaveBeenCalled();
    expect((await (await guardedHttp({ allowedPrivateRanges: ['127.0.0.0/8'] })).get(url)).data).toBe(
      'hello',
    );
  });

  it('takes no proxy from the environment', async () => {
    const [proxy, target] = [await serve('127.0.0.1'), await serve('127.0.0.1')];
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('http_proxy', proxy.url).stubEnv('no_proxy', '').stubEnv('NO_PROXY', '');

    await (await guardedHttp(open)).get(target.url);

    expect([proxy.listener.mock.calls.length, target.listener.mock.calls.length]).toEqual([0, 1]);
  });
});

it('pins a private host only when its range is allowed', async () => {
  await expect(pinHost(closed, 'localhost')).rejects.toBeInstanceOf(AddressRefused);
  expect(await pinHost(open, 'localhost')).toEqual({
    name: 'localhost',
    address: '127.0.0.1',
    isPublic: false,
  });
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A shop's own site on another port of this machine, with the chat's one-line embed in its page. */
export async function serveShopPage(chatUrl: string) {
  const { origin } = new URL(chatUrl);
  const server = createServer((_request, response) => {
    response.setHeader('content-type', 'text/html');
    response.setHeader(
      'content-security-policy',
      `default-src 'none'; script-src ${origin}; frame-src ${origin}`,
    );
    response.end(`<!doctype html><html lang="en"><title>A shop</title>
      <meta name="viewport" content="width=device-width"><main><h1>A shop</h1></main>
      <script src="${chatUrl}/embed.js" async></script>`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}

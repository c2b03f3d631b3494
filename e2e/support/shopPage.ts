import { serveLocally } from '../../server/src/testing/localServer';

/** A shop's own site on another port of this machine, with the chat's one-line embed in its page. */
export function serveShopPage(chatUrl: string) {
  const { origin } = new URL(chatUrl);
  return serveLocally((_request, response) => {
    response.setHeader('content-type', 'text/html');
    response.setHeader(
      'content-security-policy',
      `default-src 'none'; script-src ${origin}; frame-src ${origin}`,
    );
    response.end(`<!doctype html><html lang="en"><title>A shop</title>
      <meta name="viewport" content="width=device-width"><main><h1>A shop</h1></main>
      <script src="${chatUrl}/embed.js" async></script>`);
  });
}

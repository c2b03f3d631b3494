import { createHmac, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { Channel } from '@support/domain';
import { TestClient } from './client';
import { serveLocally } from './localServer';
import type { Team } from './team';

export const ALLOW_LOOPBACK = { allowedPrivateRanges: ['127.0.0.1'] };

/** Written from docs/channels.md, not with the server's own code. */
export function signLikeAGateway(
  secret: string,
  id: string,
  timestamp: number | string,
  body: string,
): string {
  const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`;
}

interface Posted {
  headers: IncomingHttpHeaders;
  raw: string;
  body: { text: string };
}

/** A gateway on a free loopback port, connected to the team as a channel, for the length of the test. */
export async function connectGateway({ manager }: Team, type = 'whatsapp') {
  const gateway = {
    received: [] as Posted[],
    /** Gives the status with which a reply is answered. */
    answer: (_posted: Posted): number | Promise<number> => 200,
  };
  const server = await serveLocally(async (request, response) => {
    const raw = await text(request);
    const posted = { headers: request.headers, raw, body: JSON.parse(raw) as Posted['body'] };
    gateway.received.push(posted);
    response.writeHead(await gateway.answer(posted)).end(JSON.stringify({ message: 'Says the gateway' }));
  });
  onTestFinished(server.close);

  const url = `${server.url}/replies`;
  const channel = (await manager.post('/channels', { type, url })) as Channel;
  const { secret } = (await manager.post(`/channels/${channel.id}/secret`, {})) as { secret: string };
  const { webhookUrl } = (await manager.get(`/channels/${channel.id}/setup`)) as { webhookUrl: string };

  function post(body: unknown, { key = secret, ageSeconds = 0 } = {}) {
    const id = randomUUID();
    const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
    return new TestClient(webhookUrl).post('', body, {
      'webhook-id': id,
      'webhook-timestamp': String(timestamp),
      'webhook-signature': signLikeAGateway(key, id, timestamp, JSON.stringify(body)),
    });
  }

  /** A customer writes. Gives the path of their conversation's messages. */
  async function customerWrites(from: string, message = 'Hello'): Promise<string> {
    await post({ id: randomUUID(), from: { id: from, name: from }, text: message });
    const { items } = (await manager.get('/conversations')) as {
      items: { id: string; customer: { name: string } }[];
    };
    return `/conversations/${items.find(({ customer }) => customer.name === from)?.id}/messages`;
  }

  return Object.assign(gateway, { channel, url, secret, post, customerWrites });
}

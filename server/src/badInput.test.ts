/** Sends generated bad input to every route and socket event. None of it may count as the server's own fault. */
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { CHAT_NAMESPACE, PRESENCE_REPORT } from '@support/domain';
import { createLog } from './log';
import { openSession } from './modules/auth';
import * as outbound from './outbound';
import { listen, useServer } from './testing';
import { furnish } from './testing/furnish';
import { ALLOW_LOOPBACK } from './testing/gateway';
import { listRoutes, pathOf } from './testing/routes';

const errors = [];
const { routes, options } = listRoutes();
const log = createLog('error', { write: (line) => errors.push(line) });
const server = useServer(ALLOW_LOOPBACK, { ...options, log });

let shop;
let ownerId;
beforeAll(async () => {
  shop = await furnish(await server.team());
  ownerId = (await shop.owner.root.get('/me')).id;
  // A generated text can happen to be a host's name, and must not be looked up.
  vi.spyOn(outbound, 'pinHost').mockRejectedValue(new outbound.AddressRefused('Not in this test'));
});
afterEach(() => expect(errors.splice(0)).toEqual([]));

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'",
  '"*',
  '\\',
  '-1',
  '1e30',
  '9'.repeat(30),
  '_',
  '🌿',
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  ...[
    '__proto__',
    'constructor',
    'x'.repeat(3000),
    '9999-12-31',
    null,
    true,
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
  ],
  ...[[], [null], [[]], ['\0'], [{}], [1e30], {}, { toString: 1 }, { length: 1e9 }],
  ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 7, numRuns: 6 }),
];

/** A value that gets past a field's rules, so that a bad one beside it is reached. */
async function plausible(name, { type, oneOf, tests, fields, innerType }) {
  const kind = { productId: 'products', customerId: 'customers', assigneeId: 'members' }[name];
  if (kind) return shop.idOf(kind);
  if (oneOf?.length) return oneOf[0];
  if (type === 'number') return Math.max(1, ...tests.map(({ params }) => params?.min ?? 1));
  if (type === 'array') return [await plausible(name, innerType)];
  if (type === 'boolean') return true;
  if (type !== 'object')
    return { email: 'a@shop.example', currency: 'USD', timeZone: 'UTC' }[name] ?? 'some text 12';
  const needed = Object.entries(fields).filter(([field, { optional }]) => !optional || field === 'body');
  return Object.fromEntries(
    await Promise.all(needed.map(async (field) => [field[0], await plausible(...field)])),
  );
}

/** A plausible input, with each of its fields in turn given each of `values`. */
async function variantsOf(schema, values) {
  const described = schema.describe();
  const base = await plausible('', described);
  return Object.entries(described.fields).flatMap(([name, { innerType }]) => [
    ...values.map((value) => ({ ...base, [name]: value })),
    ...Object.keys(innerType?.fields ?? {}).flatMap((inner) =>
      values.map((value) => ({ ...base, [name]: [{ ...base[name]?.[0], [inner]: value }] })),
    ),
  ]);
}

/** Gives the statuses, and fails at one of 500 or more. */
async function send(route, requests, idOf = (segment) => shop.idOf(segment).catch(() => 'unknown')) {
  const token = route.access === 'visitor' ? shop.visitorToken : await openSession(server, ownerId);
  const url = server.url + (await pathOf(route, shop.workspaceId, idOf));
  const statuses = [];
  for (const { query = '', body, type = 'application/json', headers } of requests) {
    const response = await fetch(url + query, {
      method: route.method,
      body,
      redirect: 'manual',
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': type }), ...headers },
    });
    const answer = await response.text();
    expect.soft(response.status, `${route.name}${query} ${body?.slice(0, 200)}: ${answer}`).toBeLessThan(500);
    statuses.push(response.status);
  }
  return statuses;
}

describe('every route', { timeout: 180_000 }, () => {
  it('stands odd values in each field of its query', async () => {
    const statuses = new Set();
    for (const route of routes.filter(({ schema }) => schema?.querystring)) {
      const queries = (await variantsOf(route.schema.querystring, ODD_TEXTS)).map(
        (q) => new URLSearchParams(q),
      );
      const requests = [...queries, `${queries[4]}&${queries[4]}`, 'q=%ff%'].map((q) => ({ query: `?${q}` }));
      for (const status of await send(route, requests)) statuses.add(status);
    }
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
  });

  it('stands odd values in each field of its body', async () => {
    const statuses = new Set();
    // The workspace last, because a change to its features closes other routes.
    const inOrder = routes.toSorted((a, b) => Number(a.name === 'PATCH W') - Number(b.name === 'PATCH W'));
    const { enabledFeatures } = await shop.owner.get('');
    for (const route of inOrder.filter(({ schema }) => schema?.body)) {
      const bodies = await variantsOf(route.schema.body, ODD_VALUES);
      const requests = bodies.map((body) => ({ body: JSON.stringify(body) }));
      for (const status of await send(route, requests)) statuses.add(status);
    }
    await shop.owner.patch('', { enabledFeatures });
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
  });

  it('stands odd ids in its path', async () => {
    for (const route of routes.filter(({ url }) => url.includes(':'))) {
      for (const id of ['%00', '%ff', '%27', 'x'.repeat(300)]) await send(route, [{}], () => id);
    }
  });

  it('stands bodies that are malformed, deeply nested or of another type', async () => {
    const deep = '['.repeat(50_000) + ']'.repeat(50_000);
    for (const route of routes.filter(({ method }) => method !== 'GET')) {
      const nested = ['unknown', ...Object.keys(route.schema?.body?.fields ?? {})].map(
        (name) => `{"${name}":${deep}}`,
      );
      const headers = { 'idempotency-key': route.name };
      await send(
        route,
        [
          ...['{', 'null', '1', '"text"', '[]', '{"__proto__":{}}', deep, ...nested].map((body) => ({
            body,
            headers,
          })),
          { body: 'email=%00&password=%ff&name[a]=1', type: 'application/x-www-form-urlencoded' },
          { body: '--x\r\nnonsense', type: 'multipart/form-data; boundary=x' },
          { body: 'text', type: 'multipart/form-data' },
          { body: 'text', type: 'text/plain' },
        ],
        route.method === 'DELETE' ? () => 'unknown' : undefined,
      );
    }
  });

  it('refuses an oversized body with its limit', async () => {
    const body = 'x'.repeat(300 * 1024);
    await expect(shop.owner.post('/saved-replies', { body })).rejects.toMatchObject({
      status: 413,
      message: 'A request can be at most 256 kB',
    });
    for (const route of routes.filter(({ schema }) => schema?.body))
      await send(route, [{ body: `"${body}"` }]);
  });
});

describe('a socket', () => {
  it('is refused for any odd handshake', async () => {
    const channelId = await shop.idOf('chat');
    for (const odd of ODD_VALUES) {
      for (const [namespace, auth] of [
        ['', { token: odd, workspaceId: shop.workspaceId }],
        ['', { token: shop.owner.token, workspaceId: odd }],
        [CHAT_NAMESPACE, { token: odd, channelId }],
        [CHAT_NAMESPACE, { token: shop.visitorToken, channelId: odd }],
      ]) {
        const refusal = await listen(server.url + namespace, auth).catch((error) => error);
        expect([401, 404]).toContain(refusal.status);
      }
    }
  });

  it('keeps working after odd events', async () => {
    const { socket, next } = await shop.owner.listen();
    for (const odd of ODD_VALUES) {
      socket.emit(PRESENCE_REPORT, odd);
      socket.emit(PRESENCE_REPORT, { conversationId: odd, doing: 'viewing' });
      for (const name of ['message.created', 'error']) socket.emit(name, odd, () => undefined);
    }

    await shop.owner.post('/saved-replies', { title: 'Still here', body: 'Hello' });
    expect(await next('savedReply.updated')).toMatchObject({ title: 'Still here' });
  });
});

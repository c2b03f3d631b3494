/** Walks every route that the running server has, so a new one is covered without being listed here. */
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { can, FEATURES, isPermission, ROLES } from '@support/domain';
import { startServer } from './server';
import { TestClient, testConfig, useServer } from './testing';
import { furnish } from './testing/furnish';
import { listRoutes, pathOf, W } from './testing/routes';

const { routes, options } = listRoutes();
const server = useServer({ allowedPrivateRanges: ['127.0.0.1'] }, options);
const workspaceRoutes = () => routes.filter(({ access }) => isPermission(access));

let first;
let second;
beforeAll(async () => {
  first = await furnish(await server.team());
  second = await furnish(await server.team());
});

/** For the routes with an id in their path that refuse an empty body before they look at the id. */
const BODIES = {
  'PATCH W/members/:id': { role: 'agent' },
  'POST W/conversations/:conversationId/messages': { kind: 'note', body: 'Hello' },
  'PATCH W/conversations/:conversationId/suggestions/:id': { state: 'discarded' },
  'POST W/assistants/:id/trials': { question: 'Hello' },
  'PATCH W/products/:id/images': { imageIds: [] },
};

function bodyFor({ name, schema }) {
  if (!schema?.consumes) return schema?.body && (BODIES[name] ?? {});
  const form = new FormData();
  form.set('file', new Blob([first.photo], { type: 'image/png' }), 'leaf.png');
  return form;
}

/** `idOf(segment, isLast)` fills each id in the path; by default with one that names nothing. */
async function statusOf(route, token, workspaceId, idOf = () => randomUUID()) {
  const response = await new TestClient(server.url, token).fetch(
    route.method,
    await pathOf(route, workspaceId, idOf),
    bodyFor(route),
  );
  await response.arrayBuffer();
  return response.status;
}

/** The routes whose answer is not as expected, each with its status. */
async function misfits(walked, ask, isExpected) {
  expect(walked.length).toBeGreaterThan(0);
  const found = [];
  for (const route of walked) {
    const status = await ask(route);
    if (!isExpected(status, route)) found.push(`${route.name}: ${status}`);
  }
  return found;
}

const isLetIn = (status) => status < 500 && status !== 401 && status !== 403;
const follows =
  (standing) =>
  (status, { access }) =>
    can(standing, access) ? isLetIn(status) : status === 403;

describe('declared access', () => {
  it('is needed for the server to start', async () => {
    const modules = [{ plugin: (app) => void app.get('/forgotten', () => 'secret') }];
    await expect(startServer(testConfig(), { modules })).rejects.toThrow('GET /forgotten declares no access');
  });

  it('is a permission for every route of a workspace, and public only for the doors', () => {
    const doors =
      /^\/($|app\b|pages\/|health$|auth\/(session|sign-in)$|set-up\/|invitation\/|chat\/|widget\/|webhooks\/)/;
    const wrong = routes.filter(({ url, access }) =>
      url.startsWith(W) ? !isPermission(access) : access === 'public' && !doors.test(url),
    );
    expect(wrong.map(({ name }) => name)).toEqual([]);
  });

  // Written out, so that a slip in the access table or in a declaration does not agree with itself.
  it.each([
    [/^(?!GET).* W\/(members\/:id|invitations)|^GET W\/invitations|^PATCH W$/, 'owner', undefined],
    [/W\/activity/, 'manager', undefined],
    [/W\/(conversations|customers|attachments|saved-replies)(?!.*suggestions)/, 'agent', 'inbox'],
    [/suggestions/, 'agent', 'ai'],
    [/W\/channels/, 'manager', 'inbox'],
    [/W\/(assistants|knowledge-sources)/, 'manager', 'ai'],
    [/^GET W\/(products|stock-moves)/, 'agent', 'products'],
    [/^(?!GET).* W\/(products|stock-moves)/, 'manager', 'products'],
    [/^(GET|POST) W\/orders/, 'agent', 'orders'],
    [/^PATCH W\/orders|W\/api-keys/, 'manager', 'orders'],
    [/W\/leads/, 'manager', 'leads'],
  ])('gives %s to the %s and above, and needs the feature %s', (pattern, lowest, feature) => {
    const matching = workspaceRoutes().filter(({ name }) => pattern.test(name));
    expect(matching.length).toBeGreaterThan(0);
    for (const { name, access } of matching) {
      expect(
        ROLES.filter((role) => can({ role, features: FEATURES }, access)),
        name,
      ).toEqual(ROLES.slice(ROLES.indexOf(lowest)));
      expect(
        can({ role: 'owner', features: FEATURES.filter((other) => other !== feature) }, access),
        name,
      ).toBe(!feature);
    }
  });
});

describe('every route', () => {
  it.each([undefined, ...FEATURES])(
    'answers each role as the access table says (feature off: %s)',
    async (off) => {
      const team = await server.team();
      const features = FEATURES.filter((feature) => feature !== off);
      await team.owner.patch('', { enabledFeatures: features });

      for (const role of ROLES) {
        const ask = (route) => statusOf(route, team[role].token, team.workspaceId);
        expect(await misfits(workspaceRoutes(), ask, follows({ role, features })), role).toEqual([]);
      }
    },
  );

  it('refuses a missing or made-up token, unless it is public', async () => {
    const guarded = routes.filter(({ access }) => access !== 'public');
    for (const token of [undefined, 'made-up']) {
      const ask = (route) => statusOf(route, token, first.workspaceId, () => first.idOf('chat'));
      expect(await misfits(guarded, ask, (status) => status === 401)).toEqual([]);
    }
  });

  it("keeps members' and visitors' tokens apart", async () => {
    const guarded = routes.filter(({ access }) => access !== 'public');
    const ask = (route) =>
      statusOf(
        route,
        route.access === 'visitor' ? first.owner.token : first.visitorToken,
        first.workspaceId,
        () => first.idOf('chat'),
      );
    expect(await misfits(guarded, ask, (status) => status === 401)).toEqual([]);
  });

  it('lets an API key read products and post orders in its workspace, and do nothing else', async () => {
    const inWorkspace =
      ({ workspaceId }) =>
      (route) =>
        statusOf(route, first.apiKey, workspaceId);
    const isForShop = ({ name }) => /^GET W\/products|^POST W\/orders$/.test(name);
    const guarded = routes.filter(({ access }) => access !== 'public');

    expect(
      await misfits(guarded, inWorkspace(first), (status, route) =>
        isForShop(route) ? isLetIn(status) : status === 401 || status === 403,
      ),
    ).toEqual([]);
    expect(
      await misfits(workspaceRoutes(), inWorkspace(second), (status) => status === 401 || status === 404),
    ).toEqual([]);
  });
});

describe('to the owner of a second workspace', () => {
  const isNotFound = (status) => status === 404;
  const routesWithIds = () => workspaceRoutes().filter(({ name }) => name.includes(':'));

  it('the first does not exist', async () => {
    const ask = (route) => statusOf(route, second.owner.token, first.workspaceId, first.idOf);
    expect(await misfits(workspaceRoutes(), ask, isNotFound)).toEqual([]);
  });

  it("no answer holds the first's ids, even when asked to filter by them", async () => {
    const lists = workspaceRoutes().filter(({ name }) => /^GET W[^:]*$/.test(name));
    const idsSeenBy = async ({ owner }, query) => {
      const answers = await Promise.all(
        lists.map(({ name }) => owner.get(name.slice('GET W'.length), query)),
      );
      return JSON.stringify(answers).match(/[\da-f-]{36}/g);
    };
    const theirs = new Set(await idsSeenBy(first));
    const filters = { customerId: await first.idOf('customers'), productId: await first.idOf('products') };

    expect(theirs.size).toBeGreaterThan(50);
    for (const query of [undefined, { q: 'return' }, filters, { assignee: first.agent.member.id }]) {
      expect((await idsSeenBy(second, query)).filter((id) => theirs.has(id))).toEqual([]);
    }
  });

  it("the first's ids are refused in a body, where its own are taken", async () => {
    const conversation = `/conversations/${await second.idOf('conversations')}`;
    const item = { productId: await second.idOf('products'), qty: 1 };
    const uses = [
      ['members', 'PATCH', conversation, (assigneeId) => ({ assigneeId })],
      ['products', 'POST', '/stock-moves', (productId) => ({ productId, delta: 5, reason: 'restock' })],
      ['products', 'POST', '/orders', (productId) => ({ source: 'online', items: [{ productId, qty: 1 }] })],
      ['customers', 'POST', '/orders', (customerId) => ({ source: 'online', items: [item], customerId })],
      ['knowledge-sources', 'POST', '/assistants', (id) => ({ name: 'Ivy', sourceIds: [id] })],
      ['channels', 'POST', '/assistants', (id) => ({ name: 'Ivy', channelIds: [id], enabled: false })],
    ];
    for (const [kind, method, path, bodyWith] of uses) {
      const send = async ({ idOf }) =>
        (await second.owner.fetch(method, path, bodyWith(await idOf(kind)))).status;
      expect([400, 404, 409], `${kind} in ${path}`).toContain(await send(first));
      expect(await send(second), `own ${kind} in ${path}`).toBe(200);
    }
  });

  it("the first's ids name nothing in a path, though they do for the first's owner", async () => {
    const history = await first.owner.get('/activity');
    const underOwnParent = (segment, isLast) => (isLast ? first : second).idOf(segment);
    for (const idOf of [first.idOf, underOwnParent]) {
      const ask = (route) => statusOf(route, second.owner.token, second.workspaceId, idOf);
      expect(await misfits(routesWithIds(), ask, isNotFound)).toEqual([]);
    }
    expect(await first.owner.get('/activity')).toEqual(history);

    // Reads first, and deletions last, the deepest of them before their parents.
    const rank = ({ method, url }) => (method === 'GET' ? 0 : method === 'DELETE' ? 1000 - url.length : 1);
    const inOrder = routesWithIds().toSorted((a, b) => rank(a) - rank(b));
    const ask = (route) => statusOf(route, first.owner.token, first.workspaceId, first.idOf);
    expect(await misfits(inOrder, ask, (status) => isLetIn(status) && !isNotFound(status))).toEqual([]);
  });
});

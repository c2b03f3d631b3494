import { describe, expect, it } from 'vitest';
import { fillPath, isPermission } from '@support/domain';
import { modules } from '..';
import { listen, TestClient, useServer } from '../../testing';
import { shopOf } from '../../testing/shop';

const server = useServer();

async function connectShop() {
  const team = shopOf(await server.team());
  const key = await team.manager.post('/api-keys', { name: 'Web shop' });
  const items = [{ productId: (await team.addProduct()).id, qty: 2 }];
  return { ...team, key, items, shop: new TestClient(team.manager.baseUrl, key.token) };
}

describe('an API key', () => {
  it('reads products and posts an online order, which members hear of', async () => {
    const { agent, shop, items } = await connectShop();
    const colleague = await agent.listen();

    const order = await shop.post('/orders', {
      source: 'online',
      items,
      paymentState: 'paid',
      shippingAddress: '1 High St',
    });

    expect(order).toMatchObject({
      fulfillment: 'unfulfilled',
      totalCents: 2500,
      timeline: [{ byName: 'Web shop' }, { step: 'paid' }],
    });
    expect(await colleague.next('order.created')).toEqual(order);
    expect((await shop.get('/products')).items).toMatchObject([{ stock: 8 }]);
  });

  it('can do nothing else', async () => {
    const { shop, key, items, workspaceId } = await connectShop();
    const root = new TestClient(server.url, key.token);
    const guarded = modules
      .flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint))
      .filter(({ access }) => isPermission(access) || access === 'user');

    const open = [];
    for (const endpoint of guarded) {
      const path = fillPath(
        endpoint,
        new Proxy({ workspaceId }, { get: (known, name) => known[name] ?? 'x' }),
      );
      const { status } = await root.fetch(endpoint.method, path);
      if (status !== 401 && status !== 403) open.push(`${endpoint.method} ${endpoint.path}`);
    }

    expect(open.sort()).toEqual([
      'GET /products',
      'GET /products/:id',
      'GET /products/:id/images/:imageId',
      'GET /products/:id/images/:imageId/thumbnail',
      'POST /orders',
    ]);
    await expect(shop.post('/orders', { source: 'pos', items, paymentMethod: 'cash' })).rejects.toMatchObject(
      { status: 403 },
    );
    await expect(shop.post('/orders', { source: 'online', items, customerId: 'x' })).rejects.toMatchObject({
      status: 403,
    });
    await expect(listen(server.url, { token: key.token, workspaceId })).rejects.toMatchObject({
      status: 401,
    });
    await expect(root.get(`/workspaces/${(await server.team()).workspaceId}/products`)).rejects.toMatchObject(
      { status: 404 },
    );
  });

  it('is shown once, and stored only as a hash', async () => {
    const { manager, agent, key } = await connectShop();
    const { token, ...listed } = key;

    expect((await manager.get('/api-keys')).items).toEqual([listed]);
    expect(JSON.stringify(await server.db.selectFrom('apiKeys').selectAll().execute())).not.toContain(token);
    await expect(agent.get('/api-keys')).rejects.toMatchObject({ status: 403 });
  });

  it('stops working when its own workspace revokes it', async () => {
    const { manager, shop, key } = await connectShop();

    await expect((await server.team()).owner.delete(`/api-keys/${key.id}`)).rejects.toMatchObject({
      status: 404,
    });
    await expect(shop.get('/products')).resolves.toBeDefined();
    await manager.delete(`/api-keys/${key.id}`);
    await expect(shop.get('/products')).rejects.toMatchObject({ status: 401 });
  });
});

import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { shopOf } from '../../testing/shop';
import { createCustomer } from '../customers';
import { findOrderByNumber, listOrdersByEmail } from '.';

const server = useServer();
const openShop = async () => shopOf(await server.team());
const numbers = async (member, query) =>
  (await member.get('/orders', query)).items.map(({ number }) => number);

describe('a POS sale', () => {
  it('acceptance check 8: makes a paid, fulfilled order and leaves the product low on stock', async () => {
    const { agent, manager, addProduct, sell, movesOf } = await openShop();
    const fern = await addProduct({ stock: 3, lowStockAt: 1 });
    const colleague = await manager.listen();

    const order = await sell(fern, 2);

    expect(order).toMatchObject({
      number: '1001',
      source: 'pos',
      paymentState: 'paid',
      fulfillment: 'delivered',
      paymentMethod: 'cash',
      totalCents: 2500,
      items: [{ productId: fern.id, name: 'Fern', qty: 2, unitCents: 1250 }],
    });
    expect(await colleague.next('order.created')).toEqual(order);
    expect(await colleague.next('product.updated')).toMatchObject({ stock: 1 });
    expect((await agent.get('/products', { lowStock: 'true' })).items).toMatchObject([
      { id: fern.id, stock: 1 },
    ]);
    expect((await movesOf(fern))[0]).toMatchObject({
      delta: -2,
      reason: 'sale',
      byId: agent.member.id,
      orderNumber: '1001',
    });
  });

  it('goes beyond stock only once the cashier has confirmed, which an online order never does', async () => {
    const { addProduct, sell, orderOnline, stockOf } = await openShop();
    const fern = await addProduct({ stock: 1 });
    const refusal = { status: 409, code: 'insufficient_stock', message: '“Fern” has only 1 in stock.' };
    const twoLines = [1, 1].map((qty) => ({ productId: fern.id, qty }));

    await expect(sell(fern, 2)).rejects.toMatchObject(refusal);
    await expect(sell(fern, 2, { items: twoLines })).rejects.toMatchObject(refusal);
    await expect(orderOnline(fern, 2, { allowOversell: true })).rejects.toMatchObject(refusal);
    expect(await sell(fern, 2, { allowOversell: true })).toMatchObject({ number: '1001' });
    expect(await stockOf(fern)).toBe(-1);
  });

  it('is priced by the server, and refused with the new prices when the total shown is out of date', async () => {
    const { manager, addProduct, sell, orderOnline } = await openShop();
    const fern = await addProduct();
    await manager.patch(`/products/${fern.id}`, { priceCents: 1400 });
    const items = [{ productId: fern.id, qty: 1, unitCents: 1 }];

    await expect(sell(fern, 1, { totalCents: 1250 })).rejects.toMatchObject({
      status: 409,
      message: 'At current prices the total is $14.00, not $12.50',
      details: { products: [{ id: fern.id, priceCents: 1400 }] },
    });
    expect(await sell(fern, 1, { items })).toMatchObject({ totalCents: 1400 });
    expect(await orderOnline(fern, 1, { items, shippingCents: 600 })).toMatchObject({ totalCents: 601 });
  });

  it('takes a discount from 0 up to its subtotal', async () => {
    const { addProduct, sell } = await openShop();
    const fern = await addProduct();

    for (const discountCents of [-1, 1251]) {
      await expect(sell(fern, 1, { discountCents })).rejects.toMatchObject({
        status: 400,
        field: 'discountCents',
      });
    }
    expect(await sell(fern, 1, { discountCents: 1250 })).toMatchObject({ totalCents: 0 });
  });

  it.each([
    [{ items: [] }, 'items'],
    [{ items: [null] }, 'items[0]'],
    [{ items: [{ productId: 'x', qty: 0 }] }, 'items[0].qty'],
    [{ items: [{ productId: 'x', qty: 1.5 }] }, 'items[0].qty'],
    [{ paymentMethod: undefined }, 'paymentMethod'],
    [{ customerEmail: 'ines' }, 'customerEmail'],
    [{ source: 'phone' }, 'source'],
  ])('refuses bad input (%#)', async (bad, field) => {
    const { addProduct, sell } = await openShop();
    await expect(sell(await addProduct(), 1, bad)).rejects.toMatchObject({ status: 400, field });
  });

  it('refuses a total too large to count exactly', async () => {
    const { addProduct, sell } = await openShop();
    const gem = await addProduct({ priceCents: 999_999_999_999 });

    await expect(sell(gem, 2)).rejects.toMatchObject({ status: 400, message: 'The total is too large' });
    expect(await sell(gem, 1)).toMatchObject({ totalCents: 999_999_999_999 });
  });

  it("cannot name another workspace's product or customer", async () => {
    const [ours, theirs] = [await openShop(), await openShop()];
    const [fern, foreign] = [await ours.addProduct(), await theirs.addProduct()];
    const customer = await theirs.run((tx) => createCustomer(tx, { name: 'Ines' }));

    await expect(ours.sell(foreign, 1)).rejects.toMatchObject({
      status: 404,
      details: { missingIds: [foreign.id] },
    });
    await expect(ours.sell(fern, 1, { customerId: customer.id })).rejects.toMatchObject({ status: 404 });
    expect(await theirs.sell(foreign, 1, { customerId: customer.id })).toMatchObject({
      customerName: 'Ines',
    });
  });
});

describe('an order', () => {
  async function openOrder(more) {
    const shop = await openShop();
    const fern = await shop.addProduct();
    const order = await shop.orderOnline(fern, 4, more);
    return { ...shop, fern, order, change: (patch) => shop.manager.patch(`/orders/${order.id}`, patch) };
  }

  it('moves forward one step at a time, and keeps a timeline', async () => {
    const { agent, change } = await openOrder();
    const colleague = await agent.listen();

    await expect(change({ fulfillment: 'shipped' })).rejects.toMatchObject({ status: 409 });
    const packed = await change({ fulfillment: 'packed' });
    expect(await colleague.next('order.updated')).toEqual(packed);
    await expect(change({ fulfillment: 'unfulfilled' })).rejects.toMatchObject({ status: 409 });
    await change({ fulfillment: 'shipped', trackingNo: ' AB1 ' });
    expect(await change({ fulfillment: 'delivered' })).toMatchObject({ trackingNo: 'AB1' });
    const { timeline } = await change({ trackingNo: 'AB2' });

    expect(timeline.map(({ step }) => step)).toEqual([
      'placed',
      'packed',
      'shipped',
      'delivered',
      'tracking',
    ]);
  });

  it('acceptance check 9: cannot be cancelled once shipped, and restores its stock when cancelled while packed', async () => {
    const { manager, fern, change, orderOnline, stockOf, movesOf } = await openOrder();
    await change({ fulfillment: 'packed' });
    await change({ fulfillment: 'shipped' });
    await expect(change({ fulfillment: 'cancelled' })).rejects.toMatchObject({
      status: 409,
      message: 'Order #1001 is shipped, so it cannot be cancelled',
    });

    const { id } = await orderOnline(fern, 5, { paymentState: 'paid' });
    await manager.patch(`/orders/${id}`, { fulfillment: 'packed' });
    expect(await stockOf(fern)).toBe(1);
    expect(await manager.patch(`/orders/${id}`, { fulfillment: 'cancelled' })).toMatchObject({
      paymentState: 'paid',
    });
    expect(await stockOf(fern)).toBe(6);
    expect((await movesOf(fern))[0]).toMatchObject({ delta: 5, reason: 'cancel' });
  });

  it('is marked paid and then refunded, which moves no stock', async () => {
    const { fern, change, stockOf } = await openOrder();

    await expect(change({ paymentState: 'refunded' })).rejects.toMatchObject({ status: 409 });
    await change({ paymentState: 'paid' });
    expect(await change({ paymentState: 'refunded' })).toMatchObject({
      paymentState: 'refunded',
      fulfillment: 'unfulfilled',
    });
    expect(await stockOf(fern)).toBe(6);
  });

  it('keeps its lines, and can be cancelled, after its product is deleted', async () => {
    const { manager, fern, order, change } = await openOrder();
    await manager.delete(`/products/${fern.id}`);

    expect(await change({ fulfillment: 'cancelled' })).toMatchObject({
      fulfillment: 'cancelled',
      items: order.items,
    });
  });

  it('is read but not changed or imported by an agent, and is hidden from another workspace', async () => {
    const { agent, fern, order } = await openOrder();
    const stranger = await openShop();
    const path = `/orders/${order.id}`;

    expect(await agent.get(path)).toEqual(order);
    await expect(agent.patch(path, { fulfillment: 'packed' })).rejects.toMatchObject({ status: 403 });
    await expect(
      agent.post('/orders', { source: 'online', items: [{ productId: fern.id, qty: 1 }] }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(stranger.manager.get(path)).rejects.toMatchObject({ status: 404 });
    await expect(stranger.manager.patch(path, { fulfillment: 'packed' })).rejects.toMatchObject({
      status: 404,
    });
    expect(await findOrderByNumber(stranger.scope, order.number)).toBeUndefined();
  });
});

describe('the order list', () => {
  it('is searched, filtered and paged, newest first', async () => {
    const { agent, addProduct, sell, orderOnline, run, scope } = await openShop();
    const fern = await addProduct();
    const tom = await run((tx) => createCustomer(tx, { name: 'Tom' }));
    await orderOnline(fern, 1, { customerName: 'Inês Duarte', customerEmail: 'Ines@Example.com' });
    await sell(fern, 1, { customerId: tom.id });
    await sell(fern, 1);

    expect(await numbers(agent, { q: '#1002' })).toEqual(['1002']);
    expect(await numbers(agent, { q: 'duarte INES' })).toEqual(['1001']);
    expect(await numbers(agent, { fulfillment: 'delivered' })).toEqual(['1003', '1002']);
    expect(await numbers(agent, { customerId: tom.id })).toEqual(['1002']);
    expect(await numbers(agent, { customerId: tom.id, customerEmail: 'ines@example.com' })).toEqual([
      '1002',
      '1001',
    ]);
    expect(await listOrdersByEmail(scope, 'INES@example.com', 5)).toMatchObject([{ number: '1001' }]);
    expect(await findOrderByNumber(scope, '1003')).toMatchObject({ source: 'pos' });

    const { nextCursor: cursor } = await agent.get('/orders', { limit: 2 });
    expect(await numbers(agent, { cursor })).toEqual(['1001']);
  });

  it('ties an order to a customer by e-mail only when the address is verified', async () => {
    const { addProduct, orderOnline, run } = await openShop();
    const fern = await addProduct();
    const email = 'ines@example.com';

    await run((tx) => createCustomer(tx, { email }));
    expect(await orderOnline(fern, 1, { customerEmail: email })).toMatchObject({ customerId: null });
    const { id } = await run((tx) => createCustomer(tx, { email, isEmailVerified: true }));
    expect(await orderOnline(fern, 1, { customerEmail: email })).toMatchObject({ customerId: id });
  });
});

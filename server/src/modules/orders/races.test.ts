import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { shopOf } from '../../testing/shop';

const server = useServer();
const openShop = async () => shopOf(await server.team());

const statusOf = (request) =>
  request.then(
    () => 200,
    ({ status }) => status,
  );
const times = (count, start) => Array.from({ length: count }, (_, index) => start(index));

describe('stock', () => {
  it('goes to ten of fifty online orders that race for ten units', async () => {
    const { agent, addProduct, orderOnline, stockOf } = await openShop();
    const fern = await addProduct({ stock: 10 });

    const statuses = await Promise.all(times(50, () => statusOf(orderOnline(fern, 1))));

    expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(40).fill(409)]);
    expect(await stockOf(fern)).toBe(0);
    const { items } = await agent.get('/orders');
    expect(items.map(({ number }) => number).sort()).toEqual(times(10, (index) => String(1001 + index)));
  });

  it('is taken once by a sale that is retried, during its first try or after it', async () => {
    const { agent, addProduct, stockOf } = await openShop();
    const fern = await addProduct({ stock: 3 });
    const sale = { source: 'pos', items: [{ productId: fern.id, qty: 2 }], paymentMethod: 'cash' };
    const send = () => agent.post('/orders', sale, { 'idempotency-key': 'sale-1' });

    const [first, twin] = await Promise.all([send(), send()]);

    expect([twin, await send()]).toEqual([first, first]);
    expect((await agent.get('/orders')).items).toEqual([first]);
    expect(await stockOf(fern)).toBe(1);
  });

  it('is restored once by two cancels at once', async () => {
    const { manager, owner, addProduct, orderOnline, stockOf } = await openShop();
    const fern = await addProduct({ stock: 10 });
    const { id } = await orderOnline(fern, 4);

    const cancels = [manager, owner].map((member) =>
      statusOf(member.patch(`/orders/${id}`, { fulfillment: 'cancelled' })),
    );

    expect((await Promise.all(cancels)).sort()).toEqual([200, 409]);
    expect(await stockOf(fern)).toBe(10);
  });

  it('is taken without a deadlock by orders that name the same products in opposite order', async () => {
    const { addProduct, orderOnline, stockOf } = await openShop();
    const [fern, pot] = [await addProduct({ stock: 20 }), await addProduct({ stock: 20 })];
    const items = [fern, pot].map(({ id }) => ({ productId: id, qty: 1 }));

    await Promise.all(
      times(20, (index) => orderOnline(fern, 1, { items: index % 2 ? items : items.toReversed() })),
    );

    expect([await stockOf(fern), await stockOf(pot)]).toEqual([0, 0]);
  });

  it('equals the sum of its moves after any sales, adjustments and cancels', async () => {
    const { manager, addProduct, sell, orderOnline, stockOf, movesOf } = await openShop();
    const action = fc.record({
      kind: fc.constantFrom('sell', 'oversell', 'online', 'restock', 'damage', 'cancel'),
      units: fc.integer({ min: 1, max: 6 }),
    });
    const batches = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
      minLength: 2,
      maxLength: 5,
    });

    await fc.assert(
      fc.asyncProperty(fc.nat(12), batches, async (stock, rounds) => {
        const fern = await addProduct({ stock });
        const placed = [];
        const adjust = (delta, reason) =>
          manager.post('/stock-moves', { productId: fern.id, delta, reason }).then(() => delta);
        /** Each gives the change that the server agreed to. */
        const perform = {
          sell: (units) => sell(fern, units).then(() => -units),
          oversell: (units) => sell(fern, units, { allowOversell: true }).then(() => -units),
          online: (units) => orderOnline(fern, units).then((order) => placed.push(order) && -units),
          restock: (units) => adjust(units, 'restock'),
          damage: (units) => adjust(-units, 'damage'),
          async cancel(pick) {
            const order = placed[pick % placed.length];
            if (order) await manager.patch(`/orders/${order.id}`, { fulfillment: 'cancelled' });
            return order?.items[0].qty ?? 0;
          },
        };
        const unlessRefused = (error) => (error.status === 409 ? 0 : Promise.reject(error));

        let expected = stock;
        for (const round of rounds) {
          const changes = await Promise.all(
            round.map(({ kind, units }) => perform[kind](units).catch(unlessRefused)),
          );
          expected = changes.reduce((sum, change) => sum + change, expected);
        }

        expect(await stockOf(fern)).toBe(expected);
        expect((await movesOf(fern)).reduce((sum, { delta }) => sum + delta, 0)).toBe(expected);
        if (rounds.flat().every(({ kind }) => kind !== 'oversell'))
          expect(expected).toBeGreaterThanOrEqual(0);
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

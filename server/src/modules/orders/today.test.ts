import { afterEach, describe, expect, it, vi } from 'vitest';
import { dayOf, orders } from '@support/domain';
import { runCommand } from '../../core';
import { useServer } from '../../testing';
import { shopOf } from '../../testing/shop';
import { createOrder, ordersToday } from '.';
import { dayBounds } from './dayBounds';

const server = useServer();

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])('on a machine in %s', (machineZone) => {
  it.each([
    ['Asia/Tokyo', '2026-06-10', '+09:00', '+09:00'],
    ['America/New_York', '2026-03-08', '-05:00', '-04:00'],
    ['America/New_York', '2026-11-01', '-04:00', '-05:00'],
    ['Europe/Berlin', '2026-10-25', '+02:00', '+01:00'],
  ])('an order at 23:30 in %s counts for %s', async (timeZone, day, morningOffset, eveningOffset) => {
    vi.stubEnv('TZ', machineZone);
    const { agent, scope, addProduct } = shopOf(await server.team({ timeZone }));
    const input = {
      source: 'pos',
      paymentMethod: 'cash',
      items: [{ productId: (await addProduct()).id, qty: 1 }],
    };
    const sellAt = (time) =>
      runCommand(scope, (tx) => createOrder(tx, input, 'USD'), new Date(time).toISOString());
    const midnight = Date.parse(`${day}T00:00${morningOffset}`);
    const late = Date.parse(`${day}T23:30${eveningOffset}`);

    const sales = [
      await sellAt(midnight - 1),
      await sellAt(midnight),
      await sellAt(late),
      await sellAt(late + 30 * 60_000),
    ];

    expect((await agent.get('/orders', { day })).items).toEqual([sales[2], sales[1]]);
    expect(sales.map((order) => orders.belongs(order, { day, timeZone }))).toEqual([
      false,
      true,
      true,
      false,
    ]);
    vi.spyOn(Date, 'now').mockReturnValueOnce(late);
    expect(await ordersToday(scope, timeZone)).toEqual({ count: 2, revenueCents: 2500 });
  });

  it.each(['America/Santiago', 'America/Havana', 'Asia/Beirut', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
    'the server and the app agree on where every day of a year begins in %s',
    (timeZone) => {
      vi.stubEnv('TZ', machineZone);
      const days = Array.from({ length: 365 }, (_, index) =>
        new Date(Date.UTC(2026, 0, index + 1)).toISOString().slice(0, 10),
      );

      const disputed = days.filter((day) => {
        const { start, end } = dayBounds(day, timeZone);
        const edges = [Date.parse(start) - 1, start, Date.parse(end) - 1, end];
        return edges.map((moment) => dayOf(moment, timeZone) === day).join() !== 'false,true,true,false';
      });
      expect(disputed).toEqual([]);
    },
  );
});

it("today's revenue is that of paid, uncancelled orders, net of discount", async () => {
  const { manager, scope, addProduct, sell, orderOnline } = shopOf(await server.team());
  expect(await ordersToday(scope, 'UTC')).toEqual({ count: 0, revenueCents: 0 });
  const fern = await addProduct({ priceCents: 1000 });
  const { createdAt } = await sell(fern, 2, { discountCents: 150 });
  await orderOnline(fern, 1);
  await manager.patch(`/orders/${(await sell(fern, 1)).id}`, { paymentState: 'refunded' });
  await manager.patch(`/orders/${(await orderOnline(fern, 1, { paymentState: 'paid' })).id}`, {
    fulfillment: 'cancelled',
  });
  // Every order is dated alike, so that the test may run across midnight.
  await server.db
    .updateTable('orders')
    .set({ createdAt })
    .where('workspaceId', '=', scope.workspaceId)
    .execute();

  vi.spyOn(Date, 'now').mockReturnValueOnce(Date.parse(createdAt));
  expect(await ordersToday(scope, 'UTC')).toEqual({ count: 4, revenueCents: 1850 });
});

it.each(['2026-02-30', 'today', '0001-01-01'])('the day %s is refused', async (day) => {
  await expect((await server.team()).agent.get('/orders', { day })).rejects.toMatchObject({
    status: 400,
    field: 'day',
  });
});

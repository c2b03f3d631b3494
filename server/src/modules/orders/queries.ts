import { sql, type SqlBool } from 'kysely';
import { dayOf, orders, type Order, type OrderFilter, type Page, type PageRequest } from '@support/domain';
import { found, type Scope } from '../../core';
import { fetchPage, matchesSearch } from '../../db';
import { dayBounds } from './dayBounds';

export const COLUMNS = [
  'id',
  'version',
  'number',
  'source',
  'customerId',
  'customerName',
  'customerEmail',
  'shippingAddress',
  'items',
  'currency',
  'discountCents',
  'shippingCents',
  'totalCents',
  'paymentMethod',
  'paymentState',
  'fulfillment',
  'trackingNo',
  'timeline',
  'createdAt',
] as const;

/** Behind both the lists and Overview's count, so that the two agree. */
function matching({ db, workspaceId }: Scope, filter: OrderFilter) {
  const { q, fulfillment, day, timeZone = 'UTC', customerId, customerEmail } = filter;
  const inWorkspace = db.selectFrom('orders').where('workspaceId', '=', workspaceId);
  let matches = inWorkspace;
  if (q) matches = matches.where(matchesSearch('searchText', q));
  if (fulfillment) matches = matches.where('fulfillment', '=', fulfillment);
  if (day) {
    const { start, end } = dayBounds(day, timeZone);
    matches = matches.where('createdAt', '>=', start).where('createdAt', '<', end);
  }
  if (customerId || customerEmail) {
    // A union inside a select, because for an `or` or a bare union SQLite reads every order.
    const places = inWorkspace.select(['createdAt', 'id']);
    const bought = places
      .where('customerId', '=', customerId ?? null)
      .unionAll(places.where('customerEmail', '=', customerEmail ?? null));
    matches = matches.where(sql<SqlBool>`("createdAt", id) in (select * from ${bought} as bought)`);
  }
  return matches;
}

export const selectOrders = (scope: Scope, filter: OrderFilter = {}) =>
  matching(scope, filter).select(COLUMNS);

export function listOrders(scope: Scope, request: OrderFilter & PageRequest): Promise<Page<Order>> {
  const [createdAt, id = ''] = request.cursor?.split(' ') ?? [];
  const matches = selectOrders(scope, request);
  const rest = createdAt ? matches.where(sql<SqlBool>`("createdAt", id) < (${createdAt}, ${id})`) : matches;
  return fetchPage(rest.orderBy('createdAt', 'desc').orderBy('id', 'desc'), request, orders.sortKey);
}

export async function getOrder(scope: Scope, id: string): Promise<Order> {
  return found(await selectOrders(scope).where('id', '=', id).executeTakeFirst(), 'Order');
}

/** `number` is the digits, with no "#". */
export function findOrderByNumber(scope: Scope, number: string): Promise<Order | undefined> {
  return selectOrders(scope).where('number', '=', number).executeTakeFirst();
}

/** Newest first. */
export async function listOrdersByEmail(scope: Scope, email: string, limit: number): Promise<Order[]> {
  return email ? (await listOrders(scope, { customerEmail: email.toLowerCase(), limit })).items : [];
}

/** Every order of the workspace's day, and the takings of those that are paid and not cancelled. */
export function ordersToday(
  scope: Scope,
  timeZone: string,
): Promise<{ count: number; revenueCents: number }> {
  return matching(scope, { day: dayOf(Date.now(), timeZone), timeZone })
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn
        .coalesce(
          fn
            .sum<number | null>('totalCents')
            .filterWhere('paymentState', '=', 'paid')
            .filterWhere('fulfillment', '!=', 'cancelled'),
          lit(0),
        )
        .as('revenueCents'),
    ])
    .executeTakeFirstOrThrow();
}

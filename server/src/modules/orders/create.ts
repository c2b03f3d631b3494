import {
  formatMoney,
  orderCreated,
  orderSearchFields,
  searchTextOf,
  type Order,
  type OrderInput,
  type TimelineEntry,
} from '@support/domain';
import { invalid, type Tx } from '../../core';
import { newId } from '../../db';
import { recordActivity } from '../activity';
import { findVerifiedCustomer, getCustomer } from '../customers';
import { lockProducts, moveStock } from '../products';
import { COLUMNS } from './queries';
import { quote, unitsOf } from './quote';

const FIRST_NUMBER = 1001;

/** The counter's row stays locked until the commit, so numbers have no gap or repeat. */
async function takeNumber({ db, workspaceId }: Tx): Promise<string> {
  const { last } = await db
    .insertInto('orderNumbers')
    .values({ id: workspaceId, last: FIRST_NUMBER })
    .onConflict((clash) =>
      clash.column('id').doUpdateSet((eb) => ({ last: eb('orderNumbers.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return String(last);
}

async function buyerOf(tx: Tx, { customerId, customerName, customerEmail }: OrderInput) {
  const named = customerId ? await getCustomer(tx, customerId) : undefined;
  const known = named ?? (customerEmail ? await findVerifiedCustomer(tx, customerEmail) : undefined);
  return {
    customerId: known?.id ?? null,
    customerName: customerName ?? named?.name ?? null,
    customerEmail: customerEmail ?? named?.email ?? null,
  };
}

/** A POS sale is paid for and handed over at once. */
function startOf(tx: Tx, { source, paymentMethod, paymentState = 'unpaid' }: OrderInput) {
  if (source === 'pos' && !paymentMethod) throw invalid('Payment method is required', 'paymentMethod');
  const states =
    source === 'pos'
      ? ({ paymentState: 'paid', fulfillment: 'delivered' } as const)
      : ({ paymentState, fulfillment: 'unfulfilled' } as const);
  const timeline = (['placed', states.paymentState, states.fulfillment] as const)
    .filter((step) => step !== 'unpaid' && step !== 'unfulfilled')
    .map((step): TimelineEntry => ({ step, at: tx.now, byName: tx.actor.name }));
  return { source, paymentMethod, ...states, timeline: JSON.stringify(timeline) };
}

/** `currency` is the workspace's. */
export async function createOrder(tx: Tx, input: OrderInput, currency: string): Promise<Order> {
  const start = startOf(tx, input);
  const buyer = await buyerOf(tx, input);
  const products = await lockProducts(
    tx,
    input.items.map(({ productId }) => productId),
  );
  const { items, ...amounts } = quote(input, products, currency);
  const number = await takeNumber(tx);

  const order = await tx.db
    .insertInto('orders')
    .values({
      id: newId(),
      workspaceId: tx.workspaceId,
      number,
      ...start,
      ...buyer,
      ...amounts,
      shippingAddress: input.shippingAddress,
      items: JSON.stringify(items),
      createdAt: tx.now,
      searchText: searchTextOf(orderSearchFields({ number, ...buyer })),
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  const taken = products.map((product) => ({ productId: product.id, delta: -unitsOf(product, items) }));
  await moveStock(tx, taken, { reason: 'sale', orderNumber: number });

  const total = formatMoney(order.totalCents, currency, 'en');
  const summary =
    order.source === 'pos'
      ? `${tx.actor.name} rang up order #${number} for ${total}`
      : `Online order #${number} came in for ${total}`;
  await recordActivity(tx, 'order.created', order.id, summary);
  tx.emit(orderCreated, order);
  return order;
}

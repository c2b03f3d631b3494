import {
  canBecome,
  canBeTracked,
  orderUpdated,
  type Order,
  type OrderPatch,
  type OrderState,
  type TimelineEntry,
} from '@support/domain';
import { conflict, found, type Tx } from '../../core';
import { nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { lockProducts, moveStock } from '../products';
import { COLUMNS, selectOrders } from './queries';
import { unitsOf } from './quote';

type Step = TimelineEntry['step'];

function refuseStep(
  { number, fulfillment, paymentState }: Order,
  state: OrderState,
  field: keyof OrderPatch,
) {
  const now = field === 'fulfillment' ? fulfillment : `${fulfillment} and ${paymentState}`;
  const message =
    state === fulfillment || state === paymentState
      ? `Order #${number} is already ${state}`
      : `Order #${number} is ${now}, so it cannot be ${state === 'cancelled' ? '' : 'marked '}${state}`;
  return conflict('invalid_transition', message, { field });
}

/** What `patch` adds to the timeline. It refuses a step that the order cannot take from where it is. */
function stepsOf(order: Order, patch: OrderPatch): Step[] {
  const steps: Step[] = [];
  for (const field of ['fulfillment', 'paymentState'] as const) {
    const state = patch[field];
    if (state && !canBecome(order, state)) throw refuseStep(order, state, field);
    if (state) steps.push(state);
  }
  if (patch.trackingNo !== undefined && patch.trackingNo !== order.trackingNo) {
    if (!canBeTracked(order)) {
      throw conflict('not_shippable', `Order #${order.number} is not being shipped`, { field: 'trackingNo' });
    }
    if (patch.fulfillment !== 'shipped') steps.push('tracking');
  }
  return steps;
}

/** A product that has been deleted since has no stock to restore. */
async function restoreStock(tx: Tx, { items, number }: Order): Promise<void> {
  const products = await lockProducts(
    tx,
    items.map(({ productId }) => productId),
  );
  const returned = products.map((product) => ({ productId: product.id, delta: unitsOf(product, items) }));
  await moveStock(tx, returned, { reason: 'cancel', orderNumber: number });
}

function describe(step: Step, number: string): string {
  if (step === 'tracking') return `changed the tracking number of order #${number}`;
  return step === 'cancelled' ? `cancelled order #${number}` : `marked order #${number} ${step}`;
}

export async function updateOrder(tx: Tx, id: string, patch: OrderPatch): Promise<Order> {
  const current = found(
    await selectOrders(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    'Order',
  );
  const steps = stepsOf(current, patch);
  if (steps.length === 0) return current;

  const entries = steps.map((step): TimelineEntry => ({ step, at: tx.now, byName: tx.actor.name }));
  const order = await tx.db
    .updateTable('orders')
    .set({ ...patch, timeline: JSON.stringify([...current.timeline, ...entries]), version: nextVersion })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  if (steps.includes('cancelled')) await restoreStock(tx, order);

  for (const step of steps) {
    await recordActivity(tx, `order.${step}`, id, `${tx.actor.name} ${describe(step, order.number)}`);
  }
  tx.emit(orderUpdated, order);
  return order;
}

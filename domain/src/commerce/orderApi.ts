import type { InferType } from 'yup';
import type { Collection, Page } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import {
  choice,
  emailAddress,
  flag,
  form,
  listOf,
  optionalText,
  recordId,
  searchFields,
  wholeNumber,
} from '../inputs';
import { containsWords } from '../text';
import { calendarDay, dayOf } from './day';
import { minorUnits } from './money';
import { FULFILLMENTS, orderSearchFields, PAYMENT_METHODS, PAYMENT_STATES, type Order } from './order';
import type { Product } from './product';

export const MAX_QTY = 9999;
const MAX_ORDER_LINES = 250;
const ITEMS_REQUIRED = 'An order needs at least one item';

const itemInput = form({
  productId: recordId('Product').required('Product is required'),
  qty: wholeNumber('Quantity', 1, MAX_QTY).defined('Quantity is required'),
  /** What the online shop charged. A POS sale is priced by the server. */
  unitCents: minorUnits('Unit price'),
}).nonNullable('An item must be a JSON object');

export const orderInput = form({
  source: choice('Source', ['online', 'pos']).defined('Source is required'),
  items: listOf('Items', itemInput, MAX_ORDER_LINES).required(ITEMS_REQUIRED).min(1, ITEMS_REQUIRED),
  discountCents: minorUnits('Discount'),
  shippingCents: minorUnits('Shipping'),
  /** The total that the buyer was shown. The order is refused if the server's differs. */
  totalCents: minorUnits('Total'),
  paymentMethod: choice('Payment method', PAYMENT_METHODS),
  /** Of an online order; `unpaid` by default. */
  paymentState: choice('Payment state', ['unpaid', 'paid']),
  /** The cashier has confirmed the warning. It means nothing for an online order. */
  allowOversell: flag('allowOversell'),
  customerId: recordId('Customer').nullable(),
  customerName: optionalText('Customer name', 120),
  customerEmail: emailAddress(),
  shippingAddress: optionalText('Shipping address', 500),
});
export type OrderInput = InferType<typeof orderInput>;

export const OUT_OF_STOCK = 'insufficient_stock';
export const TOTAL_CHANGED = 'total_changed';

/** The `details` of a refused order: its products as they are now, and those that no longer exist. */
export interface OrderRefusalDetails {
  products: Product[];
  missingIds?: string[];
}

export const orderPatch = form({
  fulfillment: choice('Fulfillment', FULFILLMENTS),
  paymentState: choice('Payment state', PAYMENT_STATES),
  trackingNo: optionalText('Tracking number', 100),
});
export type OrderPatch = InferType<typeof orderPatch>;

const orderQuery = form({
  ...searchFields,
  fulfillment: choice('Fulfillment', FULFILLMENTS),
  /** A date in the workspace's time zone. */
  day: calendarDay('Day'),
  /** With both of these, the orders that match either. */
  customerId: recordId('Customer'),
  customerEmail: emailAddress(),
});
export type OrderQuery = InferType<typeof orderQuery>;

export const orderCreated = liveEvent<Order>('order.created', 'orders.read');
export const orderUpdated = liveEvent<Order>('order.updated', 'orders.read');

export const orderApi = {
  list: endpoint({
    method: 'GET',
    path: '/orders',
    access: 'orders.read',
    summary: 'List orders, or search them by number or customer',
    query: orderQuery,
  }).returns<Page<Order>>(),
  get: endpoint({
    method: 'GET',
    path: '/orders/:id',
    access: 'orders.read',
    summary: 'Read an order',
  }).returns<Order>(),
  create: endpoint({
    method: 'POST',
    path: '/orders',
    access: 'orders.create',
    summary: 'Record a POS sale or an online order, and take its stock',
    body: orderInput,
  }).returns<Order>(),
  update: endpoint({
    method: 'PATCH',
    path: '/orders/:id',
    access: 'orders.manage',
    summary: 'Move an order one step on, cancel it, mark it paid or refunded, or set its tracking number',
    body: orderPatch,
  }).returns<Order>(),
};

/** `timeZone` is the workspace's, and comes with `day`. */
export type OrderFilter = Omit<OrderQuery, 'cursor' | 'limit'> & { timeZone?: string };

function isBuyer(order: Order, { customerId, customerEmail }: OrderFilter): boolean {
  if (!customerId && !customerEmail) return true;
  return order.customerId === customerId || (Boolean(customerEmail) && order.customerEmail === customerEmail);
}

export const orders: Collection<Order, OrderFilter> = {
  name: 'orders',
  list: orderApi.list,
  get: orderApi.get,
  changedBy: [orderCreated, orderUpdated],
  belongs: (order, filter) =>
    (!filter.fulfillment || order.fulfillment === filter.fulfillment) &&
    (!filter.day || dayOf(order.createdAt, filter.timeZone ?? 'UTC') === filter.day) &&
    isBuyer(order, filter) &&
    containsWords(orderSearchFields(order), filter.q),
  sortKey: ({ createdAt, id }) => `${createdAt} ${id}`,
};

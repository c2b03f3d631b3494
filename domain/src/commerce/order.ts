import type { Versioned } from '../contract/collection';

export const FULFILLMENTS = ['unfulfilled', 'packed', 'shipped', 'delivered', 'cancelled'] as const;
export type Fulfillment = (typeof FULFILLMENTS)[number];

export const PAYMENT_STATES = ['unpaid', 'paid', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type OrderState = Fulfillment | PaymentState;

export const ORDER_STATE_NAMES: Record<OrderState, string> = {
  unfulfilled: 'Unfulfilled',
  packed: 'Packed',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  unpaid: 'Unpaid',
  paid: 'Paid',
  refunded: 'Refunded',
};

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'External card terminal',
  other: 'Other',
};

export interface OrderItem {
  productId: string;
  name: string;
  qty: number;
  unitCents: number;
}

export interface TimelineEntry {
  step: OrderState | 'placed' | 'tracking';
  at: string;
  byName: string;
}

/** It keeps its own copy of the names and prices of its day. */
export interface Order extends Versioned {
  /** Digits only, counting up within the workspace from 1001. */
  number: string;
  source: 'online' | 'pos';
  customerId: string | null;
  customerName: string | null;
  customerEmail: string | null;
  shippingAddress: string | null;
  items: OrderItem[];
  currency: string;
  discountCents: number;
  shippingCents: number;
  /** The items, less the discount, plus shipping. */
  totalCents: number;
  paymentMethod: PaymentMethod | null;
  paymentState: PaymentState;
  fulfillment: Fulfillment;
  trackingNo: string | null;
  timeline: TimelineEntry[];
  createdAt: string;
}

/** Where each state may go. Shipped goods are not on the shelf, so a cancel could not restore them. */
const NEXT_STATES: Record<OrderState, readonly OrderState[]> = {
  unfulfilled: ['packed', 'cancelled'],
  packed: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  cancelled: [],
  unpaid: ['paid'],
  paid: ['refunded'],
  refunded: [],
};

export function canBecome(order: Pick<Order, 'fulfillment' | 'paymentState'>, state: OrderState): boolean {
  if (order.fulfillment === 'cancelled' && state === 'paid') return false;
  return NEXT_STATES[order.fulfillment].includes(state) || NEXT_STATES[order.paymentState].includes(state);
}

export const canBeTracked = (order: Order): boolean =>
  order.source === 'online' && order.fulfillment !== 'cancelled';

export function subtotalOf(items: readonly Pick<OrderItem, 'qty' | 'unitCents'>[]): number {
  return items.reduce((sum, { qty, unitCents }) => sum + qty * unitCents, 0);
}

export function discountProblem(discountCents: number, subtotalCents: number): string | undefined {
  return discountCents > subtotalCents ? 'The discount cannot be more than the subtotal' : undefined;
}

export function buyerLabel({ customerName, customerEmail, source }: Order): string {
  return customerName ?? customerEmail ?? (source === 'pos' ? 'Walk-in customer' : 'Online customer');
}

export function orderSearchFields(order: Pick<Order, 'number' | 'customerName' | 'customerEmail'>) {
  return [`#${order.number}`, order.customerName, order.customerEmail];
}

import { ValidationError, type Schema } from 'yup';
import { typedMoney } from './money';
import { discountProblem, subtotalOf, type OrderItem, type PaymentMethod } from './order';
import { MAX_QTY, orderInput, type OrderInput, type OrderRefusalDetails } from './orderApi';
import type { Product } from './product';

export interface CartLine extends OrderItem {
  /** As last heard from the server. */
  stock: number;
}

/** A sale being rung up. Its text fields are as typed. */
export interface Cart {
  lines: CartLine[];
  discount: string;
  customerName: string;
  customerEmail: string;
  paymentMethod: PaymentMethod;
}

export const EMPTY_CART: Cart = {
  lines: [],
  discount: '',
  customerName: '',
  customerEmail: '',
  paymentMethod: 'cash',
};

function lineOf({ id, name, priceCents, stock }: Product, qty: number): CartLine {
  return { productId: id, name, qty, unitCents: priceCents, stock };
}

export function withOneMore(lines: CartLine[], product: Product): CartLine[] {
  if (!lines.some(({ productId }) => productId === product.id)) return [...lines, lineOf(product, 1)];
  return lines.map((line) =>
    line.productId === product.id ? lineOf(product, Math.min(line.qty + 1, MAX_QTY)) : line,
  );
}

/** A quantity of 0 takes the line out. */
export function withQuantity(lines: CartLine[], productId: string, qty: number): CartLine[] {
  return lines
    .map((line) => (line.productId === productId ? { ...line, qty } : line))
    .filter((line) => line.qty > 0);
}

/** The lines with the server's current names, prices and stock, and without deleted products. */
export function withCurrentProducts(
  lines: CartLine[],
  { products, missingIds = [] }: OrderRefusalDetails,
): CartLine[] {
  return lines
    .filter(({ productId }) => !missingIds.includes(productId))
    .map((line) => {
      const product = products.find(({ id }) => id === line.productId);
      return product ? lineOf(product, line.qty) : line;
    });
}

export interface Checkout {
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
  problems: Partial<Record<'discount' | 'customerName' | 'customerEmail', string>>;
  /** What to send, once there are lines and no problems. */
  sale?: OrderInput;
}

/** Works out a cart afresh, so that a discount is checked against the lines that are left. */
export function checkOut(cart: Cart, currency: string): Checkout {
  const problems: Checkout['problems'] = {};
  function read<Value>(field: keyof typeof problems, rule: Schema<Value>): Value | undefined {
    try {
      return rule.validateSync(cart[field]);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      problems[field] = error.message;
      return undefined;
    }
  }

  const subtotalCents = subtotalOf(cart.lines);
  const discountRule = typedMoney(currency).test('subtotal', (cents = 0, { createError }) => {
    const message = discountProblem(cents, subtotalCents);
    return !message || createError({ message });
  });
  const discountCents = read('discount', discountRule) ?? 0;
  const totalCents = subtotalCents - discountCents;
  const sale: OrderInput = {
    source: 'pos',
    items: cart.lines.map(({ productId, qty }) => ({ productId, qty })),
    discountCents,
    totalCents,
    paymentMethod: cart.paymentMethod,
    customerName: read('customerName', orderInput.fields.customerName as Schema<string | null>),
    customerEmail: read('customerEmail', orderInput.fields.customerEmail as Schema<string | null>),
  };
  const isReady = cart.lines.length > 0 && Object.keys(problems).length === 0;
  return { subtotalCents, discountCents, totalCents, problems, sale: isReady ? sale : undefined };
}

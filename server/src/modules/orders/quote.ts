import {
  discountProblem,
  formatMoney,
  isShortOf,
  MAX_CENTS,
  OUT_OF_STOCK,
  subtotalOf,
  TOTAL_CHANGED,
  type Order,
  type OrderInput,
  type OrderItem,
  type OrderRefusalDetails,
  type Product,
} from '@support/domain';
import { conflict, invalid, Refusal } from '../../core';

export type Quote = Pick<Order, 'items' | 'currency' | 'discountCents' | 'shippingCents' | 'totalCents'>;

/** One product may be on several lines. */
export function unitsOf({ id }: Product, items: OrderItem[]): number {
  return items.reduce((units, { productId, qty }) => (productId === id ? units + qty : units), 0);
}

function priceItems({ source, items }: OrderInput, products: Product[]): OrderItem[] {
  const byId = new Map(products.map((product) => [product.id, product]));
  return items.map(({ productId, qty, unitCents: charged }, line) => {
    const product = byId.get(productId);
    if (!product) {
      const missingIds = items.map((item) => item.productId).filter((id) => !byId.has(id));
      const details: OrderRefusalDetails = { products, missingIds };
      throw new Refusal(404, {
        code: 'not_found',
        message: 'Product not found',
        field: `items[${line}].productId`,
        details,
      });
    }
    const unitCents = source === 'online' && charged !== undefined ? charged : product.priceCents;
    return { productId, name: product.name, qty, unitCents };
  });
}

function shortages(items: OrderItem[], products: Product[]): string[] {
  return products
    .filter((product) => isShortOf(product.stock, -unitsOf(product, items)))
    .map(({ name, stock }) =>
      stock > 0 ? `“${name}” has only ${stock} in stock.` : `“${name}” is out of stock.`,
    );
}

/** Prices an order from its locked `products`, or refuses it. */
export function quote(input: OrderInput, products: Product[], currency: string): Quote {
  const { discountCents = 0, shippingCents = 0 } = input;
  const details: OrderRefusalDetails = { products };
  const items = priceItems(input, products);
  const subtotalCents = subtotalOf(items);
  if (subtotalCents + shippingCents > MAX_CENTS) throw invalid('The total is too large', 'items');

  const problem = discountProblem(discountCents, subtotalCents);
  if (problem) throw new Refusal(400, { code: 'invalid', message: problem, field: 'discountCents', details });

  const totalCents = subtotalCents - discountCents + shippingCents;
  if (input.totalCents !== undefined && input.totalCents !== totalCents) {
    const [actual, shown] = [totalCents, input.totalCents].map((cents) => formatMoney(cents, currency, 'en'));
    throw conflict(TOTAL_CHANGED, `At current prices the total is ${actual}, not ${shown}`, { details });
  }

  const short = input.source === 'pos' && input.allowOversell ? [] : shortages(items, products);
  if (short.length > 0) throw conflict(OUT_OF_STOCK, short.join(' '), { details });
  return { items, currency, discountCents, shippingCents, totalCents };
}

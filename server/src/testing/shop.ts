import type { Order, OrderInput, Page, Product, ProductInput, StockMove } from '@support/domain';
import { newId } from '../db';
import type { Team } from './team';

/** A team with short ways to stock and sell. */
export function shopOf(team: Team) {
  const { manager, agent } = team;
  const itemsOf = ({ id }: Product, qty: number) => [{ productId: id, qty }];
  return {
    ...team,
    addProduct: (fields: Partial<ProductInput> = {}) =>
      manager.post('/products', {
        name: 'Fern',
        sku: newId(),
        priceCents: 1250,
        stock: 10,
        ...fields,
      }) as Promise<Product>,
    sell: (product: Product, qty: number, more?: Partial<OrderInput>) =>
      agent.post('/orders', {
        source: 'pos',
        items: itemsOf(product, qty),
        paymentMethod: 'cash',
        ...more,
      }) as Promise<Order>,
    orderOnline: (product: Product, qty: number, more?: Partial<OrderInput>) =>
      manager.post('/orders', { source: 'online', items: itemsOf(product, qty), ...more }) as Promise<Order>,
    stockOf: async ({ id }: Product) => ((await agent.get(`/products/${id}`)) as Product).stock,
    /** Newest first. */
    movesOf: async ({ id }: Product) =>
      ((await agent.get('/stock-moves', { productId: id, limit: '200' })) as Page<StockMove>).items,
  };
}

import { isLowStock, type Product } from '@support/domain';
import { Badge } from '../ui';

/** Nothing, while there is enough. */
export function StockBadge({ product }: { product: Product }) {
  return (
    isLowStock(product) && <Badge tone="amber" label={product.stock > 0 ? 'Low stock' : 'Out of stock'} />
  );
}

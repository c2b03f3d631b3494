import type { ApiKey, Order, OrderItem, Product, StockMove, TimelineEntry } from '@support/domain';
import type { Json, RecordRow } from './columns';

/** Both are ids of stored files. */
export interface StoredImage {
  id: string;
  thumbnailId: string;
}

export interface CommerceTables {
  /** The keys are the forms in which codes are compared. */
  products: RecordRow<Omit<Product, 'images'>> & {
    images: Json<StoredImage[]>;
    skuKey: string;
    barcodeKey: string | null;
    searchText: string;
  };
  stockMoves: RecordRow<StockMove>;
  orders: RecordRow<Omit<Order, 'items' | 'timeline'>> & {
    items: Json<OrderItem[]>;
    timeline: Json<TimelineEntry[]>;
    searchText: string;
  };
  /** `id` is the workspace's. */
  orderNumbers: { id: string; last: number };
  apiKeys: RecordRow<ApiKey> & { tokenHash: string };
}

import { sql, type Kysely } from 'kysely';
import { partOf, required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, table, recordTable, index } = schemaTools(db);

  await recordTable('products')
    .addColumn('name', 'text', required)
    .addColumn('sku', 'text', required)
    .addColumn('skuKey', 'text', required)
    .addColumn('barcode', 'text')
    .addColumn('barcodeKey', 'text')
    .addColumn('priceCents', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('stock', 'bigint', required)
    .addColumn('lowStockAt', 'integer', required)
    .addColumn('searchText', 'text', required)
    .addColumn('images', types.json, required)
    .execute();
  await index('products', ['workspaceId', 'id']).execute();
  await index('products', ['workspaceId', 'skuKey']).unique().execute();
  await index('products', ['workspaceId', 'barcodeKey']).unique().execute();
  await index('products', ['workspaceId', 'id', 'stock', 'lowStockAt'])
    .where('stock', '<=', sql.ref('lowStockAt'))
    .execute();

  await recordTable('stockMoves')
    .addColumn('productId', types.id, partOf('products'))
    .addColumn('delta', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('stockAfter', 'bigint', required)
    .addColumn('orderNumber', 'text')
    .addColumn('byId', types.id, required)
    .addColumn('byName', 'text', required)
    .addColumn('at', types.time, required)
    .execute();
  await index('stockMoves', ['workspaceId', 'id']).execute();
  await index('stockMoves', ['productId', 'workspaceId', 'id']).execute();

  await recordTable('orders')
    .addColumn('number', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('customerId', types.id)
    .addColumn('customerName', 'text')
    .addColumn('customerEmail', 'text')
    .addColumn('shippingAddress', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('discountCents', 'bigint', required)
    .addColumn('shippingCents', 'bigint', required)
    .addColumn('totalCents', 'bigint', required)
    .addColumn('paymentMethod', 'text')
    .addColumn('paymentState', 'text', required)
    .addColumn('fulfillment', 'text', required)
    .addColumn('trackingNo', 'text')
    .addColumn('createdAt', types.time, required)
    .addColumn('items', types.json, required)
    .addColumn('timeline', types.json, required)
    .execute();
  await index('orders', ['workspaceId', 'number']).unique().execute();
  // Its last three columns let a day's revenue be summed from the index alone.
  await db.schema
    .createIndex('orders_by_time')
    .on('orders')
    .columns(['workspaceId', 'createdAt', 'id', 'paymentState', 'fulfillment', 'totalCents'])
    .execute();
  for (const column of ['fulfillment', 'customerId', 'customerEmail']) {
    await index('orders', ['workspaceId', column, 'createdAt', 'id']).execute();
  }

  await table('orderNumbers')
    .addColumn('last', 'integer', required)
    .addForeignKeyConstraint('orderNumbers_workspace', ['id'], 'workspaces', ['id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();

  await recordTable('apiKeys')
    .addColumn('name', 'text', required)
    .addColumn('ending', 'text', required)
    .addColumn('tokenHash', 'text', required)
    .addColumn('createdAt', types.time, required)
    .execute();
  await index('apiKeys', ['workspaceId', 'id']).execute();
  await index('apiKeys', ['tokenHash']).unique().execute();
}

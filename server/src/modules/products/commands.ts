import {
  barcodeKey,
  productRemoved,
  productSearchFields,
  productUpdated,
  searchTextOf,
  skuKey,
  type Product,
  type ProductInput,
  type ProductPatch,
  type Removal,
} from '@support/domain';
import { conflict, deleteFiles, invalid, type Tx } from '../../core';
import { isUniqueViolation, newId } from '../../db';
import { getWorkspace } from '../workspaces';
import { COLUMNS, lockProductRow, selectProducts, toProduct } from './queries';
import { recordMoves } from './stock';
import { logChange, saveProduct } from './store';

function toRow({ name, sku, barcode = null, priceCents, lowStockAt = 0 }: ProductInput) {
  return {
    name,
    sku,
    barcode,
    priceCents,
    lowStockAt,
    skuKey: skuKey(sku),
    barcodeKey: barcode && barcodeKey(barcode),
    searchText: searchTextOf(productSearchFields({ name, sku, barcode })),
  };
}

function checkCurrency(given: string | undefined, currency: string): void {
  if (given && given.toUpperCase() !== currency)
    throw invalid(`This workspace's prices are in ${currency}`, 'currency');
}

const CODES = [
  { field: 'barcode', label: 'barcode', key: 'barcodeKey' },
  { field: 'sku', label: 'SKU', key: 'skuKey' },
] as const;

/** Runs `write` unless another product has one of the codes. The unique indexes settle a race. */
async function withOwnCodes<Result>(
  tx: Tx,
  id: string,
  row: ReturnType<typeof toRow>,
  write: () => Promise<Result>,
): Promise<Result> {
  for (const { field, label, key } of CODES) {
    const holder = row[key] && (await selectProducts(tx).where(key, '=', row[key]).executeTakeFirst());
    if (holder && holder.id !== id)
      throw conflict('code_taken', `“${holder.name}” already has this ${label}`, { field });
  }
  return write().catch((error: unknown) => {
    throw isUniqueViolation(error)
      ? conflict('code_taken', 'Another product has just taken this barcode or SKU')
      : error;
  });
}

export async function createProduct(tx: Tx, input: ProductInput): Promise<Product> {
  const { currency } = await getWorkspace(tx);
  checkCurrency(input.currency, currency);
  const { stock = 0 } = input;
  const id = newId();
  const row = toRow(input);

  const inserted = await withOwnCodes(tx, id, row, () =>
    tx.db
      .insertInto('products')
      .values({ ...row, id, workspaceId: tx.workspaceId, currency, stock, images: '[]' })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(),
  );
  const product = toProduct(tx, inserted);
  if (stock > 0)
    await recordMoves(tx, [{ productId: id, delta: stock, stockAfter: stock }], { reason: 'initial' });
  await logChange(tx, 'created', 'created the product', product);
  tx.emit(productUpdated, product);
  return product;
}

export async function updateProduct(tx: Tx, id: string, patch: ProductPatch): Promise<Product> {
  const current = await lockProductRow(tx, id);
  checkCurrency(patch.currency, current.currency);
  const row = toRow({ ...current, ...patch });
  const product = await withOwnCodes(tx, id, row, () => saveProduct(tx, id, row));
  await logChange(tx, 'changed', 'changed the product', product);
  return product;
}

export async function deleteProduct(tx: Tx, id: string): Promise<Removal> {
  const product = await lockProductRow(tx, id);
  await tx.db.deleteFrom('products').where('id', '=', id).execute();
  await deleteFiles(
    tx,
    product.images.flatMap((image) => [image.id, image.thumbnailId]),
  );
  await logChange(tx, 'deleted', 'deleted the product', product);
  tx.emit(productRemoved, { id });
  return { id };
}

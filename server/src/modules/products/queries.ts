import type { Selectable } from 'kysely';
import {
  barcodeKey,
  fillPath,
  galleryApi,
  skuKey,
  type Page,
  type Product,
  type ProductQuery,
} from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { mapPage, matchesSearch, pageById, type Tables } from '../../db';

export const COLUMNS = [
  'id',
  'version',
  'name',
  'sku',
  'barcode',
  'priceCents',
  'currency',
  'stock',
  'lowStockAt',
  'images',
] as const;

export type ProductRow = Pick<Selectable<Tables['products']>, (typeof COLUMNS)[number]>;

export function toProduct({ workspaceId }: Scope, row: ProductRow): Product {
  const images = row.images.map(({ id: imageId }, position) => {
    const params = { workspaceId, id: row.id, imageId };
    const url = fillPath(galleryApi.image, params);
    return { id: imageId, url, thumbnailUrl: fillPath(galleryApi.thumbnail, params), position };
  });
  return { ...row, images };
}

const inWorkspace = ({ db, workspaceId }: Scope) =>
  db.selectFrom('products').where('workspaceId', '=', workspaceId);

export const selectProducts = (scope: Scope) => inWorkspace(scope).select(COLUMNS);

export async function getProductRow(scope: Scope, id: string): Promise<ProductRow> {
  return found(await selectProducts(scope).where('id', '=', id).executeTakeFirst(), 'Product');
}

export async function lockProductRow(tx: Tx, id: string): Promise<ProductRow> {
  return found(await selectProducts(tx).where('id', '=', id).forUpdate().executeTakeFirst(), 'Product');
}

/** Those of `ids` that exist. Every command takes the locks in the same order, so no two deadlock. */
export async function lockProducts(tx: Tx, ids: string[]): Promise<Product[]> {
  const rows = await selectProducts(tx).where('id', 'in', ids).orderBy('id').forUpdate().execute();
  return rows.map((row) => toProduct(tx, row));
}

async function lookUp(scope: Scope, code: string): Promise<Page<ProductRow>> {
  const row =
    (await selectProducts(scope).where('barcodeKey', '=', barcodeKey(code)).executeTakeFirst()) ??
    (await selectProducts(scope).where('skuKey', '=', skuKey(code)).executeTakeFirst());
  return { items: row ? [row] : [], nextCursor: null };
}

function search(scope: Scope, request: ProductQuery): Promise<Page<ProductRow>> {
  const matches = selectProducts(scope).where(matchesSearch('searchText', request.q));
  return pageById(request.lowStock ? matches.whereRef('stock', '<=', 'lowStockAt') : matches, request);
}

export async function listProducts(scope: Scope, request: ProductQuery): Promise<Page<Product>> {
  const page = await (request.code === undefined ? search(scope, request) : lookUp(scope, request.code));
  return mapPage(page, (row) => toProduct(scope, row));
}

export async function countLowStock(scope: Scope): Promise<number> {
  const { count } = await inWorkspace(scope)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .whereRef('stock', '<=', 'lowStockAt')
    .executeTakeFirstOrThrow();
  return count;
}

import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import {
  flag,
  form,
  listOf,
  optionalText,
  recordId,
  requiredText,
  searchFields,
  text,
  wholeNumber,
} from '../inputs';
import { containsWords } from '../text';
import { barcodeKey, MAX_CODE_LENGTH } from './codes';
import { minorUnits, typedMoney } from './money';
import { MAX_UNITS } from './stock';

export const MAX_PRODUCT_IMAGES = 12;
export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

/** Both addresses are paths on the server, and need the bearer token. */
export interface ProductImage {
  id: string;
  url: string;
  thumbnailUrl: string;
  position: number;
}

export interface Product extends Versioned {
  name: string;
  sku: string;
  barcode: string | null;
  priceCents: number;
  currency: string;
  stock: number;
  lowStockAt: number;
  images: ProductImage[];
}

export const isLowStock = ({ stock, lowStockAt }: Product): boolean => stock <= lowStockAt;

export function productSearchFields({ name, sku, barcode }: Pick<Product, 'name' | 'sku' | 'barcode'>) {
  return [name, sku, barcode && barcodeKey(barcode)];
}

const PRINTABLE = /^\P{Cc}*$/u;
const PRICE_REQUIRED = 'Price is required';

export const productInput = form({
  name: requiredText('Name', 200),
  sku: requiredText('SKU', 64).matches(PRINTABLE, 'SKU must be printable text on one line'),
  barcode: optionalText('Barcode', MAX_CODE_LENGTH).matches(
    PRINTABLE,
    'Barcode must be printable text on one line',
  ),
  priceCents: minorUnits('Price').defined(PRICE_REQUIRED),
  /** Only checked: a product is priced in its workspace's currency. */
  currency: text('Currency', 3),
  stock: wholeNumber('Stock', 0, MAX_UNITS),
  lowStockAt: wholeNumber('Low stock level', 0, MAX_UNITS),
});
export type ProductInput = InferType<typeof productInput>;

/** It leaves out stock, which only a stock move changes. */
const productPatch = productInput.omit(['stock']).partial();
export type ProductPatch = InferType<typeof productPatch>;

/** `productInput`, with the price as it is typed. */
export const productForm = (currency: string) =>
  productInput.shape({
    priceCents: typedMoney(currency).defined(PRICE_REQUIRED),
    lowStockAt: wholeNumber('Low stock level', 0, MAX_UNITS).default(0),
  });

const productQuery = form({
  ...searchFields,
  lowStock: flag('lowStock'),
  code: text('Code', MAX_CODE_LENGTH),
});
export type ProductQuery = InferType<typeof productQuery>;

export const productUpdated = liveEvent<Product>('product.updated', 'products.read');
export const productRemoved = liveEvent<Removal>('product.removed', 'products.read');

export const productApi = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    access: 'products.read',
    summary: 'List or search products, or look one up by its barcode or SKU',
    query: productQuery,
  }).returns<Page<Product>>(),
  get: endpoint({
    method: 'GET',
    path: '/products/:id',
    access: 'products.read',
    summary: 'Read a product',
  }).returns<Product>(),
  create: endpoint({
    method: 'POST',
    path: '/products',
    access: 'products.manage',
    summary: 'Create a product, with its first stock',
    body: productInput,
  }).returns<Product>(),
  update: endpoint({
    method: 'PATCH',
    path: '/products/:id',
    access: 'products.manage',
    summary: "Change a product's details; stock changes only by a stock move",
    body: productPatch,
  }).returns<Product>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/products/:id',
    access: 'products.manage',
    summary: 'Delete a product with its images and stock history; orders keep their lines',
  }).returns<Removal>(),
};

export const galleryApi = {
  add: endpoint({
    method: 'POST',
    path: '/products/:id/images',
    access: 'products.manage',
    summary: "Add a photo to the end of a product's gallery",
    uploadLimit: MAX_IMAGE_BYTES,
  }).returns<Product>(),
  reorder: endpoint({
    method: 'PATCH',
    path: '/products/:id/images',
    access: 'products.manage',
    summary: 'Put the gallery in this order; images that are not named follow',
    body: form({
      imageIds: listOf('Images', recordId('Image').defined(), MAX_PRODUCT_IMAGES).required(
        'Images are required',
      ),
    }),
  }).returns<Product>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/products/:id/images/:imageId',
    access: 'products.manage',
    summary: 'Delete a photo from the gallery',
  }).returns<Product>(),
  image: endpoint({
    method: 'GET',
    path: '/products/:id/images/:imageId',
    access: 'products.read',
    summary: 'Download a photo, as WebP',
  }).returns<unknown>(),
  thumbnail: endpoint({
    method: 'GET',
    path: '/products/:id/images/:imageId/thumbnail',
    access: 'products.read',
    summary: 'Download a small copy of a photo, as WebP',
  }).returns<unknown>(),
};

export const products: Collection<Product, Pick<ProductQuery, 'q' | 'lowStock'>> = {
  name: 'products',
  list: productApi.list,
  get: productApi.get,
  changedBy: [productUpdated],
  removedBy: productRemoved,
  belongs: (product, { q, lowStock }) =>
    (!lowStock || isLowStock(product)) && containsWords(productSearchFields(product), q),
  sortKey: byId,
};

import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, pageFields, recordId, wholeNumber } from '../inputs';

/** The most that one move adds or takes. */
export const MAX_UNITS = 1_000_000;

export const ADJUST_REASONS = ['restock', 'correction', 'damage'] as const;
export type AdjustReason = (typeof ADJUST_REASONS)[number];
export type StockReason = AdjustReason | 'initial' | 'sale' | 'cancel';

export const STOCK_REASON_NAMES: Record<StockReason, string> = {
  initial: 'First stock',
  sale: 'Sale',
  cancel: 'Cancelled order',
  restock: 'Restock',
  correction: 'Correction',
  damage: 'Damage',
};

/** A product's stock is always the sum of its moves. */
export interface StockMove extends Versioned {
  productId: string;
  delta: number;
  reason: StockReason;
  stockAfter: number;
  orderNumber: string | null;
  /** A member, or the shop's API key. */
  byId: string;
  byName: string;
  at: string;
}

export const signed = (delta: number): string => (delta < 0 ? `−${-delta}` : `+${delta}`);

/** A move that raises stock is always allowed, even when stock stays below zero. */
export const isShortOf = (stock: number, delta: number): boolean => delta < 0 && stock + delta < 0;

const adjustmentInput = form({
  productId: recordId('Product').required('Product is required'),
  delta: wholeNumber('Change', -MAX_UNITS, MAX_UNITS)
    .defined('Change is required')
    .notOneOf([0], 'Change cannot be 0'),
  reason: choice('Reason', ADJUST_REASONS).defined('Reason is required'),
});
export type AdjustmentInput = InferType<typeof adjustmentInput>;

/** The stock sheet's field, whose sign is chosen apart from it. */
export const adjustmentUnits = wholeNumber('Quantity', 1, MAX_UNITS).defined('Quantity is required');

const stockMoveQuery = form({ ...pageFields, productId: recordId('Product') });
export type StockMoveQuery = InferType<typeof stockMoveQuery>;

export const stockMoveCreated = liveEvent<StockMove>('stockMove.created', 'stock.read');

export const stockMoveApi = {
  list: endpoint({
    method: 'GET',
    path: '/stock-moves',
    access: 'stock.read',
    summary: 'List stock moves, of one product or of all',
    query: stockMoveQuery,
  }).returns<Page<StockMove>>(),
  get: endpoint({
    method: 'GET',
    path: '/stock-moves/:id',
    access: 'stock.read',
    summary: 'Read a stock move',
  }).returns<StockMove>(),
  create: endpoint({
    method: 'POST',
    path: '/stock-moves',
    access: 'products.manage',
    summary: "Adjust a product's stock; it may not go below 0",
    body: adjustmentInput,
  }).returns<StockMove>(),
};

export const stockMoves: Collection<StockMove, { productId: string }> = {
  name: 'stockMoves',
  list: stockMoveApi.list,
  changedBy: [stockMoveCreated],
  belongs: (move, { productId }) => move.productId === productId,
  sortKey: byId,
};

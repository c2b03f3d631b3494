import { sql } from 'kysely';
import {
  isShortOf,
  OUT_OF_STOCK,
  signed,
  stockMoveCreated,
  type AdjustmentInput,
  type Page,
  type StockMove,
  type StockMoveQuery,
  type StockReason,
} from '@support/domain';
import { conflict, found, type Scope, type Tx } from '../../core';
import { newId, pageById } from '../../db';
import { lockProductRow } from './queries';
import { logChange, saveProduct } from './store';

interface Cause {
  reason: StockReason;
  orderNumber?: string;
}

type Change = Pick<StockMove, 'productId' | 'delta'>;

export async function recordMoves(
  tx: Tx,
  changes: (Change & Pick<StockMove, 'stockAfter'>)[],
  { reason, orderNumber }: Cause,
): Promise<StockMove[]> {
  const shared = {
    version: 1,
    reason,
    orderNumber: orderNumber ?? null,
    byId: tx.actor.id,
    byName: tx.actor.name,
    at: tx.now,
  };
  const moves = changes.map((change) => ({ id: newId(), ...change, ...shared }));
  await tx.db
    .insertInto('stockMoves')
    .values(moves.map((move) => ({ ...move, workspaceId: tx.workspaceId })))
    .execute();
  for (const move of moves) tx.emit(stockMoveCreated, move);
  return moves;
}

/** The one way that stock changes. The command must have locked the products, and checked what it takes. */
export async function moveStock(tx: Tx, changes: Change[], cause: Cause): Promise<StockMove[]> {
  if (changes.length === 0) return [];
  const applied = [];
  for (const { productId, delta } of changes) {
    const { stock } = await saveProduct(tx, productId, { stock: sql<number>`stock + ${delta}` });
    applied.push({ productId, delta, stockAfter: stock });
  }
  return recordMoves(tx, applied, cause);
}

export async function adjustStock(tx: Tx, { productId, delta, reason }: AdjustmentInput): Promise<StockMove> {
  const product = await lockProductRow(tx, productId);
  if (isShortOf(product.stock, delta)) {
    throw conflict(OUT_OF_STOCK, `Stock is ${product.stock}, and cannot go below 0`, { field: 'delta' });
  }
  const [move] = await moveStock(tx, [{ productId, delta }], { reason });
  await logChange(tx, 'adjusted', `recorded ${signed(delta)} (${reason}) for`, product);
  return found(move, 'Stock move');
}

const selectMoves = ({ db, workspaceId }: Scope) =>
  db
    .selectFrom('stockMoves')
    .select([
      'id',
      'version',
      'productId',
      'delta',
      'reason',
      'stockAfter',
      'orderNumber',
      'byId',
      'byName',
      'at',
    ])
    .where('workspaceId', '=', workspaceId);

export function listStockMoves(scope: Scope, request: StockMoveQuery): Promise<Page<StockMove>> {
  const moves = selectMoves(scope);
  return pageById(request.productId ? moves.where('productId', '=', request.productId) : moves, request);
}

export async function getStockMove(scope: Scope, id: string): Promise<StockMove> {
  return found(await selectMoves(scope).where('id', '=', id).executeTakeFirst(), 'Stock move');
}

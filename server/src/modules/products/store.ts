import type { UpdateObject } from 'kysely';
import { productUpdated, type Product } from '@support/domain';
import type { Tx } from '../../core';
import { nextVersion, type Tables } from '../../db';
import { recordActivity } from '../activity';
import { COLUMNS, toProduct } from './queries';

/** Changes a product that the command has locked, and announces it. */
export async function saveProduct(
  tx: Tx,
  id: string,
  change: UpdateObject<Tables, 'products'>,
): Promise<Product> {
  const row = await tx.db
    .updateTable('products')
    .set({ ...change, version: nextVersion })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  const product = toProduct(tx, row);
  tx.emit(productUpdated, product);
  return product;
}

/** `deed` fits between the actor and the product's name, as "added a photo to" does. */
export function logChange(
  tx: Tx,
  type: string,
  deed: string,
  { id, name }: Pick<Product, 'id' | 'name'>,
): Promise<void> {
  return recordActivity(tx, `product.${type}`, id, `${tx.actor.name} ${deed} “${name}”`);
}

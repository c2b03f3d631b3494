import type { Customer, CustomerInput } from '@support/domain';
import { defineSignal, found, type Scope, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';

/** Raised when a customer is created or their details change. */
export const customerSaved = defineSignal<Customer>('customer.saved');

const COLUMNS = ['id', 'version', 'name', 'email', 'phone', 'isEmailVerified'] as const;

const selectCustomers = ({ db, workspaceId }: Scope) =>
  db.selectFrom('customers').select(COLUMNS).where('workspaceId', '=', workspaceId);

export async function getCustomer(scope: Scope, id: string): Promise<Customer> {
  return found(await selectCustomers(scope).where('id', '=', id).executeTakeFirst(), 'Customer');
}

/** The customer whom mail from `email` has come from. Someone who only typed the address is never found. */
export function findVerifiedCustomer(scope: Scope, email: string): Promise<Customer | undefined> {
  return selectCustomers(scope)
    .where('email', '=', email)
    .where('isEmailVerified', '=', true)
    .executeTakeFirst();
}

export async function createCustomer(
  tx: Tx,
  input: CustomerInput & { isEmailVerified?: boolean },
): Promise<Customer> {
  const { name, email, phone, isEmailVerified = false } = input;
  const customer = await tx.db
    .insertInto('customers')
    .values({ id: newId(), workspaceId: tx.workspaceId, name, email, phone, isEmailVerified })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await tx.raise(customerSaved, customer);
  return customer;
}

export async function updateCustomer(tx: Tx, id: string, patch: CustomerInput): Promise<Customer> {
  const current = found(
    await selectCustomers(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    'Customer',
  );
  const keepsEmail = patch.email === undefined || patch.email === current.email;
  const customer = await tx.db
    .updateTable('customers')
    .set({ ...patch, isEmailVerified: current.isEmailVerified && keepsEmail, version: nextVersion })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await tx.raise(customerSaved, customer);
  return customer;
}

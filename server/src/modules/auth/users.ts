import type { User } from '@support/domain';
import type { Runtime } from '../../core';
import { newId } from '../../db';

export function createUser(
  { db }: Runtime,
  user: Omit<User, 'id'> & { passwordHash?: string },
): Promise<User> {
  return db
    .insertInto('users')
    .values({ id: newId(), ...user })
    .returning(['id', 'name', 'email'])
    .executeTakeFirstOrThrow();
}

export function findUser({ db }: Pick<Runtime, 'db'>, email: string) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function hasUsers({ db }: Runtime): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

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

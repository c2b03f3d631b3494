import { hash, verify } from '@node-rs/argon2';
import type { User } from '@support/domain';
import type { Runtime } from '../../core';
import type { Db } from '../../db';
import { countAttempt, forgiveAttempt } from './attempts';
import { findUser } from './users';

/** Keyboards differ in how they compose an accented letter. */
const normalized = (password: string) => password.normalize('NFKC');

/** Argon2id, with the library's defaults. It is slow on purpose, so call it outside any transaction. */
export const hashPassword = (password: string): Promise<string> => hash(normalized(password));

/** The user whose password it is. Neither the answer nor its timing tells whether an account exists. */
export async function checkPassword(
  runtime: Runtime,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<User | undefined> {
  await countAttempt(runtime, email, address);
  const account = await findUser(runtime, email);
  if (!account?.passwordHash) return hashPassword(password).then(() => undefined);

  const { passwordHash, ...user } = account;
  if (!(await verify(passwordHash, normalized(password)))) return undefined;
  await forgiveAttempt(runtime, email, address);
  return user;
}

/** Ends every sign-in but the one kept, and gives their ids. Call it inside a transaction. */
export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<string[]> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
  const ended = await db
    .updateTable('sessions')
    .set({ expiresAt: new Date().toISOString(), pushToken: null })
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId)
    .returning('id')
    .execute();
  return ended.map(({ id }) => id);
}

import { Refusal, type Runtime } from '../../core';

const WINDOW_MINUTES = 15;
const WRONG_PASSWORDS = { account: 10, address: 50 };

type Subject = keyof typeof WRONG_PASSWORDS;

/** Keyed, since people sometimes type their password where the e-mail address goes. */
const idOf = ({ services }: Runtime, subject: Subject, name: string) =>
  services.secrets.digest(subject, name);

async function count(runtime: Runtime, subject: Subject, name: string): Promise<void> {
  const expiresAt = new Date(Date.now() + WINDOW_MINUTES * 60_000).toISOString();
  const attempts = await runtime.db
    .insertInto('passwordAttempts')
    .values({ id: idOf(runtime, subject, name), count: 1, expiresAt })
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet((eb) => ({ count: eb('passwordAttempts.count', '+', 1) }))
        .where('passwordAttempts.count', '<', WRONG_PASSWORDS[subject]),
    )
    .returning('count')
    .executeTakeFirst();
  if (attempts) return;
  const message = `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`;
  throw new Refusal(429, { code: 'rate_limited', message });
}

/**
 * Counts an attempt before its password is checked, so that many at once cannot outrun the limit. The counts
 * are in the database, for all servers, and an account is counted whether or not it exists.
 */
export async function countAttempt(runtime: Runtime, email: string, address: string): Promise<void> {
  await count(runtime, 'address', address);
  await count(runtime, 'account', email);
}

/** An address gets back only this one attempt, or a guesser could reset it with an account of their own. */
export async function forgiveAttempt(runtime: Runtime, email: string, address: string): Promise<void> {
  await runtime.db
    .deleteFrom('passwordAttempts')
    .where('id', '=', idOf(runtime, 'account', email))
    .execute();
  await runtime.db
    .updateTable('passwordAttempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('id', '=', idOf(runtime, 'address', address))
    .execute();
}

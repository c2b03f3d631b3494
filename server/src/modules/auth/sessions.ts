import { hashToken, newToken, rooms, signedOut, type Runtime, type SignIn } from '../../core';
import { newId } from '../../db';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export async function openSession({ db }: Runtime, userId: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
  await db
    .insertInto('sessions')
    .values({ id: newId(), userId, tokenHash: hashToken(token), expiresAt })
    .execute();
  return token;
}

/** The unexpired session that holds `token`, joined with its user. */
export function liveSession({ db }: Runtime, token: string) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.tokenHash', '=', hashToken(token))
    .where('sessions.expiresAt', '>', new Date().toISOString());
}

export async function identify(runtime: Runtime, token: string): Promise<SignIn> {
  const row = await liveSession(runtime, token)
    .select(['sessions.id as sessionId', 'users.id', 'users.name', 'users.email'])
    .executeTakeFirst();
  if (!row) throw signedOut();
  const { sessionId, ...user } = row;
  return { sessionId, user };
}

export async function endSession({ db, services }: Runtime, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  services.io.in(rooms.session(sessionId)).disconnectSockets();
}

export async function setPushToken(
  { db }: Runtime,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  await db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
}

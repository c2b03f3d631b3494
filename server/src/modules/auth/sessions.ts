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

export function closeSockets({ services }: Runtime, sessionIds: string[]): void {
  // With no room named, Socket.IO would close every socket.
  if (sessionIds.length > 0) services.io.in(sessionIds.map(rooms.session)).disconnectSockets();
}

export async function endSession(runtime: Runtime, sessionId: string): Promise<void> {
  await runtime.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  closeSockets(runtime, [sessionId]);
}

/** Also closes the sockets of sessions that the command line ended, which that process cannot reach. */
export async function sweepExpired(runtime: Runtime): Promise<void> {
  const { db } = runtime;
  const now = new Date().toISOString();
  const ended = await db.deleteFrom('sessions').where('expiresAt', '<=', now).returning('id').execute();
  closeSockets(
    runtime,
    ended.map(({ id }) => id),
  );
  for (const table of ['oneTimeCodes', 'passwordAttempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

export async function setPushToken(
  { db }: Runtime,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  await db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
}

import type { FastifyRequest } from 'fastify';
import type { Endpoint } from '@support/domain';
import { conflict, hashToken, invalid, type Runtime } from '../core';
import type { Upload } from './upload';

const KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_KEY_LENGTH = 200;

export interface Attempt {
  endpoint: Endpoint;
  request: FastifyRequest;
  /** Whose key it is. The workspace is part of a member's, visitor's or API key's id. */
  callerId: string;
  file?: Upload;
}

function keyOf({ services }: Runtime, { endpoint, request, callerId, file }: Attempt) {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw invalid(`Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters`);
  // A body that the endpoint does not take has passed no rules, and may be nested without end.
  const asked = JSON.stringify([request.method, request.url, endpoint.body && request.body, file?.name]);
  return {
    id: hashToken(`${callerId} ${key}`),
    fingerprint: services.secrets.digest(asked, file?.bytes ?? ''),
  };
}

/** The first answer given under this request's key, if there was one. */
export async function earlierAnswer<Result>(
  runtime: Runtime,
  attempt: Attempt,
): Promise<{ result: Result } | undefined> {
  const key = keyOf(runtime, attempt);
  const earlier =
    key &&
    (await runtime.db.selectFrom('idempotencyKeys').selectAll().where('id', '=', key.id).executeTakeFirst());
  if (!earlier) return undefined;
  if (earlier.fingerprint !== key.fingerprint) {
    throw conflict('idempotency_mismatch', 'This Idempotency-Key was already used for a different request');
  }
  if (earlier.result === null)
    throw conflict('already_done', 'That was already done, and its secret is shown only once');
  return { result: JSON.parse(earlier.result) as Result };
}

/**
 * Does `work` once for each Idempotency-Key. Call it inside the command's transaction: the key then
 * commits or rolls back with the work, and a twin that arrives meanwhile waits on the key's row.
 */
export async function once<Result>(
  tx: Runtime,
  attempt: Attempt,
  work: () => Promise<Result>,
): Promise<Result> {
  const key = keyOf(tx, attempt);
  if (!key) return work();

  const { numInsertedOrUpdatedRows: isFirst } = await tx.db
    .insertInto('idempotencyKeys')
    .values({ ...key, expiresAt: new Date(Date.now() + KEY_LIFETIME_MS).toISOString() })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  const earlier = isFirst ? undefined : await earlierAnswer<Result>(tx, attempt);
  if (earlier) return earlier.result;

  const result = await work();
  if (!attempt.endpoint.revealsSecret) {
    await tx.db
      .updateTable('idempotencyKeys')
      .set('result', JSON.stringify(result))
      .where('id', '=', key.id)
      .execute();
  }
  return result;
}

export async function forgetExpiredKeys({ db }: Runtime): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('expiresAt', '<', new Date().toISOString()).execute();
}

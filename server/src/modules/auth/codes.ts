import { SIGN_IN_FAILED } from '@support/domain';
import { hashToken, newToken, Refusal, type Runtime } from '../../core';
import type { Tables } from '../../db';
import { openSession } from './sessions';

type Code = Tables['oneTimeCodes'];

const MINUTE_MS = 60_000;
const LIFETIMES_MS: Record<Code['purpose'], number> = {
  setUp: 7 * 24 * 60 * MINUTE_MS,
  welcome: 5 * MINUTE_MS,
  signIn: 5 * MINUTE_MS,
};

export const signInFailed = () => new Refusal(401, { code: 'sign_in_failed', message: SIGN_IN_FAILED });

export async function issueCode(
  { db }: Runtime,
  purpose: Code['purpose'],
  binding?: Partial<Pick<Code, 'userId' | 'codeChallenge'>>,
): Promise<string> {
  const code = newToken();
  const expiresAt = new Date(Date.now() + LIFETIMES_MS[purpose]).toISOString();
  await db
    .insertInto('oneTimeCodes')
    .values({ id: hashToken(code), purpose, expiresAt, ...binding })
    .execute();
  return code;
}

/** Gives what the code was issued for, to the first who asks. */
export function takeCode({ db }: Runtime, purpose: Code['purpose'], code: string): Promise<Code | undefined> {
  return db
    .deleteFrom('oneTimeCodes')
    .where('id', '=', hashToken(code))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', new Date().toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** PKCE's S256 challenge is the verifier's SHA-256 in base64url, which is what `hashToken` gives. */
export async function tradeCodeForToken(
  runtime: Runtime,
  { code = '', codeVerifier = '' }: { code?: string; codeVerifier?: string },
): Promise<string> {
  const issued = await takeCode(runtime, 'signIn', code);
  if (!issued?.userId || issued.codeChallenge !== hashToken(codeVerifier)) throw signInFailed();
  return openSession(runtime, issued.userId);
}

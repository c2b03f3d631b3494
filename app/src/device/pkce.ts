import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { SIGN_IN_PAGE } from '@support/domain';
import { randomBytes } from './ids';

export interface SignInAttempt {
  codeVerifier: string;
  state: string;
}

/** What `POST /auth/session` trades for a token. */
export interface SignInGrant {
  code: string;
  codeVerifier: string;
}

export const newAttempt = (): SignInAttempt => ({
  codeVerifier: bytesToHex(randomBytes(32)),
  state: bytesToHex(randomBytes(16)),
});

/** Hashed in JavaScript, since browsers withhold `crypto.subtle` from a plain-HTTP address. */
export function signInUrl(origin: string, returnTo: string, { codeVerifier, state }: SignInAttempt): string {
  const codeChallenge = btoa(String.fromCharCode(...sha256(codeVerifier)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replace('=', '');
  return `${origin}${SIGN_IN_PAGE}?${new URLSearchParams({ returnTo, codeChallenge, state }).toString()}`;
}

export function grantFrom(returnedUrl: string, { codeVerifier, state }: SignInAttempt): SignInGrant {
  const { searchParams } = new URL(returnedUrl);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== state) throw new Error('The answer is not for this sign-in');
  return { code, codeVerifier };
}

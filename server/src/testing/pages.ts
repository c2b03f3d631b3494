import { hashToken, newToken } from '../core';

export interface PageAnswer {
  status: number;
  html: string;
  headers: Headers;
  /** Where a redirect leads. */
  next: URL | undefined;
}

/** Opens a hosted page as a browser with no JavaScript would, or posts `fields` to it. */
export async function visit(
  url: string,
  fields?: Record<string, string>,
  headers?: Record<string, string>,
): Promise<PageAnswer> {
  const request = fields && { method: 'POST', body: new URLSearchParams(fields) };
  const response = await fetch(url, { ...request, headers, redirect: 'manual' });
  const location = response.headers.get('location');
  return {
    status: response.status,
    html: await response.text(),
    headers: response.headers,
    next: location ? new URL(location, url) : undefined,
  };
}

/** The app's half of a sign-in: the page's address, and the verifier to trade its code with. */
export function beginSignIn(origin: string, returnTo = `${origin}/app/signed-in`) {
  const codeVerifier = newToken();
  const query = new URLSearchParams({ returnTo, codeChallenge: hashToken(codeVerifier), state: 'a&b' });
  return { url: `${origin}/auth/sign-in?${query.toString()}`, codeVerifier };
}

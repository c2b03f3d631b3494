import { WEB_SIGNED_IN_PATH, WEB_WELCOME_PATH } from '@support/domain';
import { WEB_BASE_PATH } from '../config';
import { grantFrom, newAttempt, signInUrl, type SignInAttempt, type SignInGrant } from './pkce';

const KEY = 'signInAttempt';
const HOME = `/${WEB_BASE_PATH}/`;

/** The address of the sign-in page, for an attempt that is to end on `screen`. */
function beginAttempt(screen: string): string {
  const attempt = newAttempt();
  sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, screen }));
  return signInUrl(location.origin, location.origin + WEB_SIGNED_IN_PATH, attempt);
}

/** Leaves for the sign-in page in this tab, as phone browsers block a pop-up or lose track of it. */
export function openHostedSignIn(): Promise<SignInGrant | null> {
  location.assign(beginAttempt(location.pathname + location.search));
  return Promise.resolve(null);
}

/** Also puts back the address of the screen that the member was on. */
export async function takeReturnedGrant(): Promise<SignInGrant | null> {
  const { href, pathname, search } = location;
  if (pathname === WEB_WELCOME_PATH) {
    location.replace(beginAttempt(HOME + search));
    // Never settles, so that the Sign-in screen does not flash by while the browser leaves.
    return new Promise(() => undefined);
  }
  if (pathname !== WEB_SIGNED_IN_PATH) return null;

  const attempt = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as
    (SignInAttempt & { screen: string }) | null;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', attempt?.screen ?? HOME);
  if (!attempt) throw new Error('No sign-in was started in this tab');
  return grantFrom(href, attempt);
}

import { WEB_BASE_PATH } from '../config';
import { grantFrom, newAttempt, signInUrl, type SignInAttempt, type SignInGrant } from './pkce';

const KEY = 'signInAttempt';
const HOME = `/${WEB_BASE_PATH}/`;
const RETURN_PATH = `${HOME}signed-in`;

/** Leaves for the sign-in page in this tab, as phone browsers block a pop-up or lose track of it. */
export function openHostedSignIn(origin: string): Promise<SignInGrant | null> {
  const attempt = newAttempt();
  sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, screen: location.pathname + location.search }));
  location.assign(signInUrl(origin, origin + RETURN_PATH, attempt));
  return Promise.resolve(null);
}

/** Also puts back the address of the screen that the member was on. */
export function takeReturnedGrant(): SignInGrant | null {
  const { href, pathname } = location;
  if (pathname !== RETURN_PATH) return null;

  const attempt = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as
    (SignInAttempt & { screen: string }) | null;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', attempt?.screen ?? HOME);
  if (!attempt) throw new Error('No sign-in was started in this tab');
  return grantFrom(href, attempt);
}

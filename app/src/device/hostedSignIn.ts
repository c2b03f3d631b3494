import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { grantFrom, newAttempt, signInUrl, type SignInGrant } from './pkce';

/** Shows the server's sign-in page in the system browser. Null when it is closed unfinished. */
export async function openHostedSignIn(origin: string): Promise<SignInGrant | null> {
  const attempt = newAttempt();
  const returnTo = createURL('signed-in');
  const result = await openAuthSessionAsync(signInUrl(origin, returnTo, attempt), returnTo);
  return result.type === 'success' ? grantFrom(result.url, attempt) : null;
}

/** The grant that this start of the app brings back from the sign-in page. Only the web leaves to sign in. */
export function takeReturnedGrant(): SignInGrant | null {
  return null;
}

import { ROLES } from '../access';
import { endpoint } from '../contract/endpoint';
import { choice, form, text } from '../inputs';

export interface User {
  id: string;
  name: string;
  email: string;
}

export const SIGN_IN_FAILED = 'Sign-in failed, try again';

/**
 * The hosted page. It takes `returnTo`, `codeChallenge` (S256, base64url) and `state`, and ends by
 * sending the browser to `returnTo` with `code` and `state` in the query.
 */
export const SIGN_IN_PAGE = '/auth/sign-in';
export const APP_SCHEME = 'support-workspace';

export const authApi = {
  openSession: endpoint({
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    summary: "Trade the hosted page's one-time code for a token. The stand-in also takes a role",
    body: form({
      code: text('Code', 200),
      codeVerifier: text('Code verifier', 200),
      role: choice('Role', ROLES),
    }),
  }).returns<{ token: string }>(),
  me: endpoint({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'Read the signed-in user',
  }).returns<User>(),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/signout',
    access: 'user',
    summary: 'End this sign-in, with its push token and sockets',
  }).returns<null>(),
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the server and its database answer',
  }).returns<{ status: 'ok'; isStandIn: boolean }>(),
};

import { ROLES } from '../access';
import { endpoint } from '../contract/endpoint';
import { choice, emailAddress, form, rawText, requiredText, text } from '../inputs';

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
/** Where the hosted page returns to in the web workspace. */
export const WEB_SIGNED_IN_PATH = '/app/signed-in';
/** Where set-up and invitations end. The web workspace starts a sign-in there, which asks nothing more. */
export const WEB_WELCOME_PATH = '/app/welcome';

export const MIN_PASSWORD_LENGTH = 8;
export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

const password = (label: string) => rawText(label, 256).required(`${label} is required`);
const newPassword = (label: string) =>
  password(label).min(MIN_PASSWORD_LENGTH, `${label} needs at least ${MIN_PASSWORD_LENGTH} characters`);

export const emailField = emailAddress().required('E-mail is required');
export const signInInput = form({ email: emailField, password: password('Password') });
export const accountInput = form({
  name: requiredText('Name', 80),
  email: emailField,
  password: newPassword('Password'),
});
export const passwordChangeInput = form({
  currentPassword: password('Current password'),
  newPassword: newPassword('New password'),
});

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
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    access: 'user',
    summary: 'Change your password, which ends your other sign-ins',
    body: passwordChangeInput,
  }).returns<null>(),
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the server and its database answer',
  }).returns<{ status: 'ok'; isStandIn: boolean }>(),
};

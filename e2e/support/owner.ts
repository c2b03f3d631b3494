import { createHash, randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { jsonClient } from './api';
import type { Program } from './program';

export const OWNER = { name: 'Olive Reyes', email: 'olive@shop.example', password: 'a fern needs shade' };
export const WORKSPACE_NAME = 'Corner shop';

type Credentials = Pick<typeof OWNER, 'email' | 'password'>;

interface SetUpChoices {
  start?: 'empty' | 'sample';
}

export function setUpLink(program: Program): string {
  const link = /\S+\/set-up\/\S+/.exec(program.output())?.[0];
  if (!link) throw new Error(`No set-up link was printed:\n${program.output()}`);
  return link;
}

/** Posts a hosted page's form, and gives the address that it leads to. */
async function postForm(url: string, fields: Record<string, string>): Promise<URL> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  const next = response.headers.get('location');
  if (!next) throw new Error(`The form was refused with ${response.status}: ${await response.text()}`);
  return new URL(next, url);
}

/** Signs in as the app does, with no browser. Paths are below the user's first workspace. */
export async function signInByHttp(url: string, { email, password }: Credentials = OWNER) {
  const codeVerifier = randomBytes(32).toString('hex');
  const query = new URLSearchParams({
    returnTo: `${url}/app/signed-in`,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const returned = await postForm(`${url}/auth/sign-in?${query.toString()}`, { email, password });
  const code = returned.searchParams.get('code');
  const { token } = await jsonClient(url).post('/auth/session', { code, codeVerifier });
  const [workspace] = (await jsonClient(url, token).get('/workspaces')).items;
  return { ...jsonClient(`${url}/workspaces/${workspace.id}`, token), token: token as string, workspace };
}

/** Completes the set-up of a real server with no browser, and signs the owner in. */
export async function setUpByHttp(program: Program, { start = 'empty' }: SetUpChoices = {}) {
  const workspace = { workspaceName: WORKSPACE_NAME, currency: 'USD', timeZone: 'UTC', start };
  await postForm(setUpLink(program), { ...OWNER, ...workspace });
  return signInByHttp(program.url);
}

/** Completes the set-up of a real server, and leaves `page` signed in on Overview. */
export async function setUpInBrowser(
  page: Page,
  program: Program,
  { start = 'empty' }: SetUpChoices = {},
): Promise<void> {
  await page.goto(setUpLink(program));
  await page.getByLabel('Your name').fill(OWNER.name);
  await page.getByLabel('E-mail').fill(OWNER.email);
  await page.getByLabel('Password').fill(OWNER.password);
  await page.getByLabel('Workspace name').fill(WORKSPACE_NAME);
  await page.getByLabel('Start with').selectOption(start);
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.waitForURL(/\/app\/overview/);
}

/** Goes from the app's Sign-in screen through the hosted page. */
export async function signInInBrowser(page: Page, { email, password }: Credentials = OWNER): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

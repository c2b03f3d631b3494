import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { jsonClient, visitorOf } from '../support/api';
import { launchOptions } from '../support/chromium';
import { expect, productTest as test, shown } from '../support/fixtures';
import {
  OWNER,
  setUpByHttp,
  setUpInBrowser,
  setUpLink,
  signInByHttp,
  signInInBrowser,
} from '../support/owner';

/** A name on the local network, where a browser withholds `crypto.subtle` and secure cookies. */
const LAN_NAME = 'shop.test';

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--host-resolver-rules=MAP ${LAN_NAME} 127.0.0.1`, '--no-proxy-server'],
  },
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an owner invites an agent, who answers a customer; when orders are turned off, the tab goes with no reload', async ({
  page,
  browser,
  server,
}) => {
  await setUpInBrowser(page, server);
  const channel = await (
    await signInByHttp(server.url)
  ).post('/channels', { type: 'web_chat', label: 'Website' });
  const visitor = await visitorOf(server.url, channel.id, { name: 'Lena Hart' });
  await visitor.post('/messages', { body: 'Do you ship to Malta?' });

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Members' }).click();
  await button(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ada@shop.example');
  await button(page, 'Create invitation').click();

  const agent = await browser.newPage();
  await agent.goto(await shown(page, /\/invitation\//).innerText());
  await agent.getByLabel('Your name').fill('Ada Moss');
  await agent.getByLabel('Password').fill('moss likes rain');
  await button(agent, 'Join').click();
  await agent.getByRole('tab', { name: /^Inbox/ }).click();
  await agent.getByRole('button', { name: /^Lena Hart/ }).click();
  await agent.getByRole('textbox', { name: 'Reply' }).fill('Yes, in five days.');
  await button(agent, 'Send reply').click();
  await expect.poll(async () => (await visitor.get('/messages')).items[0].body).toBe('Yes, in five days.');

  await button(agent, 'Back').click();
  await expect(agent.getByRole('tab', { name: 'Orders' })).toBeVisible();
  const loadedAt = await agent.evaluate(() => performance.timeOrigin);
  await page.goto('/app/workspace');
  await page.getByRole('switch', { name: /^Orders/ }).click();

  await expect(agent.getByRole('tab', { name: 'Orders' })).toHaveCount(0);
  await expect(agent.getByRole('tab', { name: 'Products' })).toBeVisible();
  expect(await agent.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
  await agent.close();
});

test('at a plain-HTTP name, a 401 leads through the hosted page back to the same screen, and sign-out asks first', async ({
  page,
  server,
}) => {
  const { token } = await setUpByHttp(server);
  await page.goto(`http://${LAN_NAME}:${new URL(server.url).port}/app/saved-replies`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await signInInBrowser(page, { ...OWNER, password: 'not the one' });
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await expect(page.getByLabel('E-mail')).toHaveValue(OWNER.email);
  await page.getByLabel('Password').fill(OWNER.password);
  await button(page, 'Sign in').click();
  await button(page, 'New saved reply').first().click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();

  const password = 'changed on another device';
  await jsonClient(server.url, token).post('/me/password', {
    currentPassword: OWNER.password,
    newPassword: password,
  });
  await expect(shown(page, /Your session ended/)).toBeVisible();
  await signInInBrowser(page, { ...OWNER, password });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();

  await page.goto(new URL('/app/settings', page.url()).href);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password').fill(OWNER.password);
  await page.getByLabel('New password').press('Enter');
  await expect(shown(page, 'Password changed')).toBeVisible();

  await page.getByRole('button', { name: /Sign out/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the set-up page is accessible in light and dark, needs no JavaScript and asks no other host', async ({
  page,
  browser,
  server,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await page.goto(setUpLink(server));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
  expect(await page.evaluate(async () => (await document.fonts.load('1em Lexend')).length)).toBe(1);
  expect([...hosts]).toEqual([server.url]);

  await expect(page.getByLabel('Your name')).toHaveAccessibleDescription('');

  const plain = await browser.newPage({ javaScriptEnabled: false });
  await plain.goto(setUpLink(server));
  await plain.getByLabel('Your name').fill(OWNER.name);
  await plain.getByLabel('E-mail').fill('olive at shop');
  await plain.getByLabel('Password').fill(OWNER.password);
  await plain.getByLabel('Workspace name').fill('Casa Verde');
  await plain.getByLabel('Currency').selectOption('EUR');
  await button(plain, 'Create workspace').click();
  await expect(plain.getByLabel('E-mail')).toHaveAccessibleDescription(/must look like/);
  await expect(plain.getByLabel('Workspace name')).toHaveValue('Casa Verde');
  await expect(plain.getByLabel('Currency')).toHaveValue('EUR');
  await plain.close();
});

import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { FrameLocator, Page } from '@playwright/test';
import sharp from 'sharp';
import { apiAs, EMPTY_SHOP } from '../support/api';
import { DESKTOP, launchOptions } from '../support/chromium';
import { expect, test as base } from '../support/fixtures';
import { serveShopPage } from '../support/shopPage';

async function connectChat(url: string) {
  const manager = await apiAs(url, 'manager', EMPTY_SHOP);
  const { id } = await manager.post('/channels', { type: 'web_chat', label: 'Website' });
  const threadPath = async () =>
    `/conversations/${(await manager.get('/conversations')).items[0].id}/messages`;
  return {
    manager,
    id,
    url: `${url.replace('127.0.0.1', 'support.test')}/chat/${id}`,
    answer: async (kind: string, body: string) => manager.post(await threadPath(), { kind, body }),
    stored: async () => (await manager.get(await threadPath())).items,
  };
}

const test = base.extend<{ chat: Awaited<ReturnType<typeof connectChat>> }>({
  chat: async ({ standIn }, use) => use(await connectChat(standIn.url)),
});

// Unlike 127.0.0.1, these names are two sites to the browser, and neither is a secure context.
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--host-resolver-rules=MAP *.test 127.0.0.1'],
  },
});

const messageBox = (view: Page | FrameLocator) => view.getByRole('textbox', { name: 'Message' });

async function say(view: Page | FrameLocator, text: string): Promise<void> {
  await messageBox(view).fill(text);
  await view.getByRole('button', { name: 'Send' }).click();
}

async function sayAndWait(view: Page | FrameLocator, text: string): Promise<void> {
  await say(view, text);
  await expect(view.getByRole('log').getByText('You', { exact: true })).toBeVisible();
  await expect(view.getByText('Sending…')).toBeHidden();
}

async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}

test("acceptance check 5: on another site's page a visitor gets replies live and after a reload, and never a note", async ({
  page,
  chat,
}) => {
  const shop = await serveShopPage(chat.url);
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
  await page.setViewportSize(DESKTOP);
  await page.goto(`http://shop.test:${shop.port}`);
  const frame = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Open chat' }).click();
  await frame.getByLabel('Name').fill('Ines');
  await frame.getByLabel('E-mail').fill('ines@');
  await say(frame, 'Can I return a pot?');
  await expect(frame.getByText('E-mail must look like name@example.com')).toBeVisible();
  await expect(messageBox(frame)).toHaveValue('Can I return a pot?');
  await frame.getByLabel('E-mail').fill('ines@example.com');
  await sayAndWait(frame, 'Can I return a pot?');

  await chat.answer('note', 'She returns everything');
  await chat.answer('reply', 'Yes: https://shop.test/returns.');
  await expect(frame.getByRole('link')).toHaveAttribute('href', 'https://shop.test/returns');
  await messageBox(frame).fill('Half a thought');
  await frame.getByRole('button', { name: 'Close chat' }).click();

  await page.reload();
  await chat.answer('reply', 'Anything else?');
  await page.getByRole('button', { name: 'Open chat, 1 unread' }).click();
  await expect(frame.getByRole('log')).toContainText(/Can I return a pot.*Yes:.*Anything else/);
  await expect(frame.getByRole('log')).not.toContainText('She returns everything');
  await expect(messageBox(frame)).toHaveValue('Half a thought');

  await messageBox(frame).press('Escape');
  await expect(page.getByRole('button', { name: 'Open chat', exact: true })).toBeFocused();
  expect([...hosts].sort()).toEqual(['shop.test', 'support.test']);
  shop.close();
});

test('a message whose answer is lost is stored once, and what came while offline shows by itself', async ({
  page,
  chat,
}) => {
  let isDown = false;
  let cutSocket = async () => {};
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isDown) return socket.close();
    socket.connectToServer();
    cutSocket = () => socket.close();
  });
  await page.route(/\/messages/, async (route) => {
    if (!isDown) return route.continue();
    if (route.request().method() === 'POST')
      await route.fetch({ url: route.request().url().replace('support.test', '127.0.0.1') });
    return route.abort();
  });
  await page.goto(chat.url);
  await sayAndWait(page, 'Hello');

  isDown = true;
  await cutSocket();
  await say(page, 'Is my order late?');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await expectAccessible(page);
  await chat.answer('reply', 'It comes today');

  isDown = false;
  await expect(page.getByText('It comes today')).toBeVisible();
  await expect(page.getByText('Is my order late?')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  expect(await chat.stored()).toHaveLength(3);
});

test('a photo and a file can be the first message, and an overlong text stays in the box', async ({
  page,
  chat,
}) => {
  await page.goto(chat.url);
  await expect(page.getByRole('heading', { name: EMPTY_SHOP })).toBeVisible();
  await expectAccessible(page);
  const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } })
    .png()
    .toBuffer();

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a photo or file' }).click();
  await (
    await chooser
  ).setFiles([
    { name: 'crack.png', mimeType: 'image/png', buffer: photo },
    { name: 'receipt.html', mimeType: 'text/html', buffer: Buffer.from('<b>Paid</b>') },
  ]);
  await sayAndWait(page, '');
  await expect(page.getByAltText('crack.png')).toHaveJSProperty('naturalWidth', 80);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download receipt.html/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('<b>Paid</b>');
  await expectAccessible(page);

  await messageBox(page).fill('x'.repeat(20_001));
  await messageBox(page).press('Enter');
  await expect(page.getByText('A message can be at most 20,000 characters')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('x'.repeat(20_001));
});

test('a long history pages, any text stays text, and a disabled chat says so', async ({ page, chat }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(chat.url);
  await sayAndWait(page, 'The very first');
  for (let n = 0; n < 50; n++) await chat.answer('reply', `Reply ${n}`);
  await chat.answer('reply', `${'w'.repeat(2000)} مرحبا 🌿`);
  await chat.answer('reply', '<img src=x> javascript:alert(1)');
  await page.reload();

  const log = page.getByRole('log');
  await expect(page.getByText('<img src=x> javascript:alert(1)')).toBeInViewport();
  await expect(log.locator('img, a')).toHaveCount(0);
  await expect(log).toHaveJSProperty('scrollWidth', await log.evaluate(({ clientWidth }) => clientWidth));
  await expect(page.getByText('The very first')).toBeHidden();
  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  await expect(page.getByText('The very first')).toBeVisible();

  await chat.manager.patch(`/channels/${chat.id}`, { status: 'disabled' });
  await say(page, 'Still there?');
  await expect(page.getByText('Not sent. This chat is turned off.')).toBeVisible();
});

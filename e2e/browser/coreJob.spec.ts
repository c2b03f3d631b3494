import type { Page } from '@playwright/test';
import { composerOf } from '../support/conversation';
import { expect, productTest as test, shown } from '../support/fixtures';
import { setUpInBrowser, signInInBrowser } from '../support/owner';
import { serveShopPage } from '../support/shopPage';

const POLICY = 'You can return any unused item within 30 days for a full refund.';
const NOTE = 'She returned two pots in May';

/** Gives the chat's link. */
async function connectChatWithAssistant(page: Page): Promise<string> {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
  await page.getByRole('tab', { name: 'More' }).click();
  await press('Channels');
  await press('Connect a channel');
  await press('Connect');
  const link = await shown(page, /^http\S+\/chat\//).innerText();

  await page.goto('/app/knowledge-sources');
  await press('Add a source');
  await page.getByRole('textbox', { name: 'Title' }).fill('Returns policy');
  await page.getByRole('textbox', { name: 'Text' }).fill(POLICY);
  await press('Save');
  await expect(shown(page, 'Ready')).toBeVisible();

  await page.goto('/app/assistants');
  await press('New assistant');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ivy');
  await page.getByRole('switch', { name: /Web chat/ }).click();
  await press('Save');
  await expect(page.getByRole('button', { name: /^Ivy/ })).toBeVisible();
  return link;
}

/** The body of every REST answer and socket frame that a page receives. */
function overhear(page: Page): () => Promise<string> {
  const received: Promise<string>[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => received.push(Promise.resolve(String(payload)))),
  );
  page.on('response', (response) => {
    if (response.request().resourceType() === 'fetch') received.push(response.text().catch(() => ''));
  });
  return async () => (await Promise.all(received)).join('\n');
}

test('the core job: from an empty server to a reviewed reply and a private note, which outlive a restart', async ({
  page,
  browser,
  server,
}) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const desk = await browser.newPage();
  await setUpInBrowser(desk, server);
  await desk.close();
  await page.goto('/');
  await signInInBrowser(page);
  const shop = await serveShopPage(await connectChatWithAssistant(page));
  await page.goto('/app/inbox');
  await expect(shown(page, /^No .*conversations/)).toBeVisible();

  const visitor = await browser.newPage();
  const receivedByVisitor = overhear(visitor);
  const chat = visitor.frameLocator('iframe');
  await visitor.goto(`http://127.0.0.1:${shop.port}`);
  await visitor.getByRole('button', { name: 'Open chat' }).click();
  await chat.getByLabel('Name').fill('Ines Duarte');
  await chat.getByRole('textbox', { name: 'Message' }).fill('Can I return a pot that I bought last week?');
  await chat.getByRole('button', { name: 'Send' }).click();

  const { button, reply, note, send, thread, switchTo } = composerOf(page);
  await page.getByRole('button', { name: /^Ines Duarte/ }).click();
  await expect(button('Source: Returns policy')).toBeVisible();
  await button('Use').click();
  await expect(reply).toHaveValue(`Hi Ines,\n\n${POLICY}`);

  await switchTo('Note');
  await note.fill(NOTE);
  await button('Add note').click();
  await expect(thread).toContainText(new RegExp(`Team only.*${NOTE}`));
  await expect(thread).not.toContainText('Sending');
  expect(await receivedByVisitor()).not.toContain(POLICY);

  await switchTo('Reply');
  await send.click();
  await expect(chat.getByRole('log')).toContainText(POLICY);

  await server.restart();
  const colleague = await browser.newPage();
  await colleague.goto(page.url());
  await signInInBrowser(colleague);
  for (const text of [NOTE, POLICY]) await expect(composerOf(colleague).thread).toContainText(text);

  await chat.getByRole('button', { name: 'Close chat' }).click();
  await visitor.reload();
  await visitor.getByRole('button', { name: 'Open chat' }).click();
  await expect(chat.getByRole('log')).toContainText(POLICY);
  await expect(chat.getByRole('log')).not.toContainText(NOTE);
  expect(await receivedByVisitor()).toContain(POLICY);
  expect(await receivedByVisitor()).not.toContain(NOTE);
  expect([...origins]).toEqual([server.url]);

  await Promise.all([visitor.close(), colleague.close()]);
  shop.close();
});

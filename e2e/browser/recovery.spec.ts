import { jsonClient } from '../support/api';
import { composerOf, enterQuietShop, quietShop } from '../support/conversation';
import { expect, shown, test } from '../support/fixtures';

test('acceptance check 12: offline, the Inbox stays with its banner, typing works and sending is disabled', async ({
  page,
  standIn,
  context,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  await enterQuietShop(page, 'inbox');
  const { reply, send, button, thread } = composerOf(page);
  const row = page.getByRole('button', { name: /^Lena Hart/ });
  await row.click();
  await expect(thread).toContainText('Hello?');
  await button('Back').click();
  await expect(shown(page, "You're offline")).toHaveCount(0);

  await context.setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await row.click();
  await reply.fill('Written offline');
  await expect(thread).toContainText('Hello?');
  await expect(send).toBeDisabled();
  await expect(button('Resolve')).toBeDisabled();

  await context.setOffline(false);
  await expect(send).toBeEnabled();
  expect(await chat.seen()).toEqual(['Hello?']);
});

test('what happened while the socket was down shows after it reconnects, with no tap', async ({
  page,
  standIn,
}) => {
  const { manager, customerWrites } = await quietShop(standIn.url);
  const chat = await customerWrites('Hello?');
  const sockets = [];
  await page.routeWebSocket(/socket\.io/, (socket) => sockets.push(socket) === 1 && socket.connectToServer());
  await enterQuietShop(page, chat.path);
  const { thread } = composerOf(page);
  await chat.colleague('reply', 'Answered live');
  await expect(thread).toContainText('Answered live');

  await sockets[0].close();
  await expect(shown(page, 'Live updates are paused')).toBeVisible();

  await chat.colleague('reply', 'Answered meanwhile');
  await manager.patch(`/${chat.path}`, { status: 'pending' });
  await expect(thread).not.toContainText('Answered meanwhile');

  await expect.poll(() => sockets.length).toBeGreaterThan(1);
  sockets.at(-1).connectToServer();
  await expect(thread).toContainText('Answered meanwhile');
  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveValue('pending');
  await expect(shown(page, 'Live updates are paused')).toHaveCount(0);
});

test('a slow list shows skeletons, a failed one offers Retry, and a 403 is shown and taken back', async ({
  page,
  standIn,
}) => {
  await (await quietShop(standIn.url)).customerWrites('Hello?');
  await enterQuietShop(page, '');
  const { button } = composerOf(page);
  const held = [];
  await page.route(/conversations\?/, (route) => held.push(route));
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(async () => {
    await held.pop()?.abort();
    await expect(button('Retry')).toBeVisible({ timeout: 200 });
  }).toPass();
  await page.unrouteAll();
  await button('Retry').click();
  await page.getByRole('button', { name: /^Lena Hart/ }).click();

  await jsonClient(standIn.url).post('/stand-in/faults', { status: 403 });
  const refreshed = page.waitForResponse('**/workspaces');
  await button('Resolve').click();
  await expect(shown(page, 'Your role or this workspace does not allow that').first()).toBeVisible();
  await refreshed;
  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveValue('open');
});

test('a crashed screen offers a reload, and the other areas keep working', async ({ page, standIn }) => {
  await (await quietShop(standIn.url)).customerWrites('Hello?');
  const unreadable = { items: [{ id: 'broken', version: 1 }], nextCursor: null };
  await page.route(/conversations\?/, (route) => route.fulfill({ json: unreadable }));
  await enterQuietShop(page, 'inbox');
  await expect(shown(page, 'This screen stopped working')).toBeVisible();

  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.getByRole('button', { name: 'Open: 1' }).click();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByRole('button', { name: /^Lena Hart/ })).toBeVisible();
});

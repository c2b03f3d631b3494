import { composerOf, enterQuietShop, quietShop } from '../support/conversation';
import { expect, shown, test } from '../support/fixtures';

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

test('the thread opens at its end, pages upward without a jump, and follows only near the end', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('The very first');
  for (let number = 1; number <= 70; number += 1) await chat.colleague('reply', `Reply ${number}.`);
  const heldPages = [];
  await page.route(/messages\?cursor/, (route) => heldPages.push(route));
  await enterQuietShop(page, chat.path);
  const { thread, button } = composerOf(page);
  await expect(thread.getByText('Reply 70.')).toBeInViewport();

  await chat.visitor.post('/messages', { body: 'Seen at once' });
  await expect(thread.getByText('Seen at once')).toBeInViewport();
  await expect(
    page.getByRole('status').filter({ hasText: 'New message from Lena Hart: Seen at once' }),
  ).toBeAttached();

  await expect(async () => {
    await thread.evaluate((scroller) => scroller.scrollTo({ top: -scroller.scrollHeight }));
    expect(heldPages).not.toEqual([]);
  }).toPass();
  const replies = thread.getByText(/^Reply \d+\.$/);
  const loaded = await replies.allTextContents();
  const oldestLoaded = thread.getByText(loaded[0]);
  const before = await topOf(oldestLoaded);
  await heldPages[0].continue();
  await expect(replies.nth(loaded.length)).toBeAttached();
  expect(await topOf(oldestLoaded)).toBe(before);

  await chat.visitor.post('/messages', { body: 'Arrived meanwhile' });
  await expect(button('New messages')).toBeVisible();
  expect(await topOf(oldestLoaded)).toBe(before);
  await button('New messages').click();
  await expect(thread.getByText('Arrived meanwhile')).toBeInViewport();
});

test('markup, emoji, right-to-left text and an unbroken word stay text, and break no layout', async ({
  page,
  standIn,
  context,
}) => {
  const markup =
    '<img src=x onerror=alert(1)> **bold** javascript:alert(1) https://shop.example/fern?a=1&b=2.';
  const word = 'W'.repeat(2000);
  const chat = await (
    await quietShop(standIn.url)
  ).customerWrites(markup, { name: `<b>${'Name'.repeat(25)}</b>` });
  for (const body of ['🌿👩‍👩‍👧', 'مرحبا، أين طلبي؟', word]) await chat.visitor.post('/messages', { body });
  for (const kind of ['reply', 'note']) await chat.colleague(kind, word);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({ width: 320, height: 568 });
  await enterQuietShop(page, chat.path);
  const { thread, button } = composerOf(page);

  await expect(thread.getByText(markup)).toBeAttached();
  await expect(thread.locator('img, b')).toHaveCount(0);
  await expect(thread.getByRole('link')).toHaveAttribute('href', 'https://shop.example/fern?a=1&b=2');
  await expect(thread.getByText('مرحبا')).toHaveCSS('direction', 'rtl');

  const note = page.getByTestId('message-note');
  const folded = (await note.boundingBox()).height;
  await note.getByRole('button', { name: 'Show more' }).click();
  expect((await note.boundingBox()).height).toBeGreaterThan(3 * folded);
  for (const text of await thread.getByText(word).all()) {
    const { x, width } = await text.boundingBox();
    expect([x >= 0, x + width <= 320]).toEqual([true, true]);
  }
  await expect(button('Resolve')).toBeInViewport({ ratio: 1 });

  await button('Copy message').first().click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(markup);
});

test('colleagues see each other, and a reply that overtakes a draft is shown before it is sent', async ({
  page,
  standIn,
  browser,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  const managerPage = await browser.newPage();
  await enterQuietShop(page, chat.path);
  await enterQuietShop(managerPage, chat.path, 'manager');
  const [agent, manager] = [composerOf(page), composerOf(managerPage)];
  await expect(shown(page, 'Sam is viewing')).toBeVisible();
  await expect(shown(managerPage, 'Maya is viewing')).toBeVisible();

  await agent.reply.fill('My answer');
  await expect(shown(managerPage, 'Maya is typing a reply')).toBeVisible();
  await manager.reply.fill('Their answer');
  await manager.send.click();
  await expect(shown(page, 'Sam Okafor replied while you were writing: “Their answer”')).toBeVisible();
  await agent.send.click();
  await agent.button('Keep editing').click();
  expect(await chat.seen()).toEqual(['Hello?', 'Their answer']);
  await agent.send.click();
  await agent.button('Send anyway').click();
  await expect.poll(chat.seen).toEqual(['Hello?', 'Their answer', 'My answer']);

  await expect(page.getByRole('combobox', { name: 'Assignee' })).toHaveCount(0);
  await managerPage.getByRole('combobox', { name: 'Assignee' }).selectOption({ label: 'Maya Costa' });
  await expect(agent.thread).toContainText('Sam Okafor assigned this to Maya Costa');
  await managerPage.close();
  await expect(shown(page, /^Sam is /)).toHaveCount(0);
});

test('Resolve has Undo, and Mark unread lasts until the conversation is opened again', async ({
  page,
  standIn,
}) => {
  const { manager, customerWrites } = await quietShop(standIn.url);
  const chat = await customerWrites('Thanks!');
  const isUnread = async () => (await manager.get(`/${chat.path}`)).unread;
  await enterQuietShop(page, 'inbox');
  await page.getByRole('button', { name: /^Lena Hart, unread/ }).click();
  const { thread, button } = composerOf(page);
  const status = page.getByRole('combobox', { name: 'Status' });
  await expect.poll(isUnread).toBe(false);

  await status.selectOption('pending');
  await expect(thread).toContainText('marked this as pending');
  await button('Resolve').click();
  await expect(status).toHaveValue('resolved');
  await button('Undo').click();
  await expect(thread.getByText('marked this as pending')).toHaveCount(2);

  await button('Mark unread').click();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await page.getByRole('radio', { name: 'Pending, 1' }).click();
  await page.getByRole('button', { name: /^Lena Hart, unread/ }).click();
  await expect.poll(isUnread).toBe(false);
});

test('search finds a note whatever its accents, and the customer can be corrected from the header', async ({
  page,
  standIn,
}) => {
  const { customerWrites } = await quietShop(standIn.url);
  await (await customerWrites('Hello', {})).colleague('note', 'Wants the Crème glaze');
  await customerWrites('Something else');
  await enterQuietShop(page, 'inbox');
  await expect(page.getByRole('button', { name: /^Lena Hart/ })).toBeVisible();

  await page.getByRole('searchbox').fill('CREME gla');
  await expect(page.getByRole('button', { name: /^Lena Hart/ })).toHaveCount(0);
  await page.getByRole('button', { name: /Note: Wants the Crème glaze/ }).click();
  await page.getByRole('button', { name: /customer details/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë Park');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Zoë Park' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Zoë Park, customer details' })).toBeVisible();
});

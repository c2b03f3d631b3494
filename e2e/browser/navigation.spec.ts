import { apiAs, EMPTY_SHOP, SAMPLE_SHOP } from '../support/api';
import { DESKTOP } from '../support/chromium';
import { composerOf, enterQuietShop, quietShop } from '../support/conversation';
import { expect, shown, signIn, test } from '../support/fixtures';

const tab = (page, name) => page.getByRole('tab', { name });
const conversationRows = (page) => page.getByRole('button', { name: /, (AI|Human)$/ });

test('acceptance check 1: a new workspace shows zero counts, and empty states that say what to do', async ({
  page,
}) => {
  await signIn(page, 'manager', { workspace: EMPTY_SHOP });
  for (const name of [
    'Open: 0',
    'Unassigned: 0',
    'Orders today: 0',
    'Revenue today: $0.00',
    'Low stock: 0',
  ]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
  await tab(page, 'Inbox').click();
  await expect(page.getByRole('button', { name: 'Connect a channel' })).toBeVisible();
  await tab(page, 'Orders').click();
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
  await tab(page, 'Products').click();
  await expect(page.getByRole('heading', { name: 'No products yet' })).toBeVisible();
});

test('a tab keeps its filter and scroll, and a tap on the active tab goes to the top', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await signIn(page, 'agent', { path: 'inbox' });
  const resolved = page.getByRole('radio', { name: /^Resolved/ });
  await resolved.click();
  await expect(resolved).toBeChecked();
  const rowNamed = async (index) =>
    page.getByRole('button', { name: await conversationRows(page).nth(index).getAttribute('aria-label') });
  const [first, later] = [await rowNamed(0), await rowNamed(5)];
  await later.scrollIntoViewIfNeeded();
  await expect(first).not.toBeInViewport();

  await later.click();
  await page.goBack();
  await tab(page, 'Products').click();
  await tab(page, 'Inbox').click();
  await expect(resolved).toBeChecked();
  await expect(later).toBeInViewport();
  await expect(first).not.toBeInViewport();

  await tab(page, 'Inbox').click();
  await expect(first).toBeInViewport();
  await page.reload();
  await expect(resolved).toBeChecked();
});

test('an Overview card opens exactly the conversations that it counts, whatever was searched before', async ({
  page,
  standIn,
}) => {
  const { manager, customerWrites } = await quietShop(standIn.url);
  const [taken, waiting, done] = [
    await customerWrites('a'),
    await customerWrites('b'),
    await customerWrites('c'),
  ];
  await customerWrites('d');
  await manager.patch(`/${taken.path}`, { assigneeId: manager.workspace.memberId });
  await manager.patch(`/${waiting.path}`, { status: 'pending' });
  await manager.patch(`/${done.path}`, { status: 'resolved' });
  await enterQuietShop(page, 'inbox');
  await page.getByRole('searchbox').fill('nothing like this');
  await expect(shown(page, 'Nothing found')).toBeVisible();

  for (const [card, previews] of [
    ['Unassigned: 2', [/, d,/, /, b,/]],
    ['Open: 2', [/, d,/, /, a,/]],
  ]) {
    await tab(page, 'Overview').click();
    await page.getByRole('button', { name: card }).click();
    for (const name of previews) await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(conversationRows(page)).toHaveCount(2);
  }
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('a wide window shows list and thread side by side, and its link works on a phone', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  await page.setViewportSize(DESKTOP);
  await enterQuietShop(page, 'inbox');
  const { reply, thread } = composerOf(page);

  await conversationRows(page).click();
  await reply.fill('Hello Lena');
  await reply.press('Meta+Enter');
  await expect(page.getByRole('button', { name: /Reply: Hello Lena/ })).toBeVisible();
  await expect.poll(chat.seen).toEqual(['Hello?', 'Hello Lena']);

  await page.getByRole('button', { name: /customer details/ }).click();
  await tab(page, 'Inbox').click();
  await expect(thread).toBeVisible();

  const link = page.url();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(link);
  await expect(thread).toContainText('Hello Lena');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(conversationRows(page)).toBeVisible();
});

test('Back from a screen that was opened by its link goes to that screen’s area', async ({
  page,
  standIn,
}) => {
  const manager = await apiAs(standIn.url, 'manager');
  const firstOf = async (list) => `${list}/${(await manager.get(`/${list}`)).items[0].id}`;
  await signIn(page, 'manager');

  for (const [path, area] of [
    [await firstOf('conversations'), 'Inbox'],
    [await firstOf('orders'), 'Orders'],
    [await firstOf('products'), 'Products'],
    ['channels', 'More'],
  ]) {
    await page.goto(`${standIn.url}/app/${path}`);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(tab(page, area)).toHaveAttribute('aria-selected', 'true');
  }
});

test('a change of role closes what it forbids, and removal closes the workspace, both live', async ({
  page,
  standIn,
}) => {
  const [owner, manager] = [await apiAs(standIn.url, 'owner'), await apiAs(standIn.url, 'manager')];
  const member = `/members/${manager.workspace.memberId}`;
  await signIn(page, 'manager', { path: 'more' });
  await page.getByRole('button', { name: 'Channels' }).click();
  await expect(page.getByRole('heading', { name: 'Channels' })).toBeVisible();

  await owner.patch(member, { role: 'agent' });
  await expect(shown(page, `Agent at ${SAMPLE_SHOP}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Channels' })).toHaveCount(0);

  await owner.delete(member);
  await expect(shown(page, EMPTY_SHOP)).toBeVisible();
  await expect(page.getByText(SAMPLE_SHOP)).toHaveCount(0);
});

test('switching workspace leaves none of its data on screen, and signing out none in storage', async ({
  page,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await signIn(page, 'agent', { path: 'inbox' });
  await page
    .getByRole('button', { name: /^Ines Duarte/ })
    .first()
    .click();
  await composerOf(page).reply.fill('A private draft');
  await expect.poll(stored).toMatch(/(?=.*Ines Duarte)(?=.*A private draft)/);
  await page.getByRole('button', { name: 'Back' }).click();

  async function openSettings() {
    await tab(page, 'More').click();
    await page.getByRole('button', { name: 'Settings', exact: true }).click();
  }
  await openSettings();
  await page.getByRole('button', { name: EMPTY_SHOP }).click();
  await page.getByRole('button', { name: 'Open: 0' }).click();
  await expect(shown(page, 'No conversations yet')).toBeVisible();
  await expect(page.getByText('Ines Duarte')).toHaveCount(0);

  await openSettings();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in as agent' })).toBeVisible();
  await expect.poll(stored).toBe('{}');
});

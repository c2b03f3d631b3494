import type { Page } from '@playwright/test';
import { apiAs, EMPTY_SHOP } from '../support/api';
import { composerOf, enterQuietShop, quietShop } from '../support/conversation';
import { expect, shown, test } from '../support/fixtures';

const RETURNS = 'You can return any unused item within 30 days.';
const SHIPPING = 'Shipping costs $6 and takes three days.';
const QUESTION = 'Can I return an unused pot?';

async function assistedShop(url: string, settings = {}) {
  const shop = await quietShop(url);
  const { manager, channel } = shop;
  const content = `# Returns\n${RETURNS}\n\n# Shipping\n${SHIPPING}`;
  const source = await manager.post('/knowledge-sources', { kind: 'text', title: 'Policies', content });
  await expect.poll(async () => (await manager.get(`/knowledge-sources/${source.id}`)).state).toBe('ready');
  const links = { sourceIds: [source.id], channelIds: [channel.id] };
  const assistant = await manager.post('/assistants', { name: 'Ivy', ...links, ...settings });
  return { ...shop, assistant, creditsUsed: async () => (await manager.get('')).creditsUsed };
}

const cardOf = (page: Page) => page.getByRole('group', { name: 'AI suggestion' });

test('acceptance check 6: a new message gets a suggestion for one credit, and Use fills the composer without sending', async ({
  page,
  standIn,
}) => {
  const { customerWrites, creditsUsed } = await assistedShop(standIn.url);
  const { path, visitor, seen } = await customerWrites('Do you repair bicycles?');
  await enterQuietShop(page, path);
  await expect(cardOf(page)).toContainText('No source matched');
  expect(await creditsUsed()).toBe(1);
  const { button, reply, send } = composerOf(page);
  await reply.fill('No, sorry.');
  await send.click();
  await expect.poll(seen).toHaveLength(2);

  await visitor.post('/messages', { body: QUESTION });
  await page.getByRole('button', { name: /^Source: Policies.*Returns/ }).click();
  await expect(page.getByRole('dialog')).toContainText(RETURNS);
  await page.keyboard.press('Escape');
  await button('Use').click();

  await expect(reply).toHaveValue(`Hi Lena,\n\n${RETURNS}`);
  await expect(reply).not.toBeFocused();
  expect(await seen()).toHaveLength(3);
  expect(await creditsUsed()).toBe(2);
});

test('acceptance check 7: an approved answer goes out by itself, but not after a switch to Human', async ({
  page,
  standIn,
}) => {
  const { customerWrites, manager } = await assistedShop(standIn.url, { autoReply: true });
  const first = await customerWrites(QUESTION);
  await enterQuietShop(page, first.path);
  const { button, send, thread } = composerOf(page);
  await button('Use').click();
  await send.click();
  await expect.poll(first.seen).toHaveLength(2);

  const { path, visitor, seen } = await customerWrites(QUESTION, { name: 'Omar Aziz' });
  await page.goto(`/app/${path}`);
  await expect(thread).toContainText(RETURNS);
  await page.getByRole('switch', { name: 'AI handling' }).click();
  await expect.poll(async () => (await manager.get(`/${path}`)).handler).toBe('human');

  await visitor.post('/messages', { body: QUESTION });
  await button('Suggest a reply').click();
  await expect(cardOf(page)).toContainText(RETURNS);
  expect(await seen()).toEqual([QUESTION, `Hi Omar,\n\n${RETURNS}`, QUESTION]);
});

test('Edit keeps typed text, and another answer costs no credit', async ({ page, standIn }) => {
  const { customerWrites, creditsUsed } = await assistedShop(standIn.url);
  await enterQuietShop(page, (await customerWrites(QUESTION)).path);
  const { button, reply, switchTo } = composerOf(page);
  await reply.fill('Good question.');
  await switchTo('Note');
  await button('Edit').click();
  await expect(reply).toBeFocused();
  await expect(reply).toHaveValue(new RegExp(`^Good question.\\s+Hi Lena,\\s+${RETURNS}`));

  await page.goto(`/app/${(await customerWrites(QUESTION, {})).path}`);
  await button('Other answers').click();
  await page.getByLabel('Search the knowledge').fill('shiping');
  await page.getByRole('button', { name: /^Use Policies.*Shipping/ }).click();
  await expect(reply).toHaveValue(`Hi,\n\n${SHIPPING}`);
  expect(await creditsUsed()).toBe(2);
});

test('a card that one member discards settles for the other, and the last credit leaves replies manual', async ({
  page,
  browser,
  standIn,
}) => {
  const { customerWrites } = await assistedShop(standIn.url);
  await (await apiAs(standIn.url, 'owner', EMPTY_SHOP)).patch('', { creditsTotal: 1 });
  const { path, seen } = await customerWrites(QUESTION);
  const colleague = await browser.newPage();
  await Promise.all([enterQuietShop(page, path), enterQuietShop(colleague, path, 'manager')]);
  await expect(cardOf(page)).toBeVisible();

  await composerOf(colleague).button('Discard').click();
  await expect(cardOf(page)).toBeHidden();
  await colleague.close();

  await expect(shown(page, 'No credits left')).toBeVisible();
  await composerOf(page).reply.fill('Of course.');
  await composerOf(page).send.click();
  await expect.poll(seen).toEqual([QUESTION, 'Of course.']);
});

test('a manager tries a question for free', async ({ page, standIn }) => {
  const { assistant, creditsUsed } = await assistedShop(standIn.url);
  await enterQuietShop(page, `assistants/${assistant.id}`, 'manager');
  await page.getByRole('textbox', { name: 'Try a question' }).fill('How much does shipping cost?');
  await page.getByRole('button', { name: 'Show the draft' }).click();
  await expect(shown(page, SHIPPING)).toBeVisible();
  await expect(shown(page, 'Built-in drafter')).toBeVisible();
  expect(await creditsUsed()).toBe(0);
});

import type { Page } from '@playwright/test';
import { apiAs, jsonClient } from '../support/api';
import { expect, shown, signIn, test } from '../support/fixtures';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function stockTrowels(url: string) {
  const api = await apiAs(url, 'manager');
  const { id } = await api.post('/products', {
    name: 'Trowel',
    sku: 'TROWEL',
    priceCents: 900,
    stock: 3,
    lowStockAt: 1,
  });
  return {
    ...api,
    id,
    order: { source: 'online', items: [{ productId: id, qty: 1 }], customerName: 'Rui Melo' },
    stock: async () => (await api.get(`/products/${id}`)).stock,
  };
}

async function addToCart(page: Page): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search products to add' }).fill('trowel');
  await page.getByRole('button', { name: /^Trowel/ }).click();
}

test('acceptance check 8: a cash sale makes a paid, fulfilled order and leaves the product low', async ({
  page,
  standIn,
}) => {
  const api = await stockTrowels(standIn.url);
  await signIn(page, 'agent', { path: 'more' });
  await press(page, 'POS');
  await addToCart(page);
  await press(page, 'One more Trowel');
  await page.getByRole('textbox', { name: 'Discount' }).fill('10');
  await press(page, 'One fewer Trowel');
  await expect(page.getByRole('button', { name: 'Complete sale' })).toBeDisabled();
  await press(page, 'One more Trowel');
  await press(page, 'Complete sale');

  await press(page, 'View order');
  for (const text of [/^Paid$/, /^Delivered$/, /^Cash$/, /^\$8\.00$/])
    await expect(shown(page, text).first()).toBeVisible();
  await page.goto(`/app/products/${api.id}`);
  await expect(shown(page, /^1 in stock/)).toBeVisible();
  await expect(shown(page, /^Low stock$/)).toBeVisible();
});

test('a sale whose answer is lost is made once, across a restart, after the oversell warning', async ({
  page,
  standIn,
}) => {
  const api = await stockTrowels(standIn.url);
  await signIn(page, 'agent', { path: 'pos' });
  await addToCart(page);
  for (let more = 0; more < 3; more++) await press(page, 'One more Trowel');
  await press(page, 'Complete sale');
  await expect(shown(page, 'Sell more than is in stock?')).toBeVisible();
  expect(await api.stock()).toBe(3);

  await page.route('**/orders', (route) => route.fetch().then(() => route.abort('timedout')), { times: 1 });
  await press(page, 'Sell anyway');
  await expect(shown(page, 'This sale may have gone through')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'One more Trowel' })).toBeDisabled();
  await press(page, 'Retry');

  await expect(shown(page, 'Sold for $36.00')).toBeVisible();
  await expect(shown(page, 'The cart is empty')).toBeVisible();
  expect(await api.stock()).toBe(-1);
});

test('acceptance check 9: a packed order is cancelled back into stock, and a shipped one cannot be', async ({
  page,
  standIn,
}) => {
  const api = await stockTrowels(standIn.url);
  const [first, second] = [await api.post('/orders', api.order), await api.post('/orders', api.order)];
  await signIn(page, 'manager', { path: 'orders?filter=unfulfilled' });
  await page.getByRole('searchbox').fill('melo');

  await press(page, new RegExp(`#${first.number}`));
  await press(page, 'Mark packed');
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeEnabled();
  await press(page, 'Mark shipped');
  await page.getByRole('textbox', { name: 'Tracking number' }).fill('AB123');
  await press(page, 'Ship order');
  await expect(shown(page, 'AB123')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Rui Melo/ })).toHaveCount(1);
  await press(page, new RegExp(`#${second.number}`));
  await press(page, 'Mark packed');
  await press(page, 'Cancel order');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect.poll(api.stock).toBe(2);
});

test("acceptance check 10: an order sent with the shop's new key raises an alert that opens it", async ({
  page,
  standIn,
}) => {
  const api = await stockTrowels(standIn.url);
  await page.context().grantPermissions(['notifications']);
  await signIn(page, 'manager', { path: 'more' });
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'New-order notifications' }).click();
  await expect(page.getByRole('switch', { name: 'New-order notifications' })).toBeChecked();
  await press(page, 'Back');
  await press(page, 'API keys');
  await page.getByRole('textbox', { name: 'Name' }).fill('Web shop');
  await press(page, 'Create key');
  const key = await shown(page, /^shop\./).innerText();
  const shop = jsonClient(`${standIn.url}/workspaces/${api.workspace.id}`, key);

  const { number } = await shop.post('/orders', api.order);
  await expect(shown(page, `New order #${number}: Rui Melo, $9.00`)).toBeVisible();
  await press(page, 'Open order');
  await expect(page.getByRole('heading', { name: `Order #${number}` })).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Revoke Web shop');
  await press(page, 'Revoke');
  await expect(page.getByRole('button', { name: 'Revoke Web shop' })).toHaveCount(0);
  await expect(shop.get('/products')).rejects.toThrow('401');

  await page.goto('/app/orders/gone');
  await expect(shown(page, 'Order not found')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
});

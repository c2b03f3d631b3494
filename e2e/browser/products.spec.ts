import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { apiAs } from '../support/api';
import { expect, shown, signIn, test } from '../support/fixtures';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

test('acceptance checks 3 and 4: with no camera the scanner offers settings, and a typed code can become a product', async ({
  page,
}) => {
  await signIn(page, 'manager', { path: 'scanner' });
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Code', exact: true });
  await field.pressSequentially('123\n');
  await expect(shown(page, 'A code is 4 to 32 digits or letters')).toBeVisible();
  await field.pressSequentially('45678\n');
  await expect(field).toBeFocused();
  await press(page, 'Create product with this code');

  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('12345678');
});

test('a product is adjusted, given photos, edited during a sale and deleted', async ({ page, standIn }) => {
  const api = await apiAs(standIn.url, 'manager');
  const { id } = await api.post('/products', { name: 'Trowel', sku: 'TROWEL', priceCents: 900, stock: 3 });
  const imageIds = async () =>
    (await api.get(`/products/${id}`)).images.map((image: { id: string }) => image.id);
  await signIn(page, 'manager', { path: `products/${id}` });

  await press(page, 'Adjust stock');
  await page.getByRole('radio', { name: 'Remove' }).click();
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('4');
  await press(page, 'Save');
  await expect(shown(page, 'Stock is 3, and cannot go below 0')).toBeVisible();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1');
  await press(page, 'Save');
  await expect(shown(page, '−1 to 2')).toBeVisible();

  const buffer = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Library');
  await (
    await chooser
  ).setFiles(
    [buffer, buffer, Buffer.from('text')].map((bytes) => ({
      name: 'a.png',
      mimeType: 'image/png',
      buffer: bytes,
    })),
  );
  await expect(shown(page, 'That file is not a picture')).toBeVisible();
  const [first, second] = await imageIds();
  await press(page, 'Photo 2 of 2');
  await press(page, 'Move earlier');
  await expect.poll(imageIds).toEqual([second, first]);
  await press(page, 'Delete photo');
  await press(page, 'Delete');
  await expect.poll(imageIds).toEqual([first]);

  await press(page, 'Edit product');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hand trowel');
  await api.post('/orders', { source: 'pos', items: [{ productId: id, qty: 1 }], paymentMethod: 'cash' });
  await press(page, 'Save');
  await expect(shown(page, 'Hand trowel').last()).toBeVisible();
  expect(await api.get(`/products/${id}`)).toMatchObject({ name: 'Hand trowel', stock: 1, priceCents: 900 });

  await press(page, 'Edit product');
  await press(page, 'Delete product');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: /Monstera/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /trowel/ })).toHaveCount(0);
});

test("Overview's low-stock card follows stock, and opens exactly the list that it counts", async ({
  page,
  standIn,
}) => {
  const api = await apiAs(standIn.url, 'manager');
  await signIn(page, 'agent', { path: 'products?filter=low-stock' });
  const rows = page.getByRole('button', { name: /in stock/ });
  await expect(rows).toHaveCount(4);
  await page.getByRole('searchbox').fill('perlite');
  await expect(rows).toHaveCount(1);

  await page.getByRole('tab', { name: 'Overview' }).click();
  await api.post('/products', { name: 'Trowel', sku: 'TROWEL', priceCents: 900 });
  await page.getByRole('button', { name: /Low stock\W+5/ }).click();

  await expect(rows).toHaveCount(5);
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

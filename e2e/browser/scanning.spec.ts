import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiAs, EMPTY_SHOP } from '../support/api';
import { filmBarcode, withCamera } from '../support/fakeCamera';
import { expect, shown, signIn, test } from '../support/fixtures';

/** Chromium reads it each time that the camera starts. Each worker has its own. */
const film = join(tmpdir(), `barcode-${process.pid}.y4m`);

test.use({ launchOptions: withCamera(film) });
test.describe.configure({ mode: 'default' });
test.afterEach(() => rmSync(film, { force: true }));

test('acceptance check 2: a created product is listed, and the camera opens it by its EAN-13', async ({
  page,
  standIn,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await filmBarcode(film, 'ean13', '4006381333931');
  await signIn(page, 'manager', { path: 'products', workspace: EMPTY_SHOP });
  await expect(shown(page, 'No products yet')).toBeVisible();

  await page.getByRole('button', { name: 'New product' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Highlighter');
  await page.getByRole('textbox', { name: 'Price' }).fill('1,234');
  await page.getByRole('textbox', { name: 'SKU' }).fill('PEN-1');
  await page.getByRole('textbox', { name: 'Barcode' }).fill('4006381333931');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Do you mean 1234 or 1.23?')).toBeVisible();
  await page.getByRole('textbox', { name: 'Price' }).fill('12,50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Highlighter \$12\.50/ })).toBeVisible();

  await page.getByRole('button', { name: 'Scan a code' }).click();
  await expect(page.getByRole('heading', { name: 'Product', exact: true })).toBeVisible();
  await expect(shown(page, '4006381333931')).toBeVisible();

  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  expect([...hosts]).toEqual([standIn.url]);
});

test('the camera puts a UPC-A, a Code128 and a QR code in the cart', async ({ page, standIn }) => {
  const api = await apiAs(standIn.url, 'manager', EMPTY_SHOP);
  const codes = { upca: '036000291452', code128: 'Fern-0042', qrcode: 'https://example.com/p?id=7' };
  await signIn(page, 'agent', { path: 'pos', workspace: EMPTY_SHOP });

  for (const [symbology, barcode] of Object.entries(codes)) {
    await api.post('/products', { name: symbology, sku: symbology, barcode, priceCents: 100 });
    await filmBarcode(film, symbology, barcode);
    await page.getByRole('button', { name: 'Scan a code' }).click();
    await expect(page.getByRole('button', { name: `One more ${symbology}` })).toBeVisible();
    await page.getByRole('button', { name: 'Stop scanning' }).click();
  }
});

import { expect, shown, signIn, test } from '../support/fixtures';

const workspace = 'Empty shop';

test('a manager connects a web chat, copies its link, renames it and disables it', async ({
  page,
  context,
  standIn,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, 'manager', { path: 'channels', workspace });
  await expect(shown(page, 'No channels yet')).toBeVisible();
  await page.getByRole('button', { name: 'Connect a channel' }).first().click();

  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await expect(shown(page, /needs a gateway that your team runs/)).toBeVisible();
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'IMAP server' }).fill('imap.example.com:993');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(shown(page, /IMAP server must be a name/)).toBeVisible();

  await page.getByRole('radio', { name: 'Web chat' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('button', { name: 'Copy chat link' }).click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toContain(`${standIn.url}/chat/`);
  expect((await fetch(link)).status).toBe(200);
  await expect(shown(page, `<script src="${link}/embed.js" async></script>`)).toBeVisible();

  await page.getByRole('button', { name: 'Edit settings' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Storefront');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('switch', { name: /Enabled/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Storefront.*Disabled/ })).toBeVisible();
});

test('a lead is created, moved to another stage and converted', async ({ page }) => {
  await signIn(page, 'manager', { path: 'leads', workspace });
  await page.getByRole('button', { name: 'New lead' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rui Santos');
  await page.getByRole('textbox', { name: 'Contact' }).fill('rui@customer.example');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: /Rui Santos.*New/ }).click();
  await page.getByRole('radio', { name: 'Qualified' }).click();
  await expect(page.getByRole('button', { name: 'Convert to conversation' })).toBeDisabled();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('radio', { name: 'New' }).click();
  await expect(shown(page, 'No new leads')).toBeVisible();

  await page.getByRole('radio', { name: 'Qualified' }).click();
  await page.getByRole('button', { name: /Rui Santos/ }).click();
  await page.getByRole('button', { name: 'Convert to conversation' }).click();
  await expect(shown(page, /Converted from a lead/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Open conversation' })).toBeVisible();
});

import { expect, shown, signIn, test } from '../support/fixtures';

test('a saved reply is created, changed and deleted, and typed text is not left without a question', async ({
  page,
}) => {
  await signIn(page, 'agent', { path: 'more', workspace: 'Empty shop' });
  await page.getByRole('button', { name: 'Saved replies' }).click();
  await expect(shown(page, 'No saved replies yet')).toBeVisible();

  await page.getByRole('button', { name: 'New saved reply' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Opening hours');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(shown(page, 'Body is required')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: 'Body' }).fill('We open at nine.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: /Opening hours/ }).click();

  await page.getByRole('textbox', { name: 'Body' }).fill('We open at ten.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /We open at ten/ }).click();

  await page.getByRole('button', { name: 'Delete saved reply' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(shown(page, 'No saved replies yet')).toBeVisible();
});

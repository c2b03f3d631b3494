import type { Page } from '@playwright/test';
import type { Role } from '@support/domain';
import { apiAs, EMPTY_SHOP, SAMPLE_SHOP } from '../support/api';
import { expect, shown, signIn, test } from '../support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

const GUARDED = ['Billing status', 'Channels', 'Assistants'];
const VISIBLE: Record<Role, string[]> = { owner: GUARDED, manager: ['Channels', 'Assistants'], agent: [] };

for (const [role, visible] of Object.entries(VISIBLE)) {
  test(`acceptance check 11: More shows ${visible.join(', ') || 'none of the three'} to the ${role}`, async ({
    page,
  }) => {
    await signIn(page, role as Role, { path: 'more' });
    await expect(button(page, 'Settings')).toBeVisible();
    for (const entry of GUARDED)
      await expect(button(page, entry)).toHaveCount(visible.includes(entry) ? 1 : 0);

    await page.goto('/app/billing');
    await expect(page.getByRole('heading', { level: 1 }).filter({ visible: true }).last()).toBeVisible();
    await expect(shown(page, 'Self-hosted')).toHaveCount(role === 'owner' ? 1 : 0);
  });
}

test('Activity is live, and an entry opens its target while that exists', async ({ page, standIn }) => {
  await signIn(page, 'manager', { path: 'activity', workspace: EMPTY_SHOP });
  await expect(shown(page, 'Nothing has happened yet')).toBeVisible();

  const agent = await apiAs(standIn.url, 'agent', EMPTY_SHOP);
  const { id } = await agent.post('/saved-replies', { title: 'Hours', body: 'We open at nine.' });
  await button(page, /Maya Costa created the saved reply “Hours”/).click();
  await expect(page.getByRole('textbox', { name: 'Body' })).toHaveValue('We open at nine.');

  await button(page, 'Back').last().click();
  await agent.delete(`/saved-replies/${id}`);
  await expect(shown(page, /deleted the saved reply/)).toBeVisible();
  await expect(button(page, /deleted the saved reply/)).toHaveCount(0);
});

test('an owner sets the allowance, changes a role, opens another workspace and switches back', async ({
  page,
  standIn,
}) => {
  await signIn(page, 'owner', { path: 'billing', workspace: EMPTY_SHOP });
  await button(page, 'Manage on web').click();
  await page.getByRole('textbox', { name: 'Credit allowance' }).fill('250');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(shown(page, '0 of 250')).toBeVisible();

  // The link that a phone opens names its workspace, which wins over the one that the browser had open.
  const sampleShop = await apiAs(standIn.url, 'owner');
  await page.goto(`/app/members?workspace=${sampleShop.workspace.id}`);
  await button(page, /Maya Costa/).click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await expect(page.getByRole('radio', { name: /^Manager/ })).toBeChecked();
  expect((await apiAs(standIn.url, 'agent')).workspace.role).toBe('manager');
  await button(page, 'Remove from workspace').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(button(page, /Sam Okafor/)).toBeVisible();
  await expect(button(page, /Maya Costa/)).toHaveCount(0);

  await page.goto('/app/new-workspace');
  await page.getByRole('textbox', { name: 'Workspace name' }).fill('Outlet');
  await button(page, 'Create workspace').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(shown(page, 'Owner at Outlet')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, SAMPLE_SHOP).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(shown(page, `Owner at ${SAMPLE_SHOP}`)).toBeVisible();
});

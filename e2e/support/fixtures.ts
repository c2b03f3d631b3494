import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, type Page } from '@playwright/test';
import type { Role } from '@support/domain';
import { SAMPLE_SHOP } from './api';
import { reservedPort } from './daemon';
import { startProduct, startStandIn, type Program } from './program';

export { expect } from '@playwright/test';

/** Each test has a stand-in of its own, and `page.goto('/app/…')` leads there. */
export const test = base.extend<{ standIn: Program }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  standIn: async ({}, use) => {
    const standIn = await startStandIn();
    await use(standIn);
    await standIn.stop('SIGKILL');
  },
  baseURL: ({ standIn }, use) => use(standIn.url),
});

/** The same on the built server, from an empty data folder. */
export const productTest = base.extend<{ server: Program & { restart(): Promise<void> } }>({
  // eslint-disable-next-line no-empty-pattern -- as above
  server: async ({}, use) => {
    const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'product-')), PORT: String(await reservedPort()) };
    let server = await startProduct(env);
    async function restart(): Promise<void> {
      await server.stop();
      server = await startProduct(env);
    }
    await use({ ...server, restart });
    await server.stop('SIGKILL');
    rmSync(env.DATA_DIR, { recursive: true });
  },
  baseURL: ({ server }, use) => use(server.url),
});

/** Opens `/app/<path>` and signs in to the stand-in. */
export async function signIn(
  page: Page,
  role: Role,
  { path = '', workspace = SAMPLE_SHOP } = {},
): Promise<void> {
  await page.goto(`/app/${path}`);
  await page.getByRole('button', { name: `Sign in as ${role}` }).click();
  await page.getByRole('button', { name: workspace }).click();
}

/** Text on the screen in view. Covered screens stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Every later version must open the data of every release. `npm run fixture` writes this release's. */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { jsonClient } from '../support/api';
import { runCommandLine, scratchFolder, serveForTest } from '../support/commandLine';
import { signInByHttp } from '../support/owner';

const FIXTURES = join(import.meta.dirname, 'fixtures');

/** Each list that the fixture fills, and the table whose rows it must still show. */
const LISTS = {
  activity: 'activity',
  assistants: 'assistants',
  channels: 'channels',
  conversations: 'conversations',
  'knowledge-sources': 'knowledgeSources',
  leads: 'leads',
  members: 'members',
  orders: 'orders',
  products: 'products',
  'saved-replies': 'savedReplies',
  'stock-moves': 'stockMoves',
};

function idsByTable(dataDir: string): Record<string, string[]> {
  const database = new Database(join(dataDir, 'workspace.sqlite'));
  const tables = [...Object.values(LISTS), 'messages', 'suggestions'];
  const ids = tables.map((table) => [table, database.prepare(`select id from "${table}"`).pluck().all()]);
  database.close();
  return Object.fromEntries(ids);
}

async function allOf(owner, path: string, cursor = '') {
  const { items, nextCursor } = await owner.get(`${path}?cursor=${encodeURIComponent(cursor)}`);
  return nextCursor ? [...items, ...(await allOf(owner, path, nextCursor))] : items;
}

it.each(readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.gz')))(
  'opens %s whole, and can go on from it',
  async (name) => {
    const env = { DATA_DIR: scratchFolder() };
    expect(await runCommandLine(['restore', join(FIXTURES, name)], env)).toMatchObject({ code: 0 });
    const stored = idsByTable(env.DATA_DIR);
    const { url } = await serveForTest(env);
    const owner = await signInByHttp(url);
    const { paths } = await jsonClient(url).get('/openapi.json');

    function expectAllRows(table: string, items: { id: string }[]): void {
      expect(stored[table].length, table).toBeGreaterThan(0);
      expect(
        items.map(({ id }) => id),
        table,
      ).toEqual(expect.arrayContaining(stored[table]));
    }

    for (const [list, table] of Object.entries(LISTS)) {
      expectAllRows(table, await allOf(owner, `/${list}`));
      if (!paths[`/workspaces/{workspaceId}/${list}/{id}`]) continue;
      for (const id of stored[table]) expect(await owner.get(`/${list}/${id}`)).toMatchObject({ id });
    }
    for (const part of ['messages', 'suggestions']) {
      const threads = await Promise.all(
        stored.conversations.map((id) => allOf(owner, `/conversations/${id}/${part}`)),
      );
      expectAllRows(part, threads.flat());
    }

    const photos = (await allOf(owner, '/products')).flatMap(({ images }) => images);
    expect(photos.length).toBeGreaterThan(0);
    for (const photo of photos) {
      const response = await fetch(new URL(photo.url, url), {
        headers: { authorization: `Bearer ${owner.token}` },
      });
      expect(response.headers.get('content-type')).toMatch(/^image\//);
    }

    const gateway = (await allOf(owner, '/channels')).find(({ type }) => type === 'whatsapp');
    expect(await owner.post(`/channels/${gateway.id}/secret`, {})).toEqual({
      secret: expect.stringMatching(/^whsec_/),
    });
    expect((await owner.get('/conversations?q=return')).items).not.toEqual([]);
    await owner.post(`/conversations/${stored.conversations[0]}/messages`, {
      kind: 'note',
      body: 'Still here',
    });
  },
);

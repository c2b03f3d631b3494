import { expect, it, vi } from 'vitest';
import { nextVersion } from '../db';
import { useServer } from '../testing';

const server = useServer();

// SQLite runs one transaction at a time, so it cannot deadlock.
it.runIf(process.env.TEST_DATABASE_URL)('two commands that deadlock both take effect, once', async () => {
  const team = await server.team();
  const versions = async () => (await team.owner.get('/members')).items.map(({ version }) => version);
  const [first, second] = (await team.owner.get('/members')).items;
  const [hasLocked, committed] = [vi.fn(), vi.fn()];

  const changeInOrder = (...members) =>
    team.run(async (tx) => {
      tx.afterCommit(committed);
      for (const { id } of members) {
        await tx.db.updateTable('members').set({ version: nextVersion }).where('id', '=', id).execute();
        hasLocked();
        await vi.waitUntil(() => hasLocked.mock.calls.length >= 2, { timeout: 15_000 });
      }
    });
  await Promise.all([changeInOrder(first, second), changeInOrder(second, first)]);

  expect((await versions()).slice(0, 2)).toEqual([first.version + 2, second.version + 2]);
  expect(committed).toHaveBeenCalledTimes(2);
});

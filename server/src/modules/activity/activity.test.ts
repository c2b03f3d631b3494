import { expect, it } from 'vitest';
import { runCommand } from '../../core';
import { useServer } from '../../testing';
import { recordActivity } from '.';

const server = useServer();

it('pages by when things happened, newest first, with no gap or repeat among entries of one moment', async () => {
  const { scope, manager, workspaceId } = await server.team();
  for (const [summary, day] of [
    ['b', '02'],
    ['c', '02'],
    ['e', '03'],
    ['a', '01'],
    ['d', '02'],
  ]) {
    await runCommand(
      scope,
      (tx) => recordActivity(tx, 'workspace.changed', workspaceId, summary),
      `2026-01-${day}T12:00:00.000Z`,
    );
  }

  const first = await manager.get('/activity', { limit: 2 });
  const rest = await manager.get('/activity', { cursor: first.nextCursor });

  expect([...first.items, ...rest.items].map(({ summary }) => summary).join('')).toBe('edcba');
  expect(rest.nextCursor).toBeNull();
});

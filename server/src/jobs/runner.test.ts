import { describe, expect, it, vi } from 'vitest';
import { modules } from '../modules';
import { useServer } from '../testing';
import { defineJob, handleJob, PermanentFailure } from '.';

const chore = defineJob('test.chore');
const behaviours = new Map();
const handler = handleJob(chore, {
  concurrency: 2,
  retryDelaysMs: [0, 0],
  run: (_scope, name) => behaviours.get(name).run(),
  giveUp: async (_tx, name, error) => behaviours.get(name).giveUp(error.message),
});
const server = useServer({ logLevel: 'silent' }, { modules: [...modules, { jobs: [handler] }] });

async function enqueue(name, run) {
  const behaviour = { run: vi.fn(run), giveUp: vi.fn() };
  behaviours.set(name, behaviour);
  const team = await server.team();
  await team.run((tx) => tx.enqueue(chore, name));
  await expect.poll(() => server.db.selectFrom('jobs').select('id').execute()).toEqual([]);
  return behaviour;
}

describe('a stored job', () => {
  it('is tried again after a failure, and commits its outcome once', async () => {
    const outcome = vi.fn(async () => undefined);
    const failures = [new Error('Not yet')];
    const { run, giveUp } = await enqueue('flaky', async () =>
      failures.length ? Promise.reject(failures.pop()) : outcome,
    );

    expect([run, outcome, giveUp].map((mock) => mock.mock.calls.length)).toEqual([2, 1, 0]);
  });

  it.each([
    ['its last try', new Error('Down'), 3],
    ['a permanent failure', new PermanentFailure('Down'), 1],
  ])('gives up after %s', async (name, error, tries) => {
    const { run, giveUp } = await enqueue(name, () => Promise.reject(error));

    expect(run).toHaveBeenCalledTimes(tries);
    expect(giveUp).toHaveBeenCalledExactlyOnceWith('Down');
  });

  it('commits nothing once another server has taken over its lease', async () => {
    const [overtaken, current] = [vi.fn(), vi.fn()];
    let isFirst = true;
    await enqueue('slow', async () => {
      if (!isFirst) return current;
      isFirst = false;
      await server.db
        .updateTable('jobs')
        .set({ attempts: 2, runAt: new Date(0).toISOString() })
        .execute();
      return overtaken;
    });

    expect(current).toHaveBeenCalledOnce();
    expect(overtaken).not.toHaveBeenCalled();
  });

  it('is rolled back with a command that fails, along with its events', async () => {
    const team = await server.team();
    const socket = await team.agent.listen();
    const ping = { name: 'ping', audience: 'workspace.read' };
    const failing = team.run(async (tx) => {
      await tx.enqueue(chore, 'never');
      tx.emit(ping, 'rolled back');
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    await team.run(async (tx) => tx.emit(ping, 'committed'));

    expect(await socket.next('ping')).toBe('committed');
    expect(await server.db.selectFrom('jobs').select('id').execute()).toEqual([]);
  });
});

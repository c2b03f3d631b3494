import { isDeadlock, newId } from '../db';
import { rooms } from './rooms';
import type { Scope, Tx } from './scope';

const MAX_TRIES = 3;

/**
 * Runs `work` as one transaction. Its events, and the waking of its jobs, wait for the commit.
 * Inside it use only `tx.db`, and make no network call: on SQLite everything else waits meanwhile.
 * When PostgreSQL undoes it to end a deadlock, it runs again.
 */
export async function runCommand<S extends Scope, Result>(
  scope: S,
  work: (tx: S & Tx) => Promise<Result>,
  now = new Date().toISOString(),
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await transact(scope, work, now);
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
      scope.services.log.warn({ err: error }, 'A command met a deadlock and runs again');
    }
  }
}

async function transact<S extends Scope, Result>(
  scope: S,
  work: (tx: S & Tx) => Promise<Result>,
  now: string,
): Promise<Result> {
  const { services, workspaceId } = scope;
  const actions: (() => void)[] = [];

  const result = await scope.db.transaction().execute((db) => {
    const tools: Omit<Tx, keyof Scope> = {
      now,
      afterCommit: (action) => void actions.push(action),
      emit({ name, audience }, payload) {
        actions.push(() => services.io.to(rooms.audience(workspaceId, audience)).emit(name, payload));
      },
      async enqueue({ name: kind }, payload, runAt = now) {
        const job = { id: newId(), workspaceId, kind, runAt, attempts: 0, isClaimed: false };
        await db
          .insertInto('jobs')
          .values({ ...job, payload: JSON.stringify(payload) })
          .execute();
        actions.push(() => services.jobBell.emit('ring', kind));
      },
      async raise(signal, payload) {
        for (const reaction of services.reactions) {
          if (reaction.signal === signal) await reaction.react(tx, payload);
        }
      },
    };
    const tx: S & Tx = { ...scope, ...tools, db };
    return work(tx);
  });

  for (const action of actions) action();
  return result;
}

/**
 * Closes a room's sockets after the commit. Each app then connects again, gets the access that it
 * has by then (or none), and fetches everything anew.
 */
export function readmit(tx: Tx, room: string): void {
  tx.afterCommit(() => tx.services.io.in(room).disconnectSockets());
}

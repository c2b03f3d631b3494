import { setImmediate as nextTurn } from 'node:timers/promises';
import { runCommand, scopeOf, type Runtime } from '../core';
import { isPostgres } from '../db';
import { PermanentFailure, type JobHandler, type JobOutcome } from './job';
import * as queue from './queue';

const POLL_MS = 1000;
/** A job that takes the process down with it never reaches its handler's own limit. */
const MAX_CLAIMS = 25;

async function perform(runtime: Runtime, handler: JobHandler, job: queue.ClaimedJob): Promise<void> {
  const scope = scopeOf(runtime, job.workspaceId);
  const finish = (outcome: JobOutcome | undefined) =>
    runCommand(scope, async (tx) => (await queue.remove(tx.db, job)) && outcome?.(tx));

  try {
    if (job.attempts > MAX_CLAIMS) throw new PermanentFailure('It was interrupted too many times');
    await finish(await handler.run(scope, job.payload));
  } catch (thrown) {
    const error = thrown instanceof Error ? thrown : new Error(String(thrown));
    const delay = error instanceof PermanentFailure ? undefined : handler.retryDelaysMs[job.attempts - 1];
    runtime.services.log.warn({ err: error, kind: job.kind, attempt: job.attempts }, 'A job failed');
    if (delay === undefined) await finish(async (tx) => handler.giveUp?.(tx, job.payload, error));
    else await queue.postpone(runtime.db, job, delay);
  }
}

/** Runs stored jobs until the returned function is called, which waits for those under way. */
export async function startJobs(runtime: Runtime, handlers: JobHandler[]): Promise<() => Promise<void>> {
  const { db, services } = runtime;
  const lanes = new Map(handlers.map((handler) => [handler.kind.name, { handler, workers: 0, rings: 0 }]));
  const underWay = new Set<Promise<unknown>>();
  let isStopped = false;

  function track(work: Promise<unknown>): void {
    const tracked = work
      .catch((err: unknown) => services.log.error({ err }, 'The job queue is out of reach'))
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
  }

  async function work(kind: string): Promise<void> {
    const lane = lanes.get(kind);
    if (!lane) return;
    lane.rings += 1;
    if (lane.workers >= lane.handler.concurrency) return;

    lane.workers += 1;
    try {
      while (!isStopped) {
        const ringsSeen = lane.rings;
        const job = await queue.claim(db, kind);
        if (job) {
          const heartbeat = setInterval(() => track(queue.extendLease(db, job)), queue.LEASE_MS / 3);
          await perform(runtime, lane.handler, job).finally(() => clearInterval(heartbeat));
          await nextTurn();
        } else if (ringsSeen === lane.rings) break;
      }
    } finally {
      lane.workers -= 1;
    }
  }

  // On the next turn, so that the command that rang can answer first.
  const wake = (kind: string) => track(nextTurn().then(() => work(kind)));
  const poll = () => track(queue.dueKinds(db).then((kinds) => kinds.forEach(wake)));

  if (!isPostgres(db)) await queue.releaseAll(db);
  services.jobBell.on('ring', wake);
  const timer = setInterval(poll, POLL_MS);
  poll();

  return async () => {
    isStopped = true;
    clearInterval(timer);
    await Promise.all(underWay);
  };
}

import type { JobKind, Scope, Tx } from '../core';

/** What a job stores when it is done. It commits together with the job's removal, so exactly once. */
export type JobOutcome = (tx: Tx) => Promise<unknown>;

export interface JobHandler<Payload = unknown> {
  kind: JobKind<Payload>;
  /** How many of this kind one server runs at a time. */
  concurrency: number;
  /** The wait before each further try; its length bounds the retries. */
  retryDelaysMs: readonly number[];
  /** The slow part, outside any transaction. After a crash it runs again. */
  run(scope: Scope, payload: Payload): Promise<JobOutcome | undefined>;
  /** Runs when the last try has failed. */
  giveUp?(tx: Tx, payload: Payload, error: Error): Promise<unknown>;
}

/** Thrown by a job for which another try cannot help. */
export class PermanentFailure extends Error {}

export const defineJob = <Payload>(name: string): JobKind<Payload> => ({ name });

export function handleJob<Payload>(
  kind: JobKind<Payload>,
  handler: Omit<JobHandler<Payload>, 'kind'>,
): JobHandler<Payload> {
  return { kind, ...handler };
}

import type { RefusalBody } from '@support/domain';

export const OFFLINE = "You're offline";

/** A request that did not succeed. `status` is missing when no answer came. */
export class RequestError extends Error {
  constructor(
    readonly body: RefusalBody,
    readonly status?: number,
  ) {
    super(body.message);
  }

  /** The server said no, so nothing was done. Otherwise the request may or may not have taken effect. */
  get isRefusal(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export const isRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError && error.isRefusal;
export const isNotFound = (error: unknown): boolean => isRefusal(error) && error.status === 404;

export function messageOf(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

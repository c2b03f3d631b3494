import type { RefusalBody } from '@support/domain';

/** A request that is turned down for a reason its sender can read. It rolls back the command. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

export const invalid = (message: string, field?: string) =>
  new Refusal(400, { code: 'invalid', message, field });

export const signedOut = () => new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue' });

export const forbidden = (message = 'Your role or this workspace does not allow that') =>
  new Refusal(403, { code: 'forbidden', message });

export const notFound = (subject: string) =>
  new Refusal(404, { code: 'not_found', message: `${subject} not found` });

/** The request is well formed, but the state of things does not allow it. */
export const conflict = (code: string, message: string, more?: Pick<RefusalBody, 'field' | 'details'>) =>
  new Refusal(409, { code, message, ...more });

export function found<Row>(row: Row | undefined, subject: string): Row {
  if (row === undefined) throw notFound(subject);
  return row;
}

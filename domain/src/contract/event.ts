import type { Permission } from '../access';

declare const payload: unique symbol;

/** A Socket.IO event from the server. Only members who hold `audience` receive it. */
export interface LiveEvent<Payload = unknown> {
  name: string;
  audience: Permission;
  readonly [payload]?: Payload;
}

export function liveEvent<Payload>(name: string, audience: Permission): LiveEvent<Payload> {
  return { name, audience };
}

/** Events may have been lost on the way: fetch everything again. */
export const resyncNeeded = liveEvent<null>('resync.needed', 'workspace.read');

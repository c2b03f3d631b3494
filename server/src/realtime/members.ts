import type { ExtendedError, Socket } from 'socket.io';
import { can, PERMISSIONS } from '@support/domain';
import { Refusal, rooms, scopeOf, signedOut, type CallerScope, type Runtime } from '../core';
import { ID_PATTERN, type Gate } from '../http';

/** Lets a module listen to what a member's socket sends. */
export type SocketListener = (socket: Socket, scope: CallerScope) => void;

/** Timers overflow after 24 days, so a longer sign-in is simply admitted again. */
const MAX_STAY_MS = 20 * 24 * 60 * 60 * 1000;

/** A refused handshake reaches the client as `connect_error`, with the status in `data`. */
export function handshakeError(error: unknown): ExtendedError {
  const { message, status } = error instanceof Refusal ? error : { message: 'Try again', status: 503 };
  return Object.assign(new Error(message), { data: { status } });
}

/** The handshake's `auth` is `{ token, workspaceId }`. The socket joins a room for each permission held. */
export function admitMemberSockets(runtime: Runtime, gate: Gate, listeners: SocketListener[]): void {
  async function admit(socket: Socket): Promise<void> {
    const { token, workspaceId } = socket.handshake.auth as Record<string, unknown>;
    if (typeof token !== 'string' || typeof workspaceId !== 'string' || !ID_PATTERN.test(workspaceId))
      throw signedOut();

    const admission = await gate.admit(runtime, token, workspaceId);
    const { actor, session, standing } = admission;
    if (!session) throw signedOut();

    const audiences = PERMISSIONS.filter((permission) => can(standing, permission));
    await socket.join([
      rooms.workspace(workspaceId),
      rooms.member(actor.id),
      rooms.session(session.id),
      ...audiences.map((permission) => rooms.audience(workspaceId, permission)),
    ]);

    const stay = Math.min(Date.parse(session.expiresAt) - Date.now(), MAX_STAY_MS);
    const expiry = setTimeout(() => socket.disconnect(), stay).unref();
    socket.on('disconnect', () => clearTimeout(expiry));
    for (const listen of listeners) listen(socket, { ...scopeOf(runtime, workspaceId), ...admission });
  }

  runtime.services.io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => next(handshakeError(error)),
    );
  });
}

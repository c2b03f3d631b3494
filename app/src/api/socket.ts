import { io } from 'socket.io-client';
import { resyncNeeded } from '@support/domain';

export interface LiveHandlers {
  onEvent(name: string, payload: unknown): void;
  /** Called with true on every connection, and whenever events may have been missed. */
  onLiveChange(isLive: boolean): void;
  /** The server turned the handshake down with this HTTP status. */
  onRefusal(status: number): void;
}

export interface LiveSocket {
  send(name: string, payload: unknown): void;
  /** Tries now, rather than at the end of the back-off. */
  wake(): void;
  close(): void;
}

const RETRY_MS = 3000;

export function openSocket(
  origin: string,
  auth: { token: string; workspaceId: string },
  handlers: LiveHandlers,
): LiveSocket {
  const socket = io(origin, { auth, transports: ['websocket'], forceNew: true });
  let retry: ReturnType<typeof setTimeout> | undefined;

  socket.onAny(handlers.onEvent);
  for (const event of ['connect', resyncNeeded.name]) socket.on(event, () => handlers.onLiveChange(true));
  socket.on('disconnect', (reason) => {
    handlers.onLiveChange(false);
    // The server does this when the member's access has changed. The next handshake tells how.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ data }: Error & { data?: { status: number } }) => {
    if (!data) return;
    handlers.onRefusal(data.status);
    retry = setTimeout(() => socket.connect(), RETRY_MS);
  });

  return {
    send: (name, payload) => void (socket.connected && socket.emit(name, payload)),
    wake: () => void (socket.connected || socket.disconnect().connect()),
    close() {
      clearTimeout(retry);
      socket.offAny().off().close();
    },
  };
}

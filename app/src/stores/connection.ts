import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { workspaceUpdated, type LiveEvent, type Workspace } from '@support/domain';
import { createClient } from '../api/client';
import { LiveCache } from '../api/liveCache';
import { openSocket, type LiveSocket } from '../api/socket';
import { keepOfflineCopy } from '../device/offlineCopy';
import { applyWorkspace, expireSession, refreshMemberships, useSession } from './session';

export interface ConnectionSettings {
  origin: string;
  token: string;
  workspaceId: string;
}

/** Everything that ties one sign-in to one workspace. A switch makes a new one, so no data carries over. */
export function createConnection({ origin, token, workspaceId }: ConnectionSettings) {
  const status = createStore(() => ({ isLive: false }));
  const listeners = new Set<(name: string, payload: unknown) => void>();
  let socket: LiveSocket | undefined;

  const client = createClient({
    origin,
    token,
    workspaceId,
    onRefusal(error) {
      if (error.status === 401) expireSession(token);
      if (error.status === 403) void refreshMemberships();
    },
  });
  const cache = new LiveCache(client);

  function handleEvent(name: string, payload: unknown): void {
    if (name === workspaceUpdated.name) applyWorkspace(payload as Workspace);
    cache.receive(name, payload);
    for (const listener of listeners) listener(name, payload);
  }

  return {
    workspaceId,
    client,
    cache,
    status,
    send: (name: string, payload: unknown) => socket?.send(name, payload),
    refresh: () => Promise.all([refreshMemberships(), cache.refetch()]),

    on<Payload>(event: LiveEvent<Payload>, handle: (payload: Payload) => void): () => void {
      const listener = (name: string, payload: unknown) => name === event.name && handle(payload as Payload);
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Starts listening and saving the offline copy, until the returned function is called. */
    open(): () => void {
      const opened = openSocket(
        origin,
        { token, workspaceId },
        {
          onEvent: handleEvent,
          onLiveChange(isLive) {
            status.setState({ isLive });
            void cache.setLive(isLive);
            if (isLive) void refreshMemberships();
          },
          onRefusal: (code) => (code === 401 ? expireSession(token) : void refreshMemberships()),
        },
      );
      socket = opened;
      const stops = [
        opened.close,
        keepOfflineCopy(cache.queries, workspaceId, () => useSession.getState().token === token),
        onlineManager.subscribe((isOnline) => isOnline && opened.wake()),
        focusManager.subscribe((isFocused) => isFocused && opened.wake()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;

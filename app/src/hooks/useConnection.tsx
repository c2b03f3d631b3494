import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type { LiveEvent } from '@support/domain';
import { restoreOfflineCopy } from '../device/offlineCopy';
import { createConnection, type Connection, type ConnectionSettings } from '../stores/connection';

const ConnectionContext = createContext<Connection | null>(null);

/** Give it a `key` of the token and workspace: it connects once. */
export function ConnectionProvider({ children, ...settings }: ConnectionSettings & { children: ReactNode }) {
  const [connection] = useState(() => createConnection(settings));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // An unreadable copy is only a slower start.
    void restoreOfflineCopy(connection.cache.queries, connection.workspaceId)
      .catch(() => undefined)
      .then(() => setIsRestored(true));
    const close = connection.open();
    return () => {
      close();
      connection.cache.queries.clear();
    };
  }, [connection]);

  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={connection.cache.queries}>{isRestored && children}</QueryClientProvider>
    </ConnectionContext>
  );
}

export function useConnection(): Connection {
  const connection = useContext(ConnectionContext);
  if (!connection) throw new Error('No workspace is open');
  return connection;
}

const watchOnline = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = (): boolean => useSyncExternalStore(watchOnline, () => onlineManager.isOnline());

/** For a reaction beyond the cache, which follows events by itself. */
export function useLiveEvent<Payload>(event: LiveEvent<Payload>, handle: (payload: Payload) => void): void {
  const connection = useConnection();
  const onEvent = useEffectEvent(handle);
  useEffect(() => connection.on(event, (payload) => onEvent(payload)), [connection, event]);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Pages } from '../api/liveCache';

const KEY = 'offlineCopy';
const SAVE_DELAY_MS = 1000;
/** Android refuses an entry over about 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 600_000;

interface OfflineCopy {
  workspaceId: string;
  entries: [QueryKey, unknown][];
}

function entryOf({ queryKey, state: { data } }: Query): string {
  if (queryKey[1] !== 'list') return JSON.stringify([queryKey, data]);
  const { pages, pageParams } = data as Pages<unknown>;
  return JSON.stringify([queryKey, { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }]);
}

/** The first page of each list: what is on screen, then the most recently fetched, as far as they fit. */
function serialize(queries: QueryClient, workspaceId: string): string {
  const worthKeeping = queries
    .getQueryCache()
    .findAll({ predicate: ({ state, queryHash }) => state.data !== undefined && !queryHash.includes('"q":') })
    .sort(
      (a, b) => Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );

  let room = MAX_CHARACTERS;
  const entries = worthKeeping.map(entryOf).filter(({ length }) => length <= room && (room -= length) >= 0);
  return `{"workspaceId":${JSON.stringify(workspaceId)},"entries":[${entries.join()}]}`;
}

export async function restoreOfflineCopy(queries: QueryClient, workspaceId: string): Promise<void> {
  const copy = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as OfflineCopy | null;
  if (copy?.workspaceId !== workspaceId) return;
  for (const [key, data] of copy.entries) queries.setQueryData(key, data, { updatedAt: 0 });
}

/** Keeps the copy current for as long as `isWanted`, or until the returned function is called. */
export function keepOfflineCopy(
  queries: QueryClient,
  workspaceId: string,
  isWanted: () => boolean,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queries.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      if (isWanted()) void AsyncStorage.setItem(KEY, serialize(queries, workspaceId));
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export const eraseOfflineCopy = (): Promise<void> => AsyncStorage.removeItem(KEY);

import { keepPreviousData, useInfiniteQuery, useQuery, type FetchStatus } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Collection, Endpoint, LiveEvent, ResultOf, Versioned } from '@support/domain';
import type { Args, LooseArgs } from '../api/client';
import { isNotFound, messageOf, OFFLINE } from '../api/errors';
import type { ListState, Loadable } from '../components/ui';
import { useConnection } from './useConnection';

interface Progress {
  error: unknown;
  fetchStatus: FetchStatus;
}

function problemOf({ error, fetchStatus }: Progress, hasData: boolean): string | null {
  if (fetchStatus === 'paused') return hasData ? null : OFFLINE;
  return error && fetchStatus === 'idle' ? messageOf(error) : null;
}

function toLoadable<Data>(
  query: Progress & { data: Data | undefined; refetch(): Promise<unknown> },
): Loadable<Data> {
  const isGone = isNotFound(query.error);
  const data = isGone ? undefined : query.data;
  return { data, isGone, problem: problemOf(query, data !== undefined), refresh: query.refetch };
}

/** A live, paged list. While a search loads, the rows before it stay. */
export function useList<Item extends Versioned, Filter extends object>(
  collection: Collection<Item, Filter>,
  filter: NoInfer<Filter>,
  { isEnabled = true } = {},
): ListState<Item> {
  const query = useInfiniteQuery({
    ...useConnection().cache.list(collection, filter),
    enabled: isEnabled,
    placeholderData: 'q' in filter && filter.q ? keepPreviousData : undefined,
  });
  const { error, fetchStatus, refetch, hasNextPage: hasMore, fetchNextPage } = query;
  const pages = query.isPlaceholderData && fetchStatus === 'paused' ? undefined : query.data?.pages;
  // A record that moved between two page fetches can be on both.
  const data = useMemo(
    () => pages && [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()],
    [pages],
  );

  // Events can empty the loaded pages while more rows wait behind them.
  const isRunningDry = hasMore && fetchStatus === 'idle' && !error && (data?.length ?? 0) < 15;
  useEffect(() => void (isRunningDry && fetchNextPage()), [isRunningDry, fetchNextPage]);

  return {
    ...toLoadable({ data, error, fetchStatus, refetch }),
    hasMore,
    loadMore: () => void (hasMore && fetchNextPage({ cancelRefetch: false })),
  };
}

/** Every record of a short list, such as the members, for a picker or a look-up. */
export function useWholeList<Item extends Versioned, Filter extends object>(
  collection: Collection<Item, Filter>,
  filter: NoInfer<Filter>,
  options?: { isEnabled?: boolean },
): ListState<Item> {
  const list = useList(collection, filter, options);
  useEffect(() => void (list.problem ?? list.loadMore()));
  return list;
}

/** One live record. It shows at once if a loaded list has it. */
export function useRecord<Item extends Versioned, Filter>(
  collection: Collection<Item, Filter>,
  id: string,
): Loadable<Item> {
  return toLoadable(useQuery(useConnection().cache.record(collection, id)));
}

/** Any other read. It is fetched again after each of the events in `refreshOn`. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  { refreshOn = [], isEnabled = true }: { refreshOn?: readonly LiveEvent[]; isEnabled?: boolean } = {},
): Loadable<ResultOf<E>> {
  const options = useConnection().cache.read<ResultOf<E>>(endpoint, args as LooseArgs, refreshOn);
  return toLoadable(useQuery({ ...options, enabled: isEnabled }));
}

import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import {
  withoutRecord,
  withRecord,
  type Collection,
  type Endpoint,
  type LiveEvent,
  type Page,
  type Removal,
  type Versioned,
} from '@support/domain';
import type { Client, LooseArgs } from './client';

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;
type Patch = (data: unknown) => unknown;

/** Figures that follow events are fetched again at most this often. */
const REFRESH_DELAY_MS = 250;

/** A list's filter holds its path parameters as well as its query. */
function argsOf({ path }: Endpoint, filter: object): LooseArgs {
  const entries = Object.entries(filter) as [string, string | undefined][];
  return {
    params: Object.fromEntries(entries),
    query: Object.fromEntries(entries.filter(([name]) => !path.includes(`:${name}`))),
  };
}

/**
 * One workspace's server data. Lists and records are fetched once, then kept current by events and by
 * the answers to writes, in whatever order those arrive.
 */
export class LiveCache {
  readonly queries: QueryClient;
  private isLive = false;
  private readonly collections = new Map<string, Collection<Versioned, unknown>>();
  /** The newest version heard of each record, which outlasts its leaving every list. */
  private readonly versions = new Map<string, number>();
  /** A fetch under way may bring older data, so the patches made meanwhile are made again after it. */
  private readonly replays = new WeakMap<object, Patch[]>();
  private readonly dueForRefresh = new Set<Query>();

  constructor(private readonly client: Pick<Client, 'send'>) {
    this.queries = new QueryClient({
      defaultOptions: {
        queries: {
          retry: false,
          gcTime: 30 * 60_000,
          refetchOnWindowFocus: 'always',
          // Data restored from the device or borrowed from a list has no fetch time.
          staleTime: ({ state }) => (this.isLive && state.dataUpdatedAt > 0 ? Infinity : 0),
        },
      },
    });
    this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const patches = this.replays.get(event.query) ?? [];
      this.replays.delete(event.query);
      for (const patch of patches) this.patch(event.query, patch);
    });
  }

  list<Item extends Versioned, Filter extends object>(collection: Collection<Item, Filter>, filter: Filter) {
    this.collections.set(collection.name, collection);
    const { params, query } = argsOf(collection.list, filter);
    return infiniteQueryOptions({
      queryKey: [collection.name, 'list', filter],
      queryFn: ({ pageParam: cursor }) =>
        this.client.send(collection.list, { params, query: { ...query, cursor } }) as Promise<Page<Item>>,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor ?? undefined,
      // Events cannot always tell what a search would find.
      ...('q' in filter && filter.q ? { staleTime: 0, gcTime: 60_000 } : {}),
    });
  }

  record<Item extends Versioned, Filter>(collection: Collection<Item, Filter>, id: string) {
    this.collections.set(collection.name, collection);
    const { get } = collection;
    if (!get) throw new Error(`${collection.name} are read only as lists`);
    return queryOptions({
      queryKey: [collection.name, 'record', id],
      queryFn: () => this.client.send(get, { params: { id } }) as Promise<Item>,
      initialData: () => this.findInLists(collection, id),
      initialDataUpdatedAt: 0,
    });
  }

  /** Anything that is not a collection. It is fetched again after each of `refreshOn`. */
  read<Result>(endpoint: Endpoint, args: LooseArgs, refreshOn: readonly LiveEvent[]) {
    return queryOptions({
      queryKey: [endpoint.path, 'read', args],
      queryFn: () => this.client.send(endpoint, args) as Promise<Result>,
      meta: { refreshOn: refreshOn.map((event) => event.name) },
    });
  }

  put<Item extends Versioned, Filter>(collection: Collection<Item, Filter>, record: Item): void {
    const key = `${collection.name} ${record.id}`;
    if (record.version < (this.versions.get(key) ?? 0)) return;
    this.versions.set(key, record.version);

    this.patchLists(collection, (pages, filter) => withRecord(collection, filter, pages, record));
    for (const query of this.find([collection.name, 'record', record.id])) {
      this.patch(query, (known) => ((known as Item).version >= record.version ? known : record));
    }
  }

  remove<Item extends Versioned, Filter>(collection: Collection<Item, Filter>, id: string): void {
    this.versions.set(`${collection.name} ${id}`, Infinity);
    this.patchLists(collection, (pages) => withoutRecord(collection, pages, id));
    void this.queries.invalidateQueries({ queryKey: [collection.name, 'record', id] });
  }

  receive(name: string, payload: unknown): void {
    for (const collection of this.collections.values()) {
      if (collection.changedBy.some((event) => event.name === name))
        this.put(collection, payload as Versioned);
      if (collection.removedBy?.name === name) this.remove(collection, (payload as Removal).id);
    }
    for (const query of this.find([])) {
      if ((query.meta?.refreshOn as string[] | undefined)?.includes(name)) this.refreshSoon(query);
    }
  }

  /** Events are arriving, or have stopped. Whatever was missed while they were not is fetched. */
  setLive(isLive: boolean): Promise<void> {
    this.isLive = isLive;
    return isLive ? this.refetch() : Promise.resolve();
  }

  async refetch(queries = this.find([])): Promise<void> {
    await Promise.all(
      queries.map(async ({ state, promise, queryKey }) => {
        // A first fetch cannot be restarted, and may have read the data before the change.
        if (state.data === undefined && state.fetchStatus === 'fetching')
          await promise?.catch(() => undefined);
        await this.queries.invalidateQueries({ queryKey, exact: true });
      }),
    );
  }

  private refreshSoon(query: Query): void {
    if (this.dueForRefresh.has(query)) return;
    this.dueForRefresh.add(query);
    setTimeout(() => {
      this.dueForRefresh.delete(query);
      void this.refetch([query]);
    }, REFRESH_DELAY_MS);
  }

  private find(queryKey: string[]): Query[] {
    return this.queries.getQueryCache().findAll({ queryKey });
  }

  private findInLists<Item extends Versioned, Filter>({ name }: Collection<Item, Filter>, id: string) {
    return this.find([name, 'list'])
      .flatMap(({ state }) => (state.data as Pages<Item> | undefined)?.pages ?? [])
      .flatMap((page) => page.items.filter((item) => item.id === id))
      .sort((a, b) => b.version - a.version)[0];
  }

  private patchLists<Item extends Versioned, Filter>(
    { name }: Collection<Item, Filter>,
    change: (pages: Page<Item>[], filter: Filter) => Page<Item>[],
  ): void {
    for (const query of this.find([name, 'list'])) {
      this.patch(query, (data) => {
        const list = data as Pages<Item>;
        const pages = change(list.pages, query.queryKey[2] as Filter);
        return pages === list.pages ? list : { ...list, pages };
      });
    }
  }

  /** Not `setQueryData`, which would make stale data count as fresh. */
  private patch(query: Query, patch: Patch): void {
    const { data, fetchStatus } = query.state;
    if (fetchStatus !== 'idle') this.replays.set(query, [...(this.replays.get(query) ?? []), patch]);
    const patched = data === undefined ? data : patch(data);
    if (patched !== data) query.setState({ data: patched });
  }
}

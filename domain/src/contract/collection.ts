import type { Endpoint } from './endpoint';
import type { LiveEvent } from './event';

/** `version` rises with every change, so that a client can tell a late copy from a newer one. */
export interface Versioned {
  id: string;
  version: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Removal {
  id: string;
}

/** The path parameters and query of one list, as in `{ conversationId }` or `{ status: 'open' }`. */
export type ListFilter = Record<string, string | number | boolean | undefined>;

/** What a client must know to keep the lists of one kind of record current from events alone. */
export interface Collection<Item extends Versioned = Versioned, Filter = ListFilter> {
  name: string;
  list: Endpoint;
  /** Reads one record by `:id`. */
  get?: Endpoint;
  changedBy: readonly LiveEvent<Item>[];
  removedBy?: LiveEvent<Removal>;
  /** Mirrors the server's filter. `undefined` means that only the server can tell, as with a search. */
  belongs(record: Item, filter: Filter): boolean | undefined;
  /** Mirrors the server's order: the greatest key comes first. */
  sortKey(record: Item): string;
}

/** `floor` is the sort key of the last record that the page came with, even if that has since left. */
export type LoadedPage<Item> = Page<Item> & { floor?: string };

export function withoutRecord<Item extends Versioned, Filter>(
  collection: Collection<Item, Filter>,
  pages: LoadedPage<Item>[],
  id: string,
): LoadedPage<Item>[] {
  const holds = (page: Page<Item>) => page.items.some((item) => item.id === id);
  if (!pages.some(holds)) return pages;
  return pages.map((page) =>
    holds(page)
      ? { ...page, floor: floorOf(collection, page), items: page.items.filter((item) => item.id !== id) }
      : page,
  );
}

function floorOf<Item extends Versioned, Filter>(
  collection: Collection<Item, Filter>,
  page: LoadedPage<Item>,
): string {
  const last = page.items.at(-1);
  return page.floor ?? (last && page.nextCursor !== null ? collection.sortKey(last) : '');
}

/**
 * The loaded pages of a list, as a fresh fetch would give them after `record` changed.
 * Other records keep their identity, so their rows do not render again.
 */
export function withRecord<Item extends Versioned, Filter>(
  collection: Collection<Item, Filter>,
  filter: Filter,
  pages: LoadedPage<Item>[],
  record: Item,
): LoadedPage<Item>[] {
  const known = pages.flatMap((page) => page.items).find((item) => item.id === record.id);
  if (known && known.version >= record.version) return pages;

  const rest = withoutRecord(collection, pages, record.id);
  if (!(collection.belongs(record, filter) ?? known)) return rest;

  const key = collection.sortKey(record);
  const isBelow = (item: Item) => collection.sortKey(item) < key;
  // A record that sorts past the loaded pages is left for the next page to bring.
  const home = rest.findIndex((page) => floorOf(collection, page) <= key);
  return rest.map((page, index) =>
    index === home
      ? {
          ...page,
          items: [...page.items.filter((item) => !isBelow(item)), record, ...page.items.filter(isBelow)],
        }
      : page,
  );
}

/** Ids are UUIDv7, which sort by creation: this is the order of every "newest first" list. */
export const byId = (record: Versioned): string => record.id;

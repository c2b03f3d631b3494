import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { PAGE_SIZE, type Page, type PageRequest } from '@support/domain';

/** Runs an ordered query for one page. One extra row tells whether another page follows. */
export async function fetchPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { limit = PAGE_SIZE }: PageRequest,
  cursorOf: (row: Row) => string,
): Promise<Page<Row>> {
  const rows = (await query.limit(limit + 1).execute()) as Row[];
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

/** One page, newest first. The table needs an index that ends in `id`. */
export function pageById<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  request: PageRequest,
  idColumn = 'id',
): Promise<Page<Row>> {
  const id = sql.ref(idColumn);
  const rest = request.cursor ? query.where(sql<SqlBool>`${id} < ${request.cursor}`) : query;
  return fetchPage(rest.orderBy(id, 'desc'), request, (row) => row.id);
}

export function mapPage<From, To>(page: Page<From>, convert: (item: From) => To): Page<To> {
  return { items: page.items.map(convert), nextCursor: page.nextCursor };
}

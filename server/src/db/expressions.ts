import { sql, type Expression, type SqlBool } from 'kysely';
import { searchWords } from '@support/domain';

export { v7 as newId } from 'uuid';

/** Set with every change to a record: `.set({ title, version: nextVersion })`. */
export const nextVersion = sql<number>`version + 1`;

/** Whether `column`, written with `searchTextOf`, holds every word of `query`. It scans, so suits small tables. */
export function matchesSearch(column: string, query: string | undefined): Expression<SqlBool> {
  const tests = searchWords(query ?? '').map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';
import { isPostgres } from '../open';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const partOf = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${parent}.id`).onDelete('cascade');

/** What a migration builds with. Column types read and sort alike on both databases. */
export function schemaTools(db: Kysely<unknown>) {
  const onPostgres = isPostgres(db);
  const bytewiseText = sql.raw(onPostgres ? 'text collate "C"' : 'text');
  const types = {
    id: bytewiseText,
    /** ISO 8601 in UTC, which sorts as text. */
    time: bytewiseText,
    json: sql.raw(onPostgres ? 'json' : 'json_text'),
    bytes: sql.raw(onPostgres ? 'bytea' : 'blob'),
  };

  const table = (name: string): CreateTableBuilder<string, string> =>
    db.schema.createTable(name).addColumn('id', types.id, (column) => column.notNull().primaryKey());
  const workspaceTable = (name: string) =>
    table(name).addColumn('workspaceId', types.id, partOf('workspaces'));

  return {
    types,
    onPostgres,
    table,
    workspaceTable,
    /** A table of a workspace's versioned records. */
    recordTable: (name: string) =>
      workspaceTable(name).addColumn('version', 'integer', (column) => column.notNull().defaultTo(1)),
    index: (name: string, columns: string[]) =>
      db.schema
        .createIndex(`${name}_${columns.join('_')}`)
        .on(name)
        .columns(columns),
  };
}

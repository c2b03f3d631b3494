import type { Kysely } from 'kysely';
import { required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, recordTable, index } = schemaTools(db);

  await recordTable('leads')
    .addColumn('name', 'text', required)
    .addColumn('contact', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('note', 'text')
    .addColumn('conversationId', types.id, (column) => column.references('conversations.id'))
    .addColumn('searchText', 'text', required)
    .execute();
  await index('leads', ['workspaceId', 'id']).execute();
  await index('leads', ['workspaceId', 'stage', 'id']).execute();
}

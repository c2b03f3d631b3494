import { sql, type Kysely } from 'kysely';
import { required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, onPostgres, table, workspaceTable, index } = schemaTools(db);

  await workspaceTable('jobs')
    .addColumn('kind', 'text', required)
    .addColumn('payload', types.json, required)
    .addColumn('runAt', types.time, required)
    .addColumn('attempts', 'integer', required)
    .addColumn('isClaimed', 'boolean', required)
    .execute();
  await index('jobs', ['kind', 'runAt']).execute();

  await table('idempotencyKeys')
    .addColumn('fingerprint', 'text', required)
    .addColumn('result', 'text')
    .addColumn('expiresAt', types.time, required)
    .execute();
  await index('idempotencyKeys', ['expiresAt']).execute();

  await workspaceTable('files')
    .addColumn('mimeType', 'text', required)
    .addColumn('bytes', types.bytes, required)
    .execute();

  // Socket.IO's PostgreSQL adapter passes events too large for NOTIFY through this table.
  if (onPostgres) {
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
}

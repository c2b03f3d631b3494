import type { Kysely } from 'kysely';
import { partOf, required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, table, recordTable, index } = schemaTools(db);

  await table('users')
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('passwordHash', 'text')
    .execute();

  await table('sessions')
    .addColumn('userId', types.id, partOf('users'))
    .addColumn('tokenHash', types.id, (column) => column.notNull().unique())
    .addColumn('pushToken', 'text')
    .addColumn('expiresAt', types.time, required)
    .execute();
  await index('sessions', ['userId']).execute();
  await index('sessions', ['expiresAt']).execute();

  await table('oneTimeCodes')
    .addColumn('purpose', 'text', required)
    .addColumn('userId', types.id, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('codeChallenge', 'text')
    .addColumn('expiresAt', types.time, required)
    .execute();

  await table('passwordAttempts')
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', types.time, required)
    .execute();

  await table('workspaces')
    .addColumn('version', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('name', 'text', required)
    .addColumn('enabledFeatures', types.json, required)
    .addColumn('currency', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('plan', 'text', required)
    .addColumn('renewsAt', types.time, required)
    .addColumn('creditsTotal', 'integer', required)
    .addColumn('creditsUsed', 'integer', required)
    .execute();

  await recordTable('members')
    .addColumn('userId', types.id, partOf('users'))
    .addColumn('role', 'text', required)
    .addColumn('notifyNewOrders', 'boolean', required)
    .execute();
  await index('members', ['userId', 'workspaceId']).unique().execute();
  await index('members', ['workspaceId', 'id']).execute();

  await recordTable('invitations')
    .addColumn('inviterId', types.id, partOf('members'))
    .addColumn('tokenHash', types.id, (column) => column.notNull().unique())
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('expiresAt', types.time, required)
    .execute();
  await index('invitations', ['workspaceId', 'id']).execute();

  await recordTable('activity')
    .addColumn('type', 'text', required)
    .addColumn('actorId', types.id)
    .addColumn('targetId', types.id, required)
    .addColumn('summary', 'text', required)
    .addColumn('at', types.time, required)
    .execute();
  await index('activity', ['workspaceId', 'at', 'id']).execute();
}

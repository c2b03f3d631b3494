import type { Kysely } from 'kysely';
import { partOf, required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, table, workspaceTable, index } = schemaTools(db);

  await workspaceTable('channelSettings')
    .addColumn('settings', types.json, required)
    .addColumn('sealedSecret', 'text', required)
    .execute();

  await workspaceTable('outbox')
    .addColumn('channelId', types.id, partOf('channels'))
    .addColumn('conversationId', types.id, partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('stage', 'text', required)
    .execute();
  await index('outbox', ['channelId', 'stage', 'id']).execute();
  await index('outbox', ['conversationId', 'seq']).execute();

  await table('receipts').addColumn('channelId', types.id, partOf('channels')).execute();

  await workspaceTable('mailboxes')
    .addColumn('revision', types.id, required)
    .addColumn('since', types.time, required)
    .addColumn('uidValidity', 'text', required)
    .addColumn('lastUid', 'bigint', required)
    .addColumn('heldBy', types.id)
    .addColumn('heldUntil', types.time)
    .execute();

  await workspaceTable('mailHeaders')
    .addColumn('conversationId', types.id, partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('mailId', 'text', required)
    .addColumn('subject', 'text')
    .addColumn('ancestors', types.json, required)
    .addColumn('isOurs', 'boolean', required)
    .execute();
  await index('mailHeaders', ['workspaceId', 'mailId']).execute();
  await index('mailHeaders', ['conversationId', 'isOurs', 'seq']).execute();

  await index('conversations', ['channelId', 'recipient']).execute();
}

import { sql, type Kysely } from 'kysely';
import { createFullTextIndex } from '../fullText';
import { partOf, required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, onPostgres, workspaceTable, recordTable, index } = schemaTools(db);

  await recordTable('channels')
    .addColumn('type', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('statusReason', 'text')
    .addColumn('assistantId', types.id)
    .execute();
  await index('channels', ['workspaceId', 'id']).execute();

  await recordTable('customers')
    .addColumn('name', 'text')
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('isEmailVerified', 'boolean', required)
    .execute();
  await index('customers', ['workspaceId', 'email']).execute();

  await recordTable('conversations')
    .addColumn('customerId', types.id, partOf('customers'))
    .addColumn('channelId', types.id, (column) => column.references('channels.id'))
    .addColumn('channelType', 'text')
    .addColumn('recipient', 'text')
    .addColumn('subject', 'text')
    .addColumn('assigneeId', types.id, (column) => column.references('members.id'))
    .addColumn('status', 'text', required)
    .addColumn('handler', 'text', required)
    .addColumn('assistantId', types.id)
    .addColumn('lastSeq', 'integer', required)
    .addColumn('lastMessageAt', types.time, required)
    .addColumn('lastMessageKind', 'text')
    .addColumn('preview', 'text', required)
    .addColumn('unread', 'boolean', required)
    .execute();
  await index('conversations', ['workspaceId', 'lastMessageAt', 'id']).execute();
  await index('conversations', ['workspaceId', 'status', 'lastMessageAt', 'id']).execute();
  await index('conversations', ['customerId', 'lastMessageAt', 'id']).execute();
  await index('conversations', ['workspaceId', 'assigneeId', 'lastMessageAt', 'id'])
    .where(sql.ref('status'), '<>', 'resolved')
    .execute();

  await workspaceTable('conversationTallies')
    .addColumn('bucket', 'text', required)
    .addColumn('total', 'integer', required)
    .execute();
  await index('conversationTallies', ['workspaceId', 'bucket']).execute();

  await recordTable('messages')
    .addColumn('conversationId', types.id, partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('authorId', types.id)
    .addColumn('authorName', 'text')
    .addColumn('attachments', types.json, required)
    .addColumn('createdAt', types.time, required)
    .addColumn('sendState', 'text', required)
    .addColumn('failureReason', 'text')
    .addColumn('isAutomatic', 'boolean', required)
    .addColumn('hasOriginal', 'boolean', required)
    .addColumn('original', 'text')
    .execute();
  await index('messages', ['conversationId', 'seq']).unique().execute();

  await db.schema
    .createTable('searchEntries')
    .addColumn('id', onPostgres ? 'bigserial' : 'integer', (column) => column.primaryKey())
    .addColumn('conversationId', types.id, partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('terms', 'text', required)
    .execute();
  await index('searchEntries', ['conversationId', 'seq']).unique().execute();
  await createFullTextIndex(db);

  await workspaceTable('attachments')
    .addColumn('conversationId', types.id, required)
    .addColumn('messageId', types.id)
    .addColumn('uploaderId', types.id, required)
    .addColumn('details', types.json, required)
    .addColumn('fileId', types.id, required)
    .addColumn('thumbnailId', types.id)
    .addColumn('createdAt', types.time, required)
    .execute();
  await index('attachments', ['createdAt']).where(sql.ref('messageId'), 'is', null).execute();

  await workspaceTable('visitors')
    .addColumn('channelId', types.id, partOf('channels'))
    .addColumn('tokenHash', types.id, (column) => column.notNull().unique())
    .addColumn('name', 'text')
    .addColumn('email', 'text')
    .addColumn('conversationId', types.id, required)
    .addColumn('hasWritten', 'boolean', required)
    .addColumn('burstStartedAt', types.time, required)
    .addColumn('burstSize', 'integer', required)
    .execute();
  await index('visitors', ['hasWritten', 'burstStartedAt']).execute();

  await recordTable('savedReplies')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('searchText', 'text', required)
    .execute();
  await index('savedReplies', ['workspaceId', 'id']).execute();
}

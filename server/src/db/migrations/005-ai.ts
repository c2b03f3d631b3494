import { sql, type Kysely } from 'kysely';
import { partOf, required, schemaTools } from './builder';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { types, recordTable, workspaceTable, index } = schemaTools(db);

  await recordTable('knowledgeSources')
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('failureReason', 'text')
    .addColumn('passageCount', 'integer', required)
    .execute();
  await index('knowledgeSources', ['workspaceId', 'id']).execute();

  await workspaceTable('knowledgeTexts')
    .addColumn('passages', types.json, required)
    .addColumn('content', 'text', required)
    .addForeignKeyConstraint('knowledgeTexts_source', ['id'], 'knowledgeSources', ['id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();

  await recordTable('assistants')
    .addColumn('name', 'text', required)
    .addColumn('instructions', 'text', required)
    .addColumn('sourceIds', types.json, required)
    .addColumn('channelIds', types.json, required)
    .addColumn('enabled', 'boolean', required)
    .addColumn('autoReply', 'boolean', required)
    .execute();
  await index('assistants', ['workspaceId', 'id']).execute();
  await index('conversations', ['assistantId', 'channelId']).where('assistantId', 'is not', null).execute();

  // Nothing references `assistants`: that lock, taken after a conversation's, could deadlock with a hand-over.
  await recordTable('suggestions')
    .addColumn('conversationId', types.id, partOf('conversations'))
    .addColumn('assistantId', types.id, required)
    .addColumn('state', 'text', required)
    .addColumn('review', 'text')
    .addColumn('createdAt', types.time, required)
    .addColumn('body', 'text', required)
    .addColumn('citations', types.json, required)
    .addColumn('order', types.json, required)
    .addColumn('remark', 'text')
    .addColumn('drafter', 'text', required)
    .addColumn('question', 'text', required)
    .addColumn('answer', 'text', required)
    .execute();
  await index('suggestions', ['conversationId', 'id']).execute();
  await index('suggestions', ['assistantId', 'review']).where('review', 'is not', null).execute();
  await index('suggestions', ['workspaceId', 'conversationId'])
    .unique()
    .where(sql.ref('state'), '=', 'pending')
    .execute();

  await recordTable('draftings')
    .addColumn('isDrafting', 'boolean', required)
    .addColumn('messageId', types.id)
    .addColumn('chargedAt', types.json, required)
    .addColumn('orderMisses', types.json, required)
    .addForeignKeyConstraint('draftings_conversation', ['id'], 'conversations', ['id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();
  await index('draftings', ['workspaceId', 'isDrafting', 'id']).execute();

  await workspaceTable('examples')
    .addColumn('assistantId', types.id, required)
    .addColumn('sourceId', types.id, required)
    .addColumn('passageId', types.id, required)
    .addColumn('question', 'text', required)
    .addColumn('outcome', 'text', required)
    .execute();
  await index('examples', ['assistantId', 'id']).execute();
  await index('examples', ['sourceId']).execute();
}

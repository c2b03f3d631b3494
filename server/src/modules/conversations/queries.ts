import { sql, type InferResult, type SqlBool } from 'kysely';
import {
  conversations,
  UNASSIGNED,
  type Conversation,
  type ConversationFilter,
  type Page,
} from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { fetchPage, mapPage } from '../../db';

export const selectConversations = ({ db, workspaceId }: Scope) =>
  db
    .selectFrom('conversations')
    .innerJoin('customers', 'customers.id', 'conversations.customerId')
    .selectAll('conversations')
    .select(['customers.version as customerVersion', 'name', 'email', 'phone', 'isEmailVerified'])
    .where('conversations.workspaceId', '=', workspaceId);

type JoinedRow = InferResult<ReturnType<typeof selectConversations>>[number];

export function toConversation(row: JoinedRow): Conversation {
  const { customerId, name, email, phone, isEmailVerified } = row;
  return {
    id: row.id,
    version: row.version,
    customerId,
    customer: { id: customerId, version: row.customerVersion, name, email, phone, isEmailVerified },
    channelId: row.channelId,
    channelType: row.channelType,
    subject: row.subject,
    assigneeId: row.assigneeId,
    status: row.status,
    handler: row.handler,
    assistantId: row.assistantId,
    lastMessageAt: row.lastMessageAt,
    lastMessageKind: row.lastMessageKind,
    preview: row.preview,
    unread: row.unread,
  };
}

export async function getConversation(scope: Scope, id: string): Promise<Conversation> {
  const row = await selectConversations(scope).where('conversations.id', '=', id).executeTakeFirst();
  return toConversation(found(row, 'Conversation'));
}

/** Reads a conversation and keeps every other command off it until `tx` ends. */
export async function lockConversation(tx: Tx, id: string): Promise<Conversation> {
  const query = selectConversations(tx).where('conversations.id', '=', id).forUpdate('conversations');
  return toConversation(found(await query.executeTakeFirst(), 'Conversation'));
}

export async function listConversations(
  scope: Scope,
  filter: ConversationFilter,
): Promise<Page<Conversation>> {
  const { status, assignee, customerId, cursor } = filter;
  let query = selectConversations(scope).orderBy('lastMessageAt', 'desc').orderBy('conversations.id', 'desc');

  if (status) query = query.where('status', '=', status);
  else if (assignee) query = query.where('status', '<>', sql.lit('resolved'));
  if (assignee === UNASSIGNED) query = query.where('assigneeId', 'is', null);
  else if (assignee) query = query.where('assigneeId', '=', assignee);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (cursor) {
    const [at, id = ''] = cursor.split('_');
    query = query.where(sql<SqlBool>`("lastMessageAt", conversations.id) < (${at}, ${id})`);
  }

  const page = await fetchPage(query, filter, (row) => conversations.sortKey(toConversation(row)));
  return mapPage(page, toConversation);
}

import { sql, type InferResult, type NotNull, type SqlBool } from 'kysely';
import {
  conversationSortKey,
  UNASSIGNED,
  type Conversation,
  type ConversationFilter,
  type Page,
  type PageRequest,
} from '@support/domain';
import { found, type Scope, type Tx } from '../../core';
import { fetchPage, mapPage } from '../../db';

const selectConversations = ({ db, workspaceId }: Scope) =>
  db
    .selectFrom('conversations')
    // Both databases leave out a left join when none of its columns is selected.
    .leftJoin('customers', 'customers.id', 'conversations.customerId')
    .selectAll('conversations')
    .select(['customers.version as customerVersion', 'name', 'email', 'phone', 'isEmailVerified'])
    .$narrowType<{ customerVersion: NotNull; isEmailVerified: NotNull }>()
    .where('conversations.workspaceId', '=', workspaceId);

export type ConversationQuery = ReturnType<typeof selectConversations>;

function toConversation(row: InferResult<ConversationQuery>[number]): Conversation {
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

/**
 * Reads conversations and keeps every other command off them until the transaction ends. It reads after
 * it has the locks, because a statement that waits for one still joins the customer as they were before.
 */
export async function lockConversations(query: ConversationQuery): Promise<Conversation[]> {
  const inLockOrder = query.clearOrderBy().orderBy('conversations.id');
  const locked = await inLockOrder
    .clearSelect()
    .select('conversations.id')
    .forNoKeyUpdate('conversations')
    .execute();
  const ids = new Set(locked.map(({ id }) => id));
  return (await inLockOrder.execute()).filter(({ id }) => ids.has(id)).map(toConversation);
}

export async function lockConversation(tx: Tx, id: string): Promise<Conversation> {
  const [conversation] = await lockConversations(selectConversations(tx).where('conversations.id', '=', id));
  return found(conversation, 'Conversation');
}

/** Compares a conversation's place in the list with a `sortKey`. */
export function sortsAt(operator: '<' | '>=', sortKey: string) {
  const [at, id = ''] = sortKey.split('_');
  return sql<SqlBool>`("lastMessageAt", conversations.id) ${sql.raw(operator)} (${at}, ${id})`;
}

/** The list in its order, from the cursor on. It leaves `q` to the search module. */
export function filterConversations(scope: Scope, filter: ConversationFilter): ConversationQuery {
  const { status, assignee, customerId, cursor } = filter;
  let query = selectConversations(scope);

  if (status) query = query.where('status', '=', status);
  if (assignee) {
    query =
      assignee === UNASSIGNED
        ? query.where('assigneeId', 'is', null)
        : query.where('assigneeId', '=', assignee);
    // The index by assignee is used only with this very condition, and by PostgreSQL only in this order.
    if (status !== 'resolved')
      query = query.where('status', '<>', sql.lit('resolved')).orderBy('assigneeId', 'desc');
  }
  if (customerId) query = query.where('customerId', '=', customerId);
  if (cursor) query = query.where(sortsAt('<', cursor));
  return query.orderBy('lastMessageAt', 'desc').orderBy('conversations.id', 'desc');
}

/** The `sortKey` of the conversation that many places down the list, if the list is so long. */
export async function sortKeyAt(
  scope: Scope,
  filter: ConversationFilter,
  offset: number,
): Promise<string | undefined> {
  const places = filterConversations(scope, filter)
    .clearSelect()
    .select(['lastMessageAt', 'conversations.id']);
  const row = await places.limit(1).offset(offset).executeTakeFirst();
  return row && conversationSortKey(row);
}

export async function pageConversations(
  query: ConversationQuery,
  request: PageRequest,
): Promise<Page<Conversation>> {
  const page = await fetchPage(query, request, conversationSortKey);
  return mapPage(page, toConversation);
}

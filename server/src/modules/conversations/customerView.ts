/**
 * The only way for a conversation's content to leave the team: web chat, mail, webhooks and the drafter
 * all read it here. Kinds and fields are allow-listed, and the type cannot hold a note.
 */
import {
  CUSTOMER_KINDS,
  type CustomerMessage,
  type Message,
  type Page,
  type PageRequest,
} from '@support/domain';
import { found, type Scope } from '../../core';
import { fetchPage } from '../../db';
import { inThread, newestFirst } from './messages';

const COLUMNS = [
  'id',
  'conversationId',
  'seq',
  'kind',
  'body',
  'authorName',
  'attachments',
  'createdAt',
  'isAutomatic',
] as const;

type Narrowed = { kind: CustomerMessage['kind'] };

export function forCustomer(message: Message): CustomerMessage | undefined {
  const kind = CUSTOMER_KINDS.find((allowed) => allowed === message.kind);
  const { id, conversationId, seq, body, authorName, attachments, createdAt, isAutomatic } = message;
  return kind && { id, conversationId, seq, kind, body, authorName, attachments, createdAt, isAutomatic };
}

/** Newest first. */
export function listCustomerView(
  scope: Scope,
  conversationId: string,
  request: PageRequest,
): Promise<Page<CustomerMessage>> {
  const query = newestFirst(scope, conversationId, request)
    .select(COLUMNS)
    .where('kind', 'in', CUSTOMER_KINDS);
  return fetchPage(query.$narrowType<Narrowed>(), request, ({ seq }) => String(seq));
}

function findCustomerMessage(scope: Scope, conversationId: string, id: string) {
  const query = inThread(scope, conversationId)
    .select(COLUMNS)
    .where('id', '=', id)
    .where('kind', 'in', CUSTOMER_KINDS);
  return query.$narrowType<Narrowed>().executeTakeFirst();
}

export async function getCustomerMessage(
  scope: Scope,
  conversationId: string,
  id: string,
): Promise<CustomerMessage> {
  return found(await findCustomerMessage(scope, conversationId, id), 'Message');
}

export async function isInCustomerView(scope: Scope, conversationId: string, id: string): Promise<boolean> {
  return (await findCustomerMessage(scope, conversationId, id)) !== undefined;
}

/** The address, number or gateway id that replies go to. Null in web chat. */
export async function getRecipient(
  { db, workspaceId }: Scope,
  conversationId: string,
): Promise<string | null> {
  const query = db.selectFrom('conversations').select('recipient').where('workspaceId', '=', workspaceId);
  return found(await query.where('id', '=', conversationId).executeTakeFirst(), 'Conversation').recipient;
}

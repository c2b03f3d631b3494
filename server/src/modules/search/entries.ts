import type { Conversation, Message } from '@support/domain';
import type { Tx } from '../../core';
import { termsOf } from './terms';

export const DETAILS_SEQ = 0;

export async function indexDetails({ db }: Tx, { id, customer, subject }: Conversation): Promise<void> {
  const { name, email, phone } = customer;
  const terms = termsOf([name, email, phone, phone?.replace(/\D/g, ''), subject].join('\n'));
  await db
    .insertInto('searchEntries')
    .values({ conversationId: id, seq: DETAILS_SEQ, terms })
    .onConflict((clash) => clash.columns(['conversationId', 'seq']).doUpdateSet({ terms }))
    .execute();
}

export function searchedTextOf({ body, attachments }: Pick<Message, 'body' | 'attachments'>): string {
  return [body, ...attachments.map(({ name }) => name)].join('\n');
}

export async function indexMessage({ db }: Tx, message: Message): Promise<void> {
  if (message.kind === 'event') return;
  const { conversationId, seq } = message;
  await db
    .insertInto('searchEntries')
    .values({ conversationId, seq, terms: termsOf(searchedTextOf(message)) })
    .execute();
}

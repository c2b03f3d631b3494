import type { CustomerMessage } from '@support/domain';
import type { Scope } from '../../core';
import { trimAncestors, type Mail } from './readMail';

type Headers = Pick<Mail, 'subject' | 'ancestors'> & { mailId: string };

export async function rememberHeaders(
  { db, workspaceId }: Scope,
  {
    id,
    conversationId,
    seq,
    kind,
  }: Pick<CustomerMessage, 'id' | 'conversationId' | 'seq'> & { kind: string },
  { mailId, subject, ancestors }: Headers,
): Promise<void> {
  const row = { id, workspaceId, conversationId, seq, mailId, subject, isOurs: kind !== 'customer' };
  await db
    .insertInto('mailHeaders')
    .values({ ...row, ancestors: JSON.stringify(ancestors) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/**
 * The conversation that a mail continues. Headers are easily copied, so it must also come from the one whom
 * that conversation writes to, or be a bounce of one of our own mails.
 */
export async function findThread({ db, workspaceId }: Scope, channelId: string, mail: Mail) {
  const senders = [mail.from, mail.replyTo].flatMap((sender) => sender?.address ?? []);
  if (mail.ancestors.length === 0 || !(mail.isBounce || senders.length > 0)) return undefined;
  const thread = await db
    .selectFrom('mailHeaders')
    .innerJoin('conversations', 'conversations.id', 'mailHeaders.conversationId')
    .select('conversationId')
    .where('mailHeaders.workspaceId', '=', workspaceId)
    .where('mailId', 'in', mail.ancestors)
    .where('channelId', '=', channelId)
    .where((eb) => (mail.isBounce ? eb('isOurs', '=', true) : eb('recipient', 'in', senders)))
    .orderBy('lastMessageAt', 'desc')
    .executeTakeFirst();
  return thread?.conversationId;
}

/** What a reply answers: the customer's latest mail before it or, where we wrote first, our own. */
export async function parentOf({ db }: Scope, { conversationId, seq }: CustomerMessage) {
  const parent = await db
    .selectFrom('mailHeaders')
    .select(['mailId', 'subject', 'ancestors'])
    .where('conversationId', '=', conversationId)
    .where('seq', '<', seq)
    .orderBy('isOurs')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    parent && { subject: parent.subject, ancestors: trimAncestors([...parent.ancestors, parent.mailId]) }
  );
}

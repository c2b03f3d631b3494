import type { Tx } from '../../core';
import { storeAttachment } from '../attachments';
import { getChannelRow } from '../channels';
import { addMessage, listCustomerView, openConversation } from '../conversations';
import { createCustomer, findVerifiedCustomer } from '../customers';
import { presentMail, type Mail } from './readMail';
import { findThread, rememberHeaders } from './threads';

/** How many earlier messages a quotation is compared with. */
const QUOTABLE = 10;

async function openThread(tx: Tx, channelId: string, { from, replyTo, subject, isBounce }: Mail) {
  // The customer is whom replies go to, so that a forged From never puts one person's orders beside another's address.
  const writer = replyTo ?? from;
  const isEmailVerified = writer !== undefined && writer.address === from?.address;
  const name = writer?.name ?? from?.name;
  const customer =
    (isEmailVerified && (await findVerifiedCustomer(tx, writer.address))) ||
    (await createCustomer(tx, { name, email: writer?.address, isEmailVerified }));
  const channel = await getChannelRow(tx, channelId);
  const recipient = isBounce ? undefined : writer?.address;
  return (await openConversation(tx, { customer, channel, recipient, subject })).id;
}

export async function storeMail(tx: Tx, channelId: string, mail: Mail): Promise<void> {
  const thread = await findThread(tx, channelId, mail);
  const earlier = thread ? (await listCustomerView(tx, thread, { limit: QUOTABLE })).items : [];
  const conversationId = thread ?? (await openThread(tx, channelId, mail));

  const message = await addMessage(tx, conversationId, {
    kind: 'customer',
    ...presentMail(
      mail,
      earlier.map(({ body }) => body),
    ),
    isAutomatic: mail.isAutomatic,
    attachments: await Promise.all(mail.files.map((file) => storeAttachment(tx, conversationId, file))),
  });
  // A reply after a bounce still answers the customer's mail.
  if (mail.mailId && !mail.isBounce) await rememberHeaders(tx, message, { ...mail, mailId: mail.mailId });
}

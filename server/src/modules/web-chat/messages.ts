import type { FastifyReply } from 'fastify';
import type { Attachment, BodyOf, CustomerMessage, webChatApi } from '@support/domain';
import { found, notFound, type Tx } from '../../core';
import {
  getAttachmentRow,
  sendAttachment,
  storeAttachment,
  type AttachmentSize,
  type PreparedAttachment,
} from '../attachments';
import { getChannelRow } from '../channels';
import { addMessage, forCustomer, isInCustomerView, openConversation } from '../conversations';
import { createCustomer } from '../customers';
import { countWrite } from './limits';
import type { VisitorScope } from './visitors';

type VisitorTx = VisitorScope & Tx;

export async function sendAsVisitor(
  tx: VisitorTx,
  { id, body = '', attachmentIds }: BodyOf<typeof webChatApi.send>,
): Promise<CustomerMessage> {
  const { hasWritten, name, email, channelId } = await countWrite(tx);
  if (!hasWritten) {
    const customer = await createCustomer(tx, { name, email });
    await openConversation(tx, {
      id: tx.conversationId,
      customer,
      channel: await getChannelRow(tx, channelId),
    });
    await tx.db.updateTable('visitors').set('hasWritten', true).where('id', '=', tx.actor.id).execute();
  }
  const message = await addMessage(tx, tx.conversationId, { kind: 'customer', id, body, attachmentIds });
  return found(forCustomer(message), 'Message');
}

export async function uploadAsVisitor(tx: VisitorTx, prepared: PreparedAttachment): Promise<Attachment> {
  await countWrite(tx);
  return storeAttachment(tx, tx.conversationId, prepared);
}

/** A visitor reaches a file only through a message that they can read. */
export async function downloadAsVisitor(
  scope: VisitorScope,
  reply: FastifyReply,
  id: string,
  size: AttachmentSize,
): Promise<Buffer> {
  const row = await getAttachmentRow(scope, id);
  const isReadable = row.messageId && (await isInCustomerView(scope, scope.conversationId, row.messageId));
  if (!isReadable) throw notFound('Attachment');
  return sendAttachment(scope, reply, row, size);
}

import { isGateway } from '@support/domain';
import { Refusal, type Scope, type Tx } from '../../core';
import { handleJob, PermanentFailure } from '../../jobs';
import { readAttachment } from '../attachments';
import { driverOf, getChannelRow, reportHealth, SendFailure } from '../channels';
import { getCustomerMessage, getRecipient } from '../conversations';
import { deliverReply, finishDelivery, LANES_PER_CHANNEL, type Delivery } from './outbox';

async function send(scope: Scope, { id, channelId, conversationId }: Delivery): Promise<void> {
  const channel = await getChannelRow(scope, channelId);
  if (channel.status === 'disabled') throw new PermanentFailure(`The channel “${channel.label}” is disabled`);
  const driver = driverOf(scope, channel.type);
  const recipient = await getRecipient(scope, conversationId);
  if (!driver || !recipient) throw new PermanentFailure('This conversation has no address to reply to');

  const message = await getCustomerMessage(scope, conversationId, id);
  const files = await Promise.all(message.attachments.map((file) => readAttachment(scope, file.id)));
  try {
    await driver.send(scope, { channel, recipient, message, files });
  } catch (error) {
    const isFinal = error instanceof Refusal || (error instanceof SendFailure && error.isFinal);
    throw isFinal ? new PermanentFailure(error.message) : error;
  }
}

/** A mailbox's status follows its IMAP connection. A gateway shows how it is only by taking replies. */
async function noteHealth(tx: Tx, { channelId }: Delivery, problem: string | null): Promise<void> {
  const { type, statusReason } = await getChannelRow(tx, channelId);
  if (isGateway(type) && statusReason !== problem) await reportHealth(tx, channelId, problem);
}

export const deliveryJob = handleJob(deliverReply, {
  concurrency: 16 * LANES_PER_CHANNEL,
  retryDelaysMs: [1000, 5000, 30_000, 120_000],
  async run(scope, delivery) {
    await send(scope, delivery);
    return async (tx) => {
      await noteHealth(tx, delivery, null);
      await finishDelivery(tx, delivery, null);
    };
  },
  async giveUp(tx, delivery, error) {
    if (error instanceof SendFailure) await noteHealth(tx, delivery, error.message);
    const isExplained = error instanceof SendFailure || error instanceof PermanentFailure;
    await finishDelivery(tx, delivery, isExplained ? error.message : 'Something went wrong on the server');
  },
});

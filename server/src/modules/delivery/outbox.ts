/**
 * Replies wait in the outbox and become jobs in turn: one at a time for a conversation, which keeps their
 * order, and a few at a time for a channel, so that a dead one cannot occupy every worker.
 */
import type { Tx } from '../../core';
import { defineJob } from '../../jobs';
import { getCustomerMessage, settleDelivery } from '../conversations';

export interface Delivery {
  /** The message's. */
  id: string;
  channelId: string;
  conversationId: string;
}

export const deliverReply = defineJob<Delivery>('reply.deliver');

export const LANES_PER_CHANNEL = 4;

/** Commands take turns here. Locking the channel itself could deadlock with those that go on to a conversation. */
async function lockOutbox({ db }: Tx, channelId: string): Promise<void> {
  await db.selectFrom('channelSettings').select('id').where('id', '=', channelId).forUpdate().execute();
}

function firstOf({ db }: Tx, conversationId: string) {
  return db
    .selectFrom('outbox')
    .select('id')
    .where('conversationId', '=', conversationId)
    .orderBy('seq')
    .limit(1);
}

async function fillLanes(tx: Tx, channelId: string): Promise<void> {
  const ofChannel = tx.db.selectFrom('outbox').where('channelId', '=', channelId);
  const underWay = await ofChannel.select('id').where('stage', '=', 'underWay').execute();
  const next = await ofChannel
    .select(['id', 'channelId', 'conversationId'])
    .where('stage', '=', 'ready')
    .orderBy('id')
    .limit(Math.max(0, LANES_PER_CHANNEL - underWay.length))
    .execute();

  for (const delivery of next) {
    await tx.db.updateTable('outbox').set('stage', 'underWay').where('id', '=', delivery.id).execute();
    await tx.enqueue(deliverReply, delivery);
  }
}

export async function queueDelivery(tx: Tx, delivery: Delivery): Promise<void> {
  const { id, channelId, conversationId } = delivery;
  const { seq } = await getCustomerMessage(tx, conversationId, id);
  await lockOutbox(tx, channelId);
  const ahead = await firstOf(tx, conversationId).executeTakeFirst();
  await tx.db
    .insertInto('outbox')
    .values({ ...delivery, workspaceId: tx.workspaceId, seq, stage: ahead ? 'behind' : 'ready' })
    .execute();
  await fillLanes(tx, channelId);
}

export async function finishDelivery(
  tx: Tx,
  delivery: Delivery,
  failureReason: string | null,
): Promise<void> {
  const { id, channelId, conversationId } = delivery;
  await settleDelivery(tx, id, failureReason);
  await lockOutbox(tx, channelId);
  await tx.db.deleteFrom('outbox').where('id', '=', id).execute();
  await tx.db
    .updateTable('outbox')
    .set('stage', 'ready')
    .where('id', '=', firstOf(tx, conversationId))
    .execute();
  await fillLanes(tx, channelId);
}

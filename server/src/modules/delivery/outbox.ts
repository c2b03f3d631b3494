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

async function startNext(tx: Tx, channelId: string): Promise<void> {
  const { db } = tx;
  // Commands take turns here. Locking the channel itself could deadlock with those that go on to a conversation.
  await db.selectFrom('channelSettings').select('id').where('id', '=', channelId).forUpdate().execute();

  const ofChannel = db.selectFrom('outbox').where('channelId', '=', channelId);
  const underWay = await ofChannel.select('id').where('isUnderWay', '=', true).execute();
  const next = await ofChannel
    .select(['id', 'channelId', 'conversationId'])
    .where('isUnderWay', '=', false)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('outbox as ahead')
            .select('ahead.id')
            .whereRef('ahead.conversationId', '=', 'outbox.conversationId')
            .where((eb) => eb('ahead.isUnderWay', '=', true).or('ahead.seq', '<', eb.ref('outbox.seq'))),
        ),
      ),
    )
    .orderBy('id')
    .limit(Math.max(0, LANES_PER_CHANNEL - underWay.length))
    .execute();

  for (const delivery of next) {
    await db.updateTable('outbox').set('isUnderWay', true).where('id', '=', delivery.id).execute();
    await tx.enqueue(deliverReply, delivery);
  }
}

export async function queueDelivery(tx: Tx, delivery: Delivery): Promise<void> {
  const { seq } = await getCustomerMessage(tx, delivery.conversationId, delivery.id);
  const row = { ...delivery, workspaceId: tx.workspaceId, seq, isUnderWay: false };
  await tx.db.insertInto('outbox').values(row).execute();
  await startNext(tx, delivery.channelId);
}

export async function finishDelivery(tx: Tx, { id, channelId }: Delivery, failureReason: string | null) {
  await settleDelivery(tx, id, failureReason);
  await tx.db.deleteFrom('outbox').where('id', '=', id).execute();
  await startNext(tx, channelId);
}

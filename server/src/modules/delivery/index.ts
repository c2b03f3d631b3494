import { on } from '../../core';
import type { Module } from '../../module';
import { deliveryWanted } from '../conversations';
import { deliveryJob } from './job';
import { queueDelivery } from './outbox';

export const deliveryModule: Module = {
  reactions: [
    on(deliveryWanted, async (tx, { conversation: { id: conversationId, channelId }, messageId }) => {
      if (channelId) await queueDelivery(tx, { id: messageId, channelId, conversationId });
    }),
  ],
  jobs: [deliveryJob],
};

import type { Channel } from '@support/domain';
import type { Tx } from '../../core';
import { newId } from '../../db';
import type { ChannelRow } from './queries';

export function createChannel(tx: Tx, { type, label }: Pick<Channel, 'type' | 'label'>): Promise<ChannelRow> {
  return tx.db
    .insertInto('channels')
    .values({ id: newId(), workspaceId: tx.workspaceId, type, label, status: 'connected' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

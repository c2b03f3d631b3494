import type { Selectable } from 'kysely';
import { found, type Scope } from '../../core';
import type { Tables } from '../../db';

export type ChannelRow = Selectable<Tables['channels']>;

export async function getChannelRow({ db, workspaceId }: Scope, id: string): Promise<ChannelRow> {
  const channels = db.selectFrom('channels').selectAll().where('workspaceId', '=', workspaceId);
  return found(await channels.where('id', '=', id).executeTakeFirst(), 'Channel');
}

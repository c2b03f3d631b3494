import type { Selectable } from 'kysely';
import type { Channel, Page, PageRequest } from '@support/domain';
import { found, type Runtime, type Scope } from '../../core';
import { mapPage, pageById, type Tables } from '../../db';

export type ChannelRow = Selectable<Tables['channels']>;

export const selectChannels = ({ db, workspaceId }: Scope) =>
  db.selectFrom('channels').selectAll().where('workspaceId', '=', workspaceId);

export function toChannel({ id, version, type, label, status, statusReason }: ChannelRow): Channel {
  return { id, version, type, label, status, statusReason };
}

export async function getChannelRow(scope: Scope, id: string): Promise<ChannelRow> {
  return found(await selectChannels(scope).where('id', '=', id).executeTakeFirst(), 'Channel');
}

/** For a caller from outside, who knows a channel but no workspace. */
export function findChannelAnywhere({ db }: Runtime, id: string): Promise<ChannelRow | undefined> {
  return db.selectFrom('channels').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function listChannels(scope: Scope, request: PageRequest): Promise<Page<Channel>> {
  return mapPage(await pageById(selectChannels(scope), request), toChannel);
}

/** The channels that are not disabled, oldest first. */
export function listEnabledChannels(scope: Scope): Promise<ChannelRow[]> {
  return selectChannels(scope).where('status', '<>', 'disabled').orderBy('id').execute();
}

import type { Updateable } from 'kysely';
import { channelUpdated, type Channel, type ChannelChange } from '@support/domain';
import { defineSignal, found, type Tx } from '../../core';
import { newId, nextVersion, type Tables } from '../../db';
import { recordActivity } from '../activity';
import { selectChannels, toChannel, type ChannelRow } from './queries';

/** Raised when a member connects or changes a channel, once its settings are stored. */
export const channelSaved = defineSignal<ChannelRow>('channel.saved');

/** Stores a channel's checked settings. */
export type StoreSettings = (tx: Tx, channelId: string) => Promise<void>;

export async function lockChannel(tx: Tx, id: string): Promise<ChannelRow> {
  const query = selectChannels(tx).where('id', '=', id).forNoKeyUpdate();
  return found(await query.executeTakeFirst(), 'Channel');
}

const changing = ({ db, workspaceId }: Tx, id: string, patch: Updateable<Tables['channels']>) =>
  db
    .updateTable('channels')
    .set({ ...patch, version: nextVersion })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .returningAll();

async function announce(tx: Tx, verb: string, channel: ChannelRow): Promise<ChannelRow> {
  const summary = `${tx.actor.name} ${verb} the channel “${channel.label}”`;
  await recordActivity(tx, `channel.${verb}`, channel.id, summary);
  tx.emit(channelUpdated, toChannel(channel));
  await tx.raise(channelSaved, channel);
  return channel;
}

export async function createChannel(
  tx: Tx,
  { type, label }: Pick<Channel, 'type' | 'label'>,
  store?: StoreSettings,
): Promise<ChannelRow> {
  const channel = await tx.db
    .insertInto('channels')
    .values({ id: newId(), workspaceId: tx.workspaceId, type, label, status: 'connected' })
    .returningAll()
    .executeTakeFirstOrThrow();
  await store?.(tx, channel.id);
  return announce(tx, 'connected', channel);
}

export async function updateChannel(
  tx: Tx,
  id: string,
  change: ChannelChange,
  store?: StoreSettings,
): Promise<ChannelRow> {
  const before = await lockChannel(tx, id);
  const label = change.label ?? before.label;
  const wasDisabled = before.status === 'disabled';
  const isDisabled = change.status ? change.status === 'disabled' : wasDisabled;
  const isSwitched = isDisabled !== wasDisabled;
  if (!isSwitched && !store && label === before.label) return before;

  await store?.(tx, id);
  // An error outlasts a new name, but not a switch or new settings.
  const fresh = { status: isDisabled ? 'disabled' : 'connected', statusReason: null } as const;
  const patch = { label, ...((isSwitched || store) && fresh) };
  const switched = isDisabled ? 'disabled' : 'enabled';
  return announce(
    tx,
    isSwitched ? switched : 'changed',
    await changing(tx, id, patch).executeTakeFirstOrThrow(),
  );
}

/** Sets an enabled channel to `error` with the reason, or with null back to `connected`. */
export async function reportHealth(tx: Tx, id: string, statusReason: string | null): Promise<void> {
  const status = statusReason === null ? 'connected' : 'error';
  const before = await lockChannel(tx, id);
  if (before.status === 'disabled' || before.statusReason === statusReason) return;

  tx.emit(
    channelUpdated,
    toChannel(await changing(tx, id, { status, statusReason }).executeTakeFirstOrThrow()),
  );
  if (before.status === status) return;
  const [verb, news] = status === 'error' ? ['failed', 'stopped working'] : ['recovered', 'works again'];
  await recordActivity(tx, `channel.${verb}`, id, `The channel “${before.label}” ${news}`);
}

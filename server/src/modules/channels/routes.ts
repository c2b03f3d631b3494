import { CHANNEL_NAMES, channelApi, type ChannelSetup } from '@support/domain';
import type { Scope } from '../../core';
import { preparedCommand, query } from '../../http';
import { createChannel, updateChannel } from './commands';
import { driverOf } from './drivers';
import { getChannelRow, listChannels, toChannel } from './queries';

async function getSetup(scope: Scope, id: string): Promise<ChannelSetup> {
  const channel = await getChannelRow(scope, id);
  const driver = driverOf(scope, channel.type);
  if (driver) return driver.describe(scope, channel);
  const link = `${scope.services.origin()}/chat/${id}`;
  return { kind: 'chat', link, snippet: `<script src="${link}/embed.js" async></script>` };
}

export const routes = [
  query(channelApi.list, (scope, input) => listChannels(scope, input.query)),
  query(channelApi.get, async (scope, { params }) => toChannel(await getChannelRow(scope, params.id))),
  query(channelApi.setup, (scope, { params }) => getSetup(scope, params.id)),
  preparedCommand(
    channelApi.create,
    async (scope, { body }) => driverOf(scope, body.type)?.prepare(scope, body),
    async (tx, store, { body: { type, label, address } }) => {
      const fallback = (type === 'email' && address) || CHANNEL_NAMES[type];
      return toChannel(await createChannel(tx, { type, label: label ?? fallback }, store));
    },
  ),
  preparedCommand(
    channelApi.update,
    async (scope, { params, body }) => {
      const channel = await getChannelRow(scope, params.id);
      const driver = driverOf(scope, channel.type);
      return driver?.fields.some((field) => field in body) ? driver.prepare(scope, body, channel) : undefined;
    },
    async (tx, store, { params, body }) => toChannel(await updateChannel(tx, params.id, body, store)),
  ),
];

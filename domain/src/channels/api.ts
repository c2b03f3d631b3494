import type { InferType } from 'yup';
import { byId, type Collection, type Page } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, flag, form, optionalText, pageQuery } from '../inputs';
import { CHANNEL_TYPES, type Channel } from './channel';
import { gatewayInput, type GatewaySettings } from './gateway';
import { mailboxInput, type MailboxSettings } from './mailbox';

/** Left blank, a channel is named after its type or its mailbox. */
export const channelLabel = form({ label: optionalText('Name', 80) });

/** The fields of every type. Each type then insists on its own. */
const channelFields = channelLabel.concat(mailboxInput.partial()).concat(gatewayInput.partial());
export type ChannelFields = InferType<typeof channelFields>;

const newChannel = channelFields.shape({ type: choice('Type', CHANNEL_TYPES).required('Type is required') });
export type NewChannel = InferType<typeof newChannel>;

const channelChange = channelFields.shape({ status: choice('Status', ['connected', 'disabled']) });
export type ChannelChange = InferType<typeof channelChange>;

/** What it takes to use or correct a channel. It holds no password or secret. */
export type ChannelSetup =
  | { kind: 'chat'; link: string; snippet: string }
  | ({ kind: 'mailbox' } & MailboxSettings)
  | ({ kind: 'gateway'; webhookUrl: string } & GatewaySettings);

const access = 'channels.manage';

export const channelUpdated = liveEvent<Channel>('channel.updated', access);

export const channelApi = {
  list: endpoint({
    method: 'GET',
    path: '/channels',
    access,
    summary: 'List channels with their status',
    query: pageQuery,
  }).returns<Page<Channel>>(),
  get: endpoint({
    method: 'GET',
    path: '/channels/:id',
    access,
    summary: 'Read a channel',
  }).returns<Channel>(),
  create: endpoint({
    method: 'POST',
    path: '/channels',
    access,
    summary: 'Connect a web chat, a mailbox (which is tried first) or a gateway',
    body: newChannel,
  }).returns<Channel>(),
  update: endpoint({
    method: 'PATCH',
    path: '/channels/:id',
    access,
    summary:
      "Enable, disable or rename a channel, or correct its settings; a mailbox's need the password again",
    body: channelChange,
  }).returns<Channel>(),
  setup: endpoint({
    method: 'GET',
    path: '/channels/:id/setup',
    access,
    summary: "Read a web chat's link and snippet, or a mailbox's or gateway's settings",
  }).returns<ChannelSetup>(),
  secret: endpoint({
    method: 'POST',
    path: '/channels/:id/secret',
    access,
    summary: "Show a gateway's signing secret, or with `renew` replace it",
    body: form({ renew: flag('Renew') }),
    revealsSecret: true,
  }).returns<{ secret: string }>(),
};

export const channels: Collection<Channel> = {
  name: 'channels',
  list: channelApi.list,
  get: channelApi.get,
  changedBy: [channelUpdated],
  belongs: () => true,
  sortKey: byId,
};

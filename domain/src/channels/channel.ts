import type { Versioned } from '../contract/collection';

/** These reach their network through a gateway that the team runs. */
export const GATEWAY_TYPES = ['whatsapp', 'messenger', 'instagram'] as const;
export const CHANNEL_TYPES = ['web_chat', 'email', ...GATEWAY_TYPES] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];
export type ChannelStatus = 'connected' | 'disabled' | 'error';

export const CHANNEL_NAMES: Record<ChannelType, string> = {
  web_chat: 'Web chat',
  email: 'E-mail',
  whatsapp: 'WhatsApp',
  messenger: 'Messenger',
  instagram: 'Instagram',
};

export interface Channel extends Versioned {
  type: ChannelType;
  label: string;
  status: ChannelStatus;
  /** Why the status is `error`. */
  statusReason: string | null;
}

export const isGateway = (type: ChannelType): boolean => GATEWAY_TYPES.some((gateway) => gateway === type);

import type { Versioned } from '../contract/collection';

export const CHANNEL_TYPES = ['web_chat', 'email', 'whatsapp', 'messenger', 'instagram'] as const;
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

import type { ChannelType, ComposerMode, ConversationStatus } from '@support/domain';
import type { IconName } from '../ui';

export const CHANNEL_ICONS: Record<ChannelType, IconName> = {
  web_chat: 'chatbubble-outline',
  email: 'mail-outline',
  whatsapp: 'logo-whatsapp',
  messenger: 'logo-facebook',
  instagram: 'logo-instagram',
};

export const STATUS_NAMES: Record<ConversationStatus, string> = {
  open: 'Open',
  pending: 'Pending',
  resolved: 'Resolved',
};

export const MODE_NAMES: Record<ComposerMode, string> = { reply: 'Reply', note: 'Note' };

import type { ComponentProps } from 'react';
import type { ChannelStatus } from '@support/domain';
import { Badge } from '../ui';

const BADGES: Record<ChannelStatus, ComponentProps<typeof Badge>> = {
  connected: { label: 'Connected', tone: 'sage', icon: 'checkmark' },
  disabled: { label: 'Disabled' },
  error: { label: 'Error', tone: 'rust', icon: 'alert-circle-outline' },
};

export function ChannelStatusBadge({ status }: { status: ChannelStatus }) {
  return <Badge {...BADGES[status]} />;
}

import { CHANNEL_NAMES, type ChannelType } from '@support/domain';
import { Notice } from '../ui';

export function GatewayNotice({ type }: { type: ChannelType }) {
  return (
    <Notice
      text={`${CHANNEL_NAMES[type]} needs a gateway that your team runs. It passes messages to and from this server as signed webhooks.`}
    />
  );
}

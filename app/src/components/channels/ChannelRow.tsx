import { StyleSheet, View } from 'react-native';
import { CHANNEL_NAMES, isGateway, type Channel } from '@support/domain';
import { CHANNEL_ICONS } from '../inbox/labels';
import { Icon, Row } from '../ui';
import { ChannelStatusBadge } from './ChannelStatusBadge';

interface ChannelRowProps {
  channel: Channel;
  onPress?(): void;
}

export function ChannelRow({ channel: { type, label, status, statusReason }, onPress }: ChannelRowProps) {
  const kind = isGateway(type) ? `${CHANNEL_NAMES[type]}, through your gateway` : CHANNEL_NAMES[type];
  return (
    <Row
      title={label}
      // Where the row leads nowhere, its screen gives the reason in full.
      detail={(onPress && statusReason) ?? kind}
      detailLines={2}
      leading={<Icon name={CHANNEL_ICONS[type]} />}
      trailing={
        <View style={styles.status}>
          <ChannelStatusBadge status={status} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 0 } });

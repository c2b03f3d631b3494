import { StyleSheet, View } from 'react-native';
import { formatMoney, type Order } from '@support/domain';
import { space } from '../../theme';
import { formatRowTime } from '../../utils/time';
import { Badge, Text, Touchable } from '../ui';
import { StateBadge } from './StateBadge';

interface OrderRowProps {
  order: Order;
  /** Beside the number. */
  title?: string;
  hasTracking?: boolean;
  isUnverified?: boolean;
  onPress(): void;
}

export function OrderRow({ order, title = '', hasTracking, isUnverified, onPress }: OrderRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.fill}>
          #{order.number} {title}
        </Text>
        <Text variant="rowTitle">{formatMoney(order.totalCents, order.currency)}</Text>
      </View>
      <View style={styles.line}>
        <View style={[styles.fill, styles.badges]}>
          <StateBadge state={order.fulfillment} />
          {order.paymentState !== 'paid' && <StateBadge state={order.paymentState} />}
          {order.source === 'pos' && <Badge label="POS" />}
          {isUnverified && <Badge tone="amber" icon="help-circle-outline" label="Unverified" />}
        </View>
        <Text variant="meta" color="muted">
          {formatRowTime(order.createdAt)}
        </Text>
      </View>
      {hasTracking && order.trackingNo && (
        <Text variant="secondary" color="muted">
          Tracking {order.trackingNo}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: space.gutter, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

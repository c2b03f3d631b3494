import { StyleSheet, View } from 'react-native';
import { citationLabel, type Citation, type CitedOrder, type DraftedReply } from '@support/domain';
import { layout, radius, space, type ColorName } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

export interface DraftGroundsProps {
  draft: DraftedReply;
  onReadSource(citation: Citation): void;
  onOpenOrder(order: CitedOrder): void;
}

interface GroundProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  /** Says what a press does. */
  label?: string;
  onPress?(): void;
}

function Ground({ icon, text, color = 'sage', label, onPress }: GroundProps) {
  const content = (
    <>
      <Icon name={icon} size={16} color={color} />
      <Text variant="badge" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View style={[styles.ground, styles.remark]}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.ground}>
      {content}
      <Icon name="chevron-forward" size={14} color={color} />
    </Touchable>
  );
}

/** What a draft rests on: its order and its sources, or why there is none. */
export function DraftGrounds({
  draft: { citations, order, remark },
  onReadSource,
  onOpenOrder,
}: DraftGroundsProps) {
  const orderText = order?.isVerified
    ? `Order #${order.number}`
    : `Unverified: the customer typed order #${order?.number} and its address`;
  return (
    <View>
      {remark && <Ground icon="help-circle-outline" text={remark} color="muted" />}
      {order && (
        <Ground
          icon={order.isVerified ? 'receipt-outline' : 'warning-outline'}
          color={order.isVerified ? 'sage' : 'amber'}
          text={orderText}
          label={orderText}
          onPress={() => onOpenOrder(order)}
        />
      )}
      {citations.map((citation) => (
        <Ground
          key={citation.passageId}
          icon={citation.sourceKind === 'savedReply' ? 'flash-outline' : 'book-outline'}
          text={citationLabel(citation)}
          label={`Source: ${citationLabel(citation)}`}
          onPress={() => onReadSource(citation)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.sm,
  },
  remark: { minHeight: 0, paddingVertical: space.sm },
  text: { flexShrink: 1 },
});

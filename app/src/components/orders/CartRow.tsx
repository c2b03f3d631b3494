import { View } from 'react-native';
import { formatMoney, isShortOf, MAX_QTY, type CartLine } from '@support/domain';
import { radius, space, themedStyles } from '../../theme';
import { Badge, IconButton, Text } from '../ui';

interface CartRowProps {
  line: CartLine;
  currency: string;
  isDisabled: boolean;
  onQuantity(qty: number): void;
}

export function CartRow({
  line: { name, qty, unitCents, stock },
  currency,
  isDisabled,
  onQuantity,
}: CartRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.wide}>
          {name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatMoney(qty * unitCents, currency)}
          {qty > 1 && ` · ${formatMoney(unitCents, currency)} each`}
        </Text>
        {isShortOf(stock, -qty) && (
          <Badge
            tone="amber"
            icon="alert-circle-outline"
            label={stock > 0 ? `Only ${stock} in stock` : 'Out of stock'}
          />
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={qty > 1 ? 'remove' : 'trash-outline'}
          size={20}
          label={qty > 1 ? `One fewer ${name}` : `Remove ${name}`}
          isDisabled={isDisabled}
          onPress={() => onQuantity(qty - 1)}
        />
        <Text aria-live="polite" variant="rowTitle" style={styles.quantity}>
          {qty}
        </Text>
        <IconButton
          icon="add"
          size={20}
          label={`One more ${name}`}
          isDisabled={isDisabled || qty >= MAX_QTY}
          onPress={() => onQuantity(qty + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  wide: { alignSelf: 'stretch' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  quantity: { minWidth: space.lg, textAlign: 'center' },
}));

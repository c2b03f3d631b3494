import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui';

interface FactProps {
  label: string;
  value: string;
  isStrong?: boolean;
}

/** A label with its value at the other edge, as on a receipt. */
export function Fact({ label, value, isStrong }: FactProps) {
  const variant = isStrong ? 'heading' : 'body';
  return (
    <View style={styles.fact}>
      <Text variant={variant} color={isStrong ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text selectable variant={variant} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.gutter },
  value: { flex: 1, textAlign: 'right' },
});

import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Field, IconButton, Text, useFieldStyles } from '../ui';

interface CopyFieldProps {
  label: string;
  value: string;
  hint?: string;
  onCopy(value: string): void;
}

/** A value to paste somewhere else. */
export function CopyField({ label, value, hint, onCopy }: CopyFieldProps) {
  const { box } = useFieldStyles();
  return (
    <Field label={label} hint={hint}>
      <View style={[box, styles.row]}>
        <Text selectable variant="secondary" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="copy-outline"
          size={20}
          label={`Copy ${label.toLowerCase()}`}
          onPress={() => onCopy(value)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 0 },
  value: { flex: 1, minWidth: 0, paddingVertical: space.sm },
});

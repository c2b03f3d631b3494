import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, themedStyles, typeScale } from '../../theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} variant="secondary" color={error ? 'rust' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: layout.field,
    paddingHorizontal: 14,
    paddingVertical: space.md - 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  text: { ...typeScale.body, color: colors.ink },
  multiline: { minHeight: 144, maxHeight: 320, textAlignVertical: 'top' },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.rust },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** For rows, which bring their own gutter. Anything else is inset and spaced. */
  hasRows?: boolean;
  children: ReactNode;
}

/** A group within a scrolling page or a sheet. */
export function Section({ title, hasRows, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={!hasRows && styles.inset}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.gutter, paddingBottom: space.sm, gap: space.sm },
  title: { paddingHorizontal: space.gutter },
  inset: { paddingHorizontal: space.gutter, gap: space.gutter },
});

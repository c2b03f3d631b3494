import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Without it, the header is one of the five areas', with the large title. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <Text
        role="heading"
        aria-level={1}
        variant={onBack ? 'heading' : 'title'}
        numberOfLines={2}
        style={[styles.title, !onBack && styles.large]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  title: { flex: 1 },
  large: { paddingStart: space.md },
});

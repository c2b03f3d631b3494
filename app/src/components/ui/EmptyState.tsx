import { StyleSheet, View } from 'react-native';
import { excerpt } from '@support/domain';
import { layout, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} color="edge" />
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {hint && (
        <Text variant="secondary" color="muted" style={styles.text}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingVertical: 48,
  },
  text: { maxWidth: layout.narrowColumn, textAlign: 'center' },
  action: { marginTop: space.gutter },
});

export function nothingFound(search: string): EmptyStateProps {
  return {
    icon: 'search-outline',
    title: 'Nothing found',
    hint: `Nothing matches “${excerpt(search, 40)}”. Try other words.`,
  };
}

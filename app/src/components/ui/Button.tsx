import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, space, themedStyles, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'page',
  brand: 'onBrand',
  outline: 'ink',
  text: 'ink',
  danger: 'rust',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isPending,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={onPress}
      isDisabled={isDisabled || isPending}
      feedback={variant === 'filled' || variant === 'brand' ? 'fade' : 'ground'}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: layout.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, paddingHorizontal: space.gutter },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.ink },
  brand: { backgroundColor: colors.brand },
  outline: { borderWidth: 1, borderColor: colors.edge },
  text: {},
  danger: {},
}));

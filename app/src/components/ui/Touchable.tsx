import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** How a press shows: a row or an icon takes the pressed ground, a filled shape fades. */
  feedback?: 'ground' | 'fade';
}

export function Touchable({ style, isDisabled = false, feedback = 'ground', ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));

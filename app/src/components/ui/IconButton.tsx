import { StyleSheet } from 'react-native';
import { layout, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, size, color, isDisabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

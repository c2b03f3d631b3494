import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useColors, type ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

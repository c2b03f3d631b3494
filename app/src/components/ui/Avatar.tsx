import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string | null;
  /** A small icon on the circle's edge. */
  mark?: IconName;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({ name, mark }: AvatarProps) {
  const styles = useStyles();
  const initials = initialsOf(name ?? '');
  return (
    <View aria-hidden style={styles.circle}>
      {initials ? (
        <Text variant="label" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={18} color="muted" />
      )}
      {mark && (
        <View style={styles.mark}>
          <Icon name={mark} size={12} color="muted" />
        </View>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  circle: { ...centered, width: 40, height: 40, borderRadius: 20, backgroundColor: colors.raised },
  mark: {
    ...centered,
    position: 'absolute',
    end: -4,
    bottom: -4,
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.page,
  },
}));

import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[wash] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="badge" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});

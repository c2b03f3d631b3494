import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones, useColors, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;
  /** From edge to edge, with square corners. */
  isBanner?: boolean;
}

export function Notice({ text, tone = 'neutral', icon, action, isBanner }: NoticeProps) {
  const { text: color, wash } = tones[tone];
  const isUrgent = tone === 'rust' || tone === 'amber';
  return (
    <View
      style={[styles.notice, isBanner ? styles.banner : styles.box, { backgroundColor: useColors()[wash] }]}
    >
      <Icon
        name={icon ?? (isUrgent ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        color={color}
      />
      <Text role={isUrgent ? 'alert' : undefined} variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="text" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { minHeight: layout.touchTarget, paddingStart: space.md, borderRadius: radius.md },
  banner: { paddingStart: space.gutter },
  text: { flex: 1, paddingVertical: space.sm, paddingEnd: space.md },
});

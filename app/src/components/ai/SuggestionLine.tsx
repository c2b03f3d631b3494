import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { layout, radius, space, themedStyles, tones, useColors, type Tone } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

interface SuggestionLineProps {
  text: string;
  tone?: Tone;
  /** Without one, a spinner shows. */
  icon?: IconName;
  /** A control at its end. */
  children?: ReactNode;
}

/** The suggestion card on one line: a state, or a draft folded away. */
export function SuggestionLine({ text, tone = 'sage', icon, children }: SuggestionLineProps) {
  const styles = useDockStyles();
  const colors = useColors();
  const { text: color, wash } = tones[tone];
  return (
    <View style={[styles.dock, styles.line, { backgroundColor: colors[wash] }]}>
      {icon ? (
        <Icon name={icon} size={16} color={color} />
      ) : (
        <ActivityIndicator aria-hidden size={16} color={colors[color]} />
      )}
      <Text role="status" variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

export const useDockStyles = themedStyles((colors) => ({
  dock: {
    marginHorizontal: space.md,
    marginTop: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sageWash,
  },
  line: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
  },
  text: { flex: 1 },
}));

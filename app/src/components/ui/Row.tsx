import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'isDisabled'> {
  title: string;
  detail?: string | null;
  /** How many lines the title and the detail may take; 0 for all. */
  titleLines?: number;
  detailLines?: number;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. It must not hold a control if the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a menu or a plain list, from edge to edge. */
export function Row({
  title,
  detail,
  titleLines = 2,
  detailLines = 1,
  icon,
  color,
  leading,
  trailing,
  onPress,
  ...touch
}: RowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text variant={icon ? 'body' : 'rowTitle'} color={color} numberOfLines={titleLines || undefined}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" color="muted" numberOfLines={detailLines || undefined}>
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} color="faint" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...touch}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: 2 },
});

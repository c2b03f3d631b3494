import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

const WIDTHS = ['80%', '55%', '70%', '45%', '75%', '60%'] as const;

/** Grey rows in place of those that are loading. */
export function Skeleton({
  rows = WIDTHS.length,
  hasAvatar = false,
}: {
  rows?: number;
  hasAvatar?: boolean;
}) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {WIDTHS.slice(0, rows).map((width) => (
        <View key={width} style={styles.row}>
          {hasAvatar && <View style={styles.avatar} />}
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, { width }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    height: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  avatar: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.raised },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radius.sm, backgroundColor: colors.raised },
  title: { width: '35%', height: 14 },
}));

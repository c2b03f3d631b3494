import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** How much of something is used. */
export function Meter({ label, used, total }: { label: string; used: number; total: number }) {
  const styles = useStyles();
  const percent = used >= total ? 100 : Math.round((100 * used) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.pressed },
  fill: { height: '100%', backgroundColor: colors.ink },
}));

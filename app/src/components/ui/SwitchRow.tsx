import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which gives a thumb more to hit than the track alone. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      detailLines={0}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.edge },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.page },
}));

import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

export interface FigureCardProps {
  label: string;
  /** Undefined while it loads. */
  figure: string | undefined;
  icon: IconName;
  accent?: ColorName;
  onPress?(): void;
}

export function FigureCard({ label, figure, icon, accent = 'muted', onPress }: FigureCardProps) {
  const isLong = (figure?.length ?? 0) > 7;
  return (
    <Card label={`${label}: ${figure ?? 'loading'}`} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} size={20} color={accent} />
        {onPress && <Icon name="chevron-forward" size={16} color="edge" />}
      </View>
      <View>
        <Text variant="figure" color={figure === undefined ? 'edge' : 'ink'} style={isLong && styles.long}>
          {figure ?? '–'}
        </Text>
        <Text variant="secondary" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, minHeight: 120, justifyContent: 'space-between', gap: space.xs },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  long: { fontSize: 22 },
});

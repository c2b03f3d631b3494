import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, space, typeScale, type ColorName } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

export interface FigureCardProps {
  label: string;
  /** Undefined while it loads. */
  figure: string | undefined;
  icon: IconName;
  accent?: ColorName;
  onPress?(): void;
}

/** Of the font's size. */
const DIGIT_WIDTH = 0.62;

/** Keeps the figure on one line, in a card that is half a column wide. */
function useFittingSize(figure = '–'): number {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, layout.readingColumn) - space.md) / 2 - 3 * space.gutter;
  return Math.min(typeScale.figure.fontSize, room / (figure.length * DIGIT_WIDTH * fontScale));
}

export function FigureCard({ label, figure, icon, accent = 'muted', onPress }: FigureCardProps) {
  const fontSize = useFittingSize(figure);
  return (
    <Card label={`${label}: ${figure ?? 'loading'}`} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} size={20} color={accent} />
        {onPress && <Icon name="chevron-forward" size={16} color="edge" />}
      </View>
      <View>
        <Text variant="figure" color={figure === undefined ? 'edge' : 'ink'} style={{ fontSize }}>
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
});

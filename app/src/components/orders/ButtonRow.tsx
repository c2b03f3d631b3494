import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, type ButtonProps } from '../ui';

/** Outline buttons that share a line for as long as they fit. One that is `false` is left out. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }) {
  const shown = buttons.filter((button) => button !== false);
  if (shown.length === 0) return null;
  return (
    <View style={styles.row}>
      {shown.map((button) => (
        <Button key={button.label} variant="outline" isCompact style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

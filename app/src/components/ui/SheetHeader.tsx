import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Mount a sheet to open it. */
export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays put above the scrolling content, as a search field does. The sheet then keeps one height. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function SheetHeader({ title, onClose, pinned }: Omit<SheetProps, 'children'>) {
  return (
    <View>
      <View style={styles.bar}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {pinned}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.gutter },
  title: { flex: 1 },
});

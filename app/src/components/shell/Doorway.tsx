import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, space } from '../../theme';
import { Scroll, Text } from '../ui';

/** The centred column of the screens that come before a workspace. */
export function Doorway({ title, hint, children }: { title: string; hint: string; children: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <Scroll>
        <View role="main" style={styles.column}>
          <Text role="heading" aria-level={1} variant="title" style={styles.centered}>
            {title}
          </Text>
          <Text color="muted" style={[styles.centered, styles.hint]}>
            {hint}
          </Text>
          {children}
        </View>
      </Scroll>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: layout.narrowColumn, margin: 'auto', gap: space.md, padding: space.lg },
  centered: { textAlign: 'center' },
  hint: { marginBottom: space.gutter },
});

import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { space } from '../../theme';

/** The content of an area that is not a list. A pull refreshes it, and a tap on its tab goes to the top. */
export function AreaScroll({ children }: { children: ReactNode }) {
  const { refresh } = useConnection();
  const [isPulled, setIsPulled] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  function handleRefresh(): void {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  }

  return (
    <ScrollView
      ref={scroller}
      refreshControl={<RefreshControl refreshing={isPulled} onRefresh={handleRefresh} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.lg } });

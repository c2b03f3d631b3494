import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from '../../device/keyboard';
import { space } from '../../theme';

/** A page's scrolling content, made of sections. The focused field stays above the keyboard. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={space.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.lg } });

import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, useIsWide } from '../../theme';
import { SheetHeader, type SheetProps } from './SheetHeader';

/** A panel from the bottom, or in the middle of a wide window. It needs no gesture library. */
export function Sheet({ children, ...header }: SheetProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Modal transparent aria-label={header.title} onRequestClose={header.onClose}>
      <View style={[styles.stage, isWide && styles.centered]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={header.onClose}
        />
        <View style={[styles.panel, isWide && styles.floating, Boolean(header.pinned) && styles.fixed]}>
          <SheetHeader {...header} />
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
  },
  floating: { borderRadius: radius.lg },
  fixed: { height: '70%' },
  content: { paddingBottom: space.gutter },
}));

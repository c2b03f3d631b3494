import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import { InputContext, type InputProps } from './inputContext';
import { SheetHeader, type SheetProps } from './SheetHeader';

const SHEET_INPUT = { Input: BottomSheetTextInput as ComponentType<InputProps> };
const FIXED_HEIGHT = ['70%'];

function Scrim(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** In a `Modal`, which covers the tab bar, holds a screen reader's focus and answers Android's Back. */
export function Sheet({ children, ...header }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFixed = Boolean(header.pinned);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={header.onClose}>
      <GestureHandlerRootView>
        <InputContext value={SHEET_INPUT}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            enableDynamicSizing={!isFixed}
            snapPoints={isFixed ? FIXED_HEIGHT : undefined}
            topInset={insets.top}
            keyboardBlurBehavior="restore"
            backdropComponent={Scrim}
            backgroundStyle={styles.ground}
            handleIndicatorStyle={styles.handle}
            onClose={header.onClose}
          >
            {isFixed && <SheetHeader {...header} />}
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
            >
              {!isFixed && <SheetHeader {...header} />}
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </InputContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.page, borderRadius: radius.lg },
  handle: { backgroundColor: colors.edge },
}));

import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastContent } from '../../stores/feedback';
import { layout, radius, space, themedStyles } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 3000;
const SHOWN_TO_ACT_MS = 7000;
/** Clears the tab bar, and the composer. */
const LIFT = 120;

export function Toast({ toast, onDone }: { toast: ToastContent; onDone(): void }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const { text, isError, action } = toast;
  const handleTimeUp = useEffectEvent(onDone);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => handleTimeUp(),
      toast.action || toast.isError ? SHOWN_TO_ACT_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.stage, { bottom }]}>
      <View style={[styles.toast, !action && styles.untouchable]}>
        {isError && <Icon name="alert-circle" size={18} color="page" />}
        <Text role="alert" variant="secondary" color="page" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            isCompact
            label={action.label}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.gutter,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  untouchable: { pointerEvents: 'none', paddingEnd: space.gutter },
  text: { flexShrink: 1, maxWidth: layout.narrowColumn, paddingVertical: space.md },
}));

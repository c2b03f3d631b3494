import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const watchForeground = (listener: () => void) => focusManager.subscribe(listener);

/** Whether this screen is the one on top, in an app that is in the foreground. */
export function useIsInView(): boolean {
  const isForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}

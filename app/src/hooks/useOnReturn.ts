import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Runs `check` now and whenever the app comes back to the front, as it does from the system's settings. */
export function useOnReturn(check: () => void): void {
  const onReturn = useEffectEvent(check);
  useEffect(() => {
    onReturn();
    return focusManager.subscribe((isFocused) => isFocused && onReturn());
  }, []);
}

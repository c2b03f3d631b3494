import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and always runs the latest `callback`. For the props of memoized rows. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}

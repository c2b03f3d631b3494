import { useCallback, useEffect, useRef, useState } from 'preact/hooks';
import { channelId } from '../api';
import { load, save } from '../storage';

/** State that survives a reload, and that the visitor's other tabs share. */
export function useStored<Value>(name: string, initial: Value) {
  const key = `${name}:${channelId}`;
  const [value, setValue] = useState(() => load(key, initial));
  const latestRef = useRef(value);

  useEffect(() => {
    const follow = (event: StorageEvent) => {
      if (event.key === key) setValue((latestRef.current = load(key, latestRef.current)));
    };
    addEventListener('storage', follow);
    return () => removeEventListener('storage', follow);
  }, [key]);

  const update = useCallback(
    (change: (current: Value) => Value) => {
      latestRef.current = change(latestRef.current);
      save(key, latestRef.current);
      setValue(latestRef.current);
    },
    [key],
  );
  return [value, update] as const;
}

import { useCallback, useEffect, useState } from 'preact/hooks';
import { onChangedElsewhere, recall, remember } from '../memory';

/** State that survives a reload, and that the visitor's other tabs share. */
export function useStored<Value>(name: string, initial: Value) {
  const [fallback] = useState(initial);
  const [value, setValue] = useState(() => recall(name, fallback));
  useEffect(() => onChangedElsewhere(() => setValue(recall(name, fallback))), [name, fallback]);

  const update = useCallback(
    (change: (current: Value) => Value) => {
      const changed = change(recall(name, fallback));
      remember(name, changed);
      setValue(changed);
    },
    [name, fallback],
  );
  return [value, update] as const;
}

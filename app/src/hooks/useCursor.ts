import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { readSelection, setCursor } from '../device/cursor';
import type { Selection } from '../utils/editing';

/** Follows a text input's selection, and moves its cursor once an edit has been drawn. */
export function useCursor() {
  const ref = useRef<TextInput>(null);
  const reported = useRef<Selection>(undefined);
  const [wanted, setWanted] = useState<{ at: number }>();

  useEffect(() => {
    if (!wanted) return;
    // A frame later, since a closing sheet hands the focus back first.
    const frame = requestAnimationFrame(() => {
      if (!ref.current) return;
      ref.current.focus();
      setCursor(ref.current, wanted.at);
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted]);

  return {
    input: {
      ref,
      onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) =>
        void (reported.current = nativeEvent.selection),
    },
    /** Undefined while the member has not been in the input. */
    selection: () => (ref.current ? readSelection(ref.current, reported.current) : undefined),
    /** For when the input is given other text. */
    forget: () => void (reported.current = undefined),
    focusAt: (at: number) => setWanted({ at }),
  };
}

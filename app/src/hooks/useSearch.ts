import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** The text of a search field, and `q`, which follows it once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { q: (text && settled) || undefined, field: { value: text, onChangeText: setText } };
}

export type Search = ReturnType<typeof useSearch>;

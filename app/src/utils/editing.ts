export interface Selection {
  start: number;
  end: number;
}

/** `text` with `insertion` in place of the selection, and where the cursor then stands. */
export function insertAt(
  text: string,
  { start, end }: Selection,
  insertion: string,
): { text: string; cursor: number } {
  const before = text.slice(0, start) + insertion;
  return { text: before + text.slice(end), cursor: before.length };
}

/** Where a "/" was just typed at the start of a word. One inside a link or a date does not count. */
export function typedSlashAt(before: string, after: string): number | undefined {
  if (after.length !== before.length + 1) return undefined;
  let at = 0;
  while (at < before.length && before[at] === after[at]) at += 1;
  const isOnlyChange = after.slice(at + 1) === before.slice(at);
  return isOnlyChange && after[at] === '/' && /^\s?$/.test(after.charAt(at - 1)) ? at : undefined;
}

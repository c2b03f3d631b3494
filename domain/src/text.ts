/** Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|\u0640|[\u064b-\u065f]|\u0670/g;

/** Letters that people type without their stroke or ligature, but that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which text is compared for search: without case, accents or width. */
export function foldText(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

export function searchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Whether every word of `query` stands somewhere in `fields`. The server's `matchesSearch` agrees. */
export function containsWords(fields: readonly (string | null)[], query: string | undefined): boolean {
  if (!query) return true;
  const haystack = searchTextOf(fields);
  return searchWords(query).every((word) => haystack.includes(word));
}

export function searchTextOf(fields: readonly (string | null)[]): string {
  return foldText(fields.filter(Boolean).join('\n'));
}

/** `value` on one line, cut to `max` characters. */
export function excerpt(value: string, max: number): string {
  const characters = [
    ...value
      .slice(0, 8 * max)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : characters.join('');
}

import { sql, type Expression, type SqlBool } from 'kysely';
import { foldText } from '@support/domain';

/** Terms that must stand side by side. With `isPrefix`, the last may go on. */
export interface Phrase {
  terms: string[];
  isPrefix: boolean;
}

/** PostgreSQL refuses a term over 2 kB, and an entry's terms over 1 MB. */
const MAX_TERM_LENGTH = 64;
const MAX_INDEXED_LENGTH = 60_000;

/** Scripts that put no space between words, or, as Korean, none before a word's endings. */
const UNSPACED_SCRIPTS = [
  'Han',
  'Hiragana',
  'Katakana',
  'Hangul',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar',
  'Tibetan',
];
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const UNSPACED = `[ー${UNSPACED_SCRIPTS.map((script) => String.raw`\p{Script=${script}}`).join('')}]`;
const RUN = new RegExp(
  String.raw`(?<unspaced>[${LETTER}&&${UNSPACED}]+)|[${LETTER}--${UNSPACED}]+|\p{Extended_Pictographic}`,
  'gv',
);

/** Joiners and variation selectors change how text is drawn, not what it says. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

function runsOf(text: string) {
  const folded = foldText(text).replace(INVISIBLE, '').slice(0, MAX_INDEXED_LENGTH);
  return [...folded.matchAll(RUN)].map((run) => ({
    text: run[0],
    isUnspaced: Boolean(run.groups?.unspaced),
  }));
}

const shortened = (word: string) =>
  word.length > MAX_TERM_LENGTH ? [...word].slice(0, MAX_TERM_LENGTH).join('') : word;

/** Each character with the next, and the last alone. Any part of the run can then be found, with no dictionary. */
function pairsOf(run: string): string[] {
  return [...run].map((character, index, all) => character + (all[index + 1] ?? ''));
}

/** What is stored for `text`: its terms in order, each with a space on both sides. */
export function termsOf(text: string): string {
  const terms = runsOf(text).flatMap((run) => (run.isUnspaced ? pairsOf(run.text) : shortened(run.text)));
  return ` ${terms.join(' ')} `;
}

/** The last word may be unfinished, because people search as they type. */
export function phrasesOf(query: string): Phrase[] {
  return runsOf(query).map(({ text, isUnspaced }, index, all) => {
    if (!isUnspaced) return { terms: [shortened(text)], isPrefix: index === all.length - 1 };
    const pairs = pairsOf(text).slice(0, -1);
    return pairs.length > 0 ? { terms: pairs, isPrefix: false } : { terms: [text], isPrefix: true };
  });
}

/** What a match is. The full-text index only narrows down where to test it. Terms hold no `%` or `_`. */
export function holdsAll(phrases: Phrase[]): Expression<SqlBool> {
  const tests = phrases.map(
    ({ terms, isPrefix }) => sql`terms like ${`% ${terms.join(' ')}${isPrefix ? '' : ' '}%`}`,
  );
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

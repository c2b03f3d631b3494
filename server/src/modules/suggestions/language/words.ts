import { foldText } from '@support/domain';

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}ー`;
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'gu');
const WORD = /[\p{L}\p{N}\p{M}]{1,40}/gu;

function pairsOf(run: string): string {
  const characters = [...run];
  const pairs = characters.slice(1).map((character, at) => characters[at] + character);
  return ` ${pairs.join(' ') || run} `;
}

/** Without case or accents. A script that has no spaces gives its overlapping pairs of characters. */
export function wordsOf(text: string): string[] {
  return foldText(text).replaceAll("'", '').replace(UNSPACED_RUN, pairsOf).match(WORD) ?? [];
}

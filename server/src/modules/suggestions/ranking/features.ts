import { stemmer } from 'stemmer';
import { SYNONYMS } from '../language/synonyms';

/** Features are hashed to this many slots, so an index's size does not grow with its vocabulary. */
export const FEATURE_SLOTS = 2 ** 20;

/** What each counts for, where a word's stem counts for 1. */
const SYNONYM_WEIGHT = 1.3;
const PAIR_WEIGHT = 0.5;
/** A long word has many fragments, and each of them counts for less. */
const fragmentWeight = (count: number) => count ** -0.4;

/** How much of each feature a text has. */
export type Features = Map<number, number>;

/** A word, with what it adds to any text that holds it. */
export interface Term {
  stem: string;
  stemSlot: number;
  isCommon: boolean;
  features: [slot: number, weight: number][];
}

/** FNV-1a. */
function slotOf(feature: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < feature.length; at += 1) hash = Math.imul(hash ^ feature.charCodeAt(at), 0x01000193);
  return (hash >>> 0) % FEATURE_SLOTS;
}

const pairSlot = (first: number, second: number) =>
  ((Math.imul(first, 0x9e3779b1) + second) >>> 0) & (FEATURE_SLOTS - 1);

const stemSlotOf = (stem: string) => slotOf(`=${stem}`);

/** By a word's stem. */
const WORD_MEANINGS = new Map<string, number[]>();
/** By a pair's slot. */
const PHRASE_MEANINGS = new Map<number, number>();
for (const line of SYNONYMS.trim().split('\n')) {
  for (const synonym of line.split(' ')) {
    const [first = '', second] = synonym.split('-').map(stemmer);
    if (second) PHRASE_MEANINGS.set(pairSlot(stemSlotOf(first), stemSlotOf(second)), slotOf(line));
    else WORD_MEANINGS.set(first, [...(WORD_MEANINGS.get(first) ?? []), slotOf(line)]);
  }
}

export const hasSynonyms = (stem: string): boolean => WORD_MEANINGS.has(stem);

/** Runs of three and four letters. They match across typos, compounds and the endings of any language. */
function fragmentsOf(word: string): string[] {
  const padded = ` ${word} `;
  return [3, 4].flatMap((size) =>
    Array.from({ length: padded.length - size + 1 }, (_, at) => padded.slice(at, at + size)),
  );
}

export function termOf(word: string, isCommon: boolean): Term {
  const stem = stemmer(word);
  const stemSlot = stemSlotOf(stem);
  const features: Term['features'] = [[stemSlot, 1]];
  if (!isCommon) {
    const fragments = fragmentsOf(word);
    for (const fragment of fragments) features.push([slotOf(fragment), fragmentWeight(fragments.length)]);
    for (const meaning of WORD_MEANINGS.get(stem) ?? []) features.push([meaning, SYNONYM_WEIGHT]);
  }
  return { stem, stemSlot, isCommon, features };
}

/** Visits the features of each word, and of each pair of neighbours. */
export function eachFeature(terms: Term[], visit: (slot: number, weight: number) => void): void {
  let previous: Term | undefined;
  for (const term of terms) {
    for (const feature of term.features) visit(feature[0], feature[1]);
    if (previous) {
      const pair = pairSlot(previous.stemSlot, term.stemSlot);
      visit(pair, PAIR_WEIGHT);
      const meaning = PHRASE_MEANINGS.get(pair);
      if (meaning !== undefined) visit(meaning, SYNONYM_WEIGHT);
    }
    previous = term;
  }
}

export function normalized(features: Features): Features {
  let squares = 0;
  for (const weight of features.values()) squares += weight ** 2;
  for (const [slot, weight] of features) features.set(slot, weight / Math.sqrt(squares));
  return features;
}

/** The cosine of two normalized texts. */
export function similarity(question: Features, text: Features): number {
  let sum = 0;
  for (const [slot, weight] of question) sum += weight * (text.get(slot) ?? 0);
  return sum;
}

/** The share of a normalized question that a text has at all, however long the text is. */
export function coverage(question: Features, text: Features): number {
  let sum = 0;
  for (const [slot, weight] of question) if (text.has(slot)) sum += weight ** 2;
  return sum;
}

import { LRUCache } from 'lru-cache';
import { CUSTOMER_NAME_TOKEN, type KnowledgePassage } from '@support/domain';
import { pace, sentencesOf } from '../../knowledge';
import { COMMON_WORDS, languageOf, LANGUAGES, type Language } from '../language/languages';
import { wordsOf } from '../language/words';
import {
  eachFeature,
  FEATURE_SLOTS,
  hasSynonyms,
  normalized,
  termOf,
  type Features,
  type Term,
} from './features';

/** A passage as the features of its parts. */
export interface Profile {
  /** Its heading, and the title of its source. */
  names: Features[];
  sentences: Features[];
  whole: Features;
}

/** A language counts as one of the library's from this share of the passages. */
const LANGUAGE_SHARE = 0.1;
/** A shorter word is too often one slip away from another real word. */
const MIN_CORRECTED_LENGTH = 5;
/** Even a feature that every passage has counts this much, since a library may hold only a few. */
const BASE_RARITY = 1.5;
const UNKNOWN_WEIGHT = 0.8;

const wordsIn = ({ title, heading, text }: KnowledgePassage) => wordsOf(`${title} ${heading ?? ''} ${text}`);

/** One letter added, dropped or changed, or two swapped. */
function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const [restA, restB] = [a.slice(at + 1), b.slice(at + 1)];
  const isSwap = a[at] === restB[0] && b[at] === restA[0] && restA.slice(1) === restB.slice(1);
  return isSwap || restA === restB || restA === b.slice(at) || restB === a.slice(at);
}

/** Sums the parts of a text. A feature that recurs gains less each time. */
export function combine(parts: Features[]): Features {
  const whole: Features = new Map();
  for (const part of parts)
    for (const [slot, weight] of part) whole.set(slot, (whole.get(slot) ?? 0) + weight);
  for (const [slot, weight] of whole) whole.set(slot, weight ** 0.8);
  return normalized(whole);
}

/** The words of a set of passages, and how rare each feature is among them. */
export class PassageIndex {
  /** The language of most passages. */
  language: Language | undefined;
  private languages: Language[] = [];
  private readonly terms = new Map<string, Term>();
  private readonly stems = new Set<string>();
  private readonly wordsByInitial = new Map<string, string[]>();
  private readonly holders = new Map<Term, number[]>();
  private readonly passageCounts = new Uint16Array(FEATURE_SLOTS);
  private readonly profiles = new LRUCache<KnowledgePassage, Profile>({
    maxSize: 100_000,
    sizeCalculation: ({ whole }) => whole.size + 1,
    memoMethod: (passage) => this.makeProfile(passage),
  });

  private constructor(readonly passages: KnowledgePassage[]) {}

  static async build(passages: KnowledgePassage[]): Promise<PassageIndex> {
    const index = new PassageIndex(passages);
    const breathe = pace();
    index.findLanguages();

    const lastCountedIn = new Int32Array(FEATURE_SLOTS).fill(-1);
    for (const [at, passage] of passages.entries()) {
      const terms = wordsIn(passage).map((word) => index.terms.get(word) ?? index.learn(word));
      for (const term of new Set(terms)) index.holders.get(term)?.push(at);
      eachFeature(terms, (slot) => {
        if (lastCountedIn[slot] !== at) index.passageCounts[slot] = (index.passageCounts[slot] ?? 0) + 1;
        lastCountedIn[slot] = at;
      });
      await breathe();
    }
    return index;
  }

  /** Roughly, in bytes. */
  get size(): number {
    const characters = this.passages.reduce((sum, { text }) => sum + text.length, 0);
    return 2 * FEATURE_SLOTS + 1200 * this.terms.size + 20 * Math.min(characters, 500_000) + 4 * characters;
  }

  /** A text's features, weighted by rarity and normalized. */
  featuresOf(text: string): Features {
    return this.weigh(this.termsOf(text));
  }

  /** The same without the common words, which leaves what the text is about. */
  subjectOf(text: string): Features {
    return this.weigh(this.termsOf(text).filter(({ isCommon }) => !isCommon));
  }

  profileOf(passage: KnowledgePassage): Profile {
    return this.profiles.memo(passage);
  }

  /** A quick, rough choice of the passages that are worth a close look. */
  shortlist(question: Features, size: number): KnowledgePassage[] {
    const scores = new Float32Array(this.passages.length);
    for (const [{ features }, holders] of this.holders) {
      let overlap = 0;
      for (const [slot, weight] of features) overlap += weight * (question.get(slot) ?? 0);
      if (overlap === 0) continue;
      // Squared, so that one shared word outweighs many shared fragments.
      for (const at of holders) scores[at] = (scores[at] ?? 0) + overlap ** 2;
    }
    return this.passages
      .map((passage, at) => ({ passage, score: (scores[at] ?? 0) / (passage.text.length + 200) ** 0.25 }))
      .sort((a, b) => b.score - a.score)
      .slice(0, size)
      .map(({ passage }) => passage);
  }

  private termsOf(text: string): Term[] {
    return wordsOf(text).map((word) => this.terms.get(word) ?? this.guess(word));
  }

  private weigh(terms: Term[]): Features {
    const features: Features = new Map();
    eachFeature(terms, (slot, weight) => {
      features.set(slot, Math.max(features.get(slot) ?? 0, weight * this.rarity(slot)));
    });
    return normalized(features);
  }

  private findLanguages(): void {
    const step = Math.ceil(this.passages.length / 50);
    const sample = this.passages
      .filter((_, at) => at % step === 0)
      .map((passage) => languageOf(wordsIn(passage)));
    const share = (language: Language) => sample.filter((found) => found === language).length / sample.length;
    this.languages = LANGUAGES.filter((language) => share(language) >= LANGUAGE_SHARE).sort(
      (a, b) => share(b) - share(a),
    );
    this.language = this.languages[0];
  }

  private analyse(word: string): Term {
    return termOf(
      word,
      this.languages.some((language) => COMMON_WORDS[language].has(word)),
    );
  }

  private learn(word: string): Term {
    const term = this.analyse(word);
    const initial = word.charAt(0);
    this.terms.set(word, term);
    this.stems.add(term.stem);
    this.holders.set(term, []);
    if (!this.wordsByInitial.get(initial)?.push(word)) this.wordsByInitial.set(initial, [word]);
    return term;
  }

  /** For a word that no passage has. If it is one slip away from a word that a passage has, it is read as that. */
  private guess(word: string): Term {
    const term = this.analyse(word);
    const isKnown = term.isCommon || this.stems.has(term.stem) || hasSynonyms(term.stem);
    if (isKnown || word.length < MIN_CORRECTED_LENGTH || /\d/.test(word)) return term;
    const meant = this.wordsByInitial.get(word.charAt(0))?.find((known) => isOneSlipApart(word, known));
    return this.terms.get(meant ?? word) ?? term;
  }

  /** Inverse document frequency. What no passage has still counts, as a part of the question left unanswered. */
  private rarity(slot: number): number {
    const count = this.passageCounts[slot];
    return (count ? 1 : UNKNOWN_WEIGHT) * (Math.log((this.passages.length + 1) / (count || 1)) + BASE_RARITY);
  }

  private makeProfile({ title, heading, text }: KnowledgePassage): Profile {
    const names = (heading ? [heading, title] : [title]).map((name) => this.featuresOf(name));
    const sentences = sentencesOf(text).map((sentence) =>
      this.featuresOf(sentence.replaceAll(CUSTOMER_NAME_TOKEN, '')),
    );
    return { names, sentences, whole: combine([...names, ...sentences]) };
  }
}

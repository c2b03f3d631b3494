import type { KnowledgePassage } from '@support/domain';
import { wordsOf } from '../language/words';
import { coverage, P, similarity, type Features } from './features';
import { combine, type PassageIndex } from './passageIndex';

/** A question that a member reviewed, as the ranker sees it. */
export interface Lesson {
  passage: KnowledgePassage;
  features: Features;
  isDiscarded: boolean;
}

/** Everything that one assistant answers from. */
export interface Library {
  index: PassageIndex;
  lessons: Lesson[];
}

export interface Ranking {
  /** Best first. */
  passages: KnowledgePassage[];
  /** The first of them, when it is a good enough match to draft from. */
  answer: KnowledgePassage | undefined;
  confidence: number;
}

const SHORTLIST = 40;
const NEAREST_LESSONS = 10;

function scoreOf({ index, lessons }: Library, question: Features, passage: KnowledgePassage): number {
  const own = lessons.filter((lesson) => lesson.passage === passage);
  const taught = own.filter((lesson) => !lesson.isDiscarded).map((lesson) => lesson.features);
  const closest = (texts: Features[]) => Math.max(0, ...texts.map((text) => similarity(question, text)));

  const profile = index.profileOf(passage);
  const sentences = [...profile.sentences, ...taught];
  const whole = taught.length > 0 ? combine(profile.names, sentences) : profile.whole;
  const score =
    P.a * similarity(question, whole) +
    P.u * closest([...profile.names.slice(0, 1), ...sentences]) +
    P.t * closest(profile.names) +
    P.c * coverage(question, whole);

  const discarded = closest(own.filter((lesson) => lesson.isDiscarded).map((lesson) => lesson.features));
  return score * (1 - P.neg * Math.max(0, discarded ** 2 - closest(taught) ** 2));
}

export function rank(library: Library, text: string): Ranking {
  const question = library.index.featuresOf(text);
  const taught = library.lessons
    .map(({ passage, features }) => ({ passage, closeness: similarity(question, features) }))
    .sort((a, b) => b.closeness - a.closeness)
    .slice(0, NEAREST_LESSONS);
  const candidates = new Set([
    ...library.index.shortlist(question, SHORTLIST),
    ...taught.map(({ passage }) => passage),
  ]);
  const scored = [...candidates]
    .map((passage) => ({ passage, score: scoreOf(library, question, passage) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);

  const [best = 0, next = 0] = scored.map(({ score }) => score);
  const confidence = (best + P.lead * (best - next)) * wordsOf(text).length ** P.len;
  const passages = scored.map(({ passage }) => passage);
  return { passages, answer: confidence >= P.th ? passages[0] : undefined, confidence };
}

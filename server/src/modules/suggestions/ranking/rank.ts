import type { KnowledgePassage } from '@support/domain';
import { isConvincing, type Scored } from './confidence';
import { coverage, similarity, type Features } from './features';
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
}

const SHORTLIST = 40;
const NEAREST_LESSONS = 10;

/** What each view of a passage adds to its score. */
const WEIGHTS = { text: 0.29, textWithLessons: 0.32, bestSentence: 0.19, name: 0.09, coverage: 0.11 };
/** The share of its score that a passage loses for the very question for which it was discarded. */
const DISCARD_PENALTY = 0.5;

function scoreOf({ index, lessons }: Library, question: Features, passage: KnowledgePassage): Scored {
  const own = lessons.filter((lesson) => lesson.passage === passage);
  const taught = own.filter((lesson) => !lesson.isDiscarded).map((lesson) => lesson.features);
  const closest = (texts: Features[]) => Math.max(0, ...texts.map((text) => similarity(question, text)));

  const { names, sentences, whole } = index.profileOf(passage);
  const known = taught.length > 0 ? combine([...names, ...sentences, ...taught]) : whole;
  const score =
    WEIGHTS.text * similarity(question, whole) +
    WEIGHTS.textWithLessons * similarity(question, known) +
    WEIGHTS.bestSentence * closest([...names.slice(0, 1), ...sentences, ...taught]) +
    WEIGHTS.name * closest(names) +
    WEIGHTS.coverage * coverage(question, known);

  const discarded = closest(own.filter((lesson) => lesson.isDiscarded).map((lesson) => lesson.features));
  const doubt = Math.max(0, discarded ** 2 - closest(taught) ** 2);
  return { passage, known, doubt, score: score * (1 - DISCARD_PENALTY * doubt) };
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
    .map((passage) => scoreOf(library, question, passage))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);

  const passages = scored.map(({ passage }) => passage);
  return { passages, answer: isConvincing(library.index, text, scored) ? passages[0] : undefined };
}

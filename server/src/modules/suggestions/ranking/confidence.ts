import type { KnowledgePassage } from '@support/domain';
import { wordsOf } from '../language/words';
import { coverage, similarity, type Features } from './features';
import type { PassageIndex } from './passageIndex';

export interface Scored {
  passage: KnowledgePassage;
  score: number;
  /** Its features, with those of the questions that it was taught. */
  known: Features;
  /** From 0 to 1: how like this question is to one for which the passage was discarded. */
  doubt: number;
}

/** What each sign says of a match. docs/suggestions.md tells how they were chosen. */
const WEIGHTS = { score: 9.5, rival: -5, field: -6, length: 0.45, asked: 2.3, named: 1.3, doubt: -3 };
/** Higher cites fewer wrong sources, and also fewer right ones. */
const ENOUGH = 3.65;

/** A passage this like the best says the same thing, as a saved reply may, and is no rival to it. */
const SAME_ANSWER = 0.5;
const FIELD_SIZE = 5;

/** Whether the first of `ranked` is a good enough match to draft from. */
export function isConvincing(index: PassageIndex, question: string, [best, ...rest]: Scored[]): boolean {
  if (!best) return false;
  const name = index.subjectOf(best.passage.heading ?? best.passage.title);
  const rival = rest.find(({ known }) => similarity(best.known, known) < SAME_ANSWER);
  const field = rest.slice(0, FIELD_SIZE).reduce((sum, { score }) => sum + score, 0) / FIELD_SIZE;

  const evidence =
    WEIGHTS.score * best.score +
    WEIGHTS.rival * (rival?.score ?? 0) +
    WEIGHTS.field * field +
    WEIGHTS.doubt * best.doubt +
    // A long question scores lower against everything.
    WEIGHTS.length * Math.log(wordsOf(question).length) +
    WEIGHTS.asked * coverage(index.subjectOf(question), best.known) +
    WEIGHTS.named * Math.sqrt(coverage(name, index.featuresOf(question)));
  return evidence >= ENOUGH;
}

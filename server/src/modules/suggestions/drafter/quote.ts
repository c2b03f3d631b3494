import { fillSavedReply, type KnowledgePassage } from '@support/domain';
import { isQuestion, LIST_MARK, sentencesOf } from '../../knowledge';
import { coverage } from '../ranking/features';
import type { PassageIndex } from '../ranking/passageIndex';

/** A passage this short is quoted whole. */
const SHORT = 280;
/** A quotation takes further sentences while it stays within this. */
const COMFORTABLE = 400;

/** Such a sentence makes no sense without the one before it. */
const LEANS_BACK =
  /^(?:it|its|they|their|them|this|that|these|those|then|so|but|and|or|also|however|otherwise|if so|if not|after that)\b/i;

/** The part of a passage that answers a question: always an unbroken run of the source's own sentences. */
export function quote(
  index: PassageIndex,
  passage: KnowledgePassage,
  question: string,
  customerName: string | null,
): string {
  const { text, sourceKind, heading, title } = passage;
  if (sourceKind === 'savedReply') return fillSavedReply(text, customerName).trim();
  if (text.length <= SHORT) return text;

  const sentences = sentencesOf(text);
  const asked = index.featuresOf(question);
  const profile = index.profileOf(passage);
  const fits = profile.sentences.map((sentence) => coverage(asked, sentence));
  const bestFit = Math.max(...fits);
  // An answer under a question, or under the very heading that was asked about, begins with its point.
  const best = profile.names.some((name) => coverage(asked, name) >= bestFit) ? 0 : fits.indexOf(bestFit);

  const isListed = (at: number) => LIST_MARK.test(sentences[at] ?? '');
  const lengthOf = (from: number, to: number) => sentences.slice(from, to).join('').length;
  let start = isQuestion(heading ?? title) && lengthOf(0, best + 1) <= COMFORTABLE ? 0 : best;
  while (start > 0 && (isListed(start) || LEANS_BACK.test(sentences[start] ?? ''))) start -= 1;
  // The sentence after a rule is often its exception, and a list is of no use by halves.
  let end = best + 2;
  const isWanted = (at: number) =>
    start === 0 || (fits[at] ?? 0) > bestFit / 2 || LEANS_BACK.test(sentences[at] ?? '');
  while (
    end < sentences.length &&
    (isListed(end) || (isWanted(end) && lengthOf(start, end + 1) <= COMFORTABLE))
  )
    end += 1;
  return sentences.slice(start, end).join('').trim();
}

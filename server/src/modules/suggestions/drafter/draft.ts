import type { Scope } from '../../../core';
import { isQuestion, sentencesOf } from '../../knowledge';
import { asksAboutOrder } from '../language/intents';
import type { Library } from '../ranking/rank';
import { compose, draftFrom, findAnswers, phrasesFor, toDraft, type Draft } from './compose';
import { describeOrder, findOrderFacts, mentionsOrder, writtenIn } from './orderFacts';
import type { Thread } from './thread';

export interface ThreadDraft extends Draft {
  /** It tells of an order, or of the search for one, so it always waits for a member. */
  isAboutOrder?: boolean;
  /** The number and address that found no order. */
  miss?: string;
}

/** The built-in draft for a conversation: from its order where that is what the customer asks about. */
export async function draftForThread(
  scope: Scope,
  library: Library,
  thread: Thread,
  misses: string[],
): Promise<ThreadDraft> {
  const { question } = thread;
  const plain = compose(library, thread);
  const isAsked = asksAboutOrder(question) || (plain.citations.length === 0 && mentionsOrder(thread));
  const finding = isAsked && (await findOrderFacts(scope, thread, misses));
  if (!finding) return plain;
  // With no order to look up, the shop's own answer to "Where is my order?" is better than ours.
  const hasOwnAnswer = plain.citations.some(({ heading, title }) => asksAboutOrder(heading ?? title));
  if (hasOwnAnswer && 'phrase' in finding && !finding.miss) return plain;

  const phrases = phrasesFor(library, writtenIn(thread).join('\n'));
  const otherQuestions = sentencesOf(question).filter(
    (sentence) => isQuestion(sentence) && !asksAboutOrder(sentence),
  );
  const {
    answer: rest,
    passages,
    citations,
  } = draftFrom(library, thread, findAnswers(library, otherQuestions.join('\n')));
  const say = (text: string, more: Partial<Draft>) => ({
    ...toDraft(thread, `${text}\n\n${rest}`.trim(), phrases, { passages, citations, ...more }),
    isAboutOrder: true,
  });

  if ('phrase' in finding)
    return { ...say(phrases[finding.phrase], { remark: finding.remark }), miss: finding.miss };
  const { order, isVerified } = finding;
  return say(describeOrder(order, phrases), { order: { id: order.id, number: order.number, isVerified } });
}

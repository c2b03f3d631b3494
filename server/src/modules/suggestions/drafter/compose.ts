import { NO_MATCH, type Citation, type DraftedReply, type KnowledgePassage } from '@support/domain';
import { isQuestion, sentencesOf } from '../../knowledge';
import { asksForPerson, courtesyOf } from '../language/intents';
import { GREETING_WORDS, languageOf, type Language } from '../language/languages';
import { PHRASEBOOKS, type Phrasebook } from '../language/phrasebooks';
import { wordsOf } from '../language/words';
import { rank, type Library } from '../ranking/rank';
import { quote } from './quote';

export interface Inquiry {
  /** The customer's messages since the last reply, a line apart. */
  question: string;
  customerName: string | null;
}

export interface Draft extends DraftedReply {
  /** `body` without its greeting. */
  answer: string;
  passages: KnowledgePassage[];
}

const MAX_PARTS = 3;

export const citationOf = ({ text: _text, ...citation }: KnowledgePassage): Citation => citation;

/** In the customer's language where it can be told, otherwise in that of the sources. */
export function phrasesFor({ index }: Library, text: string): Phrasebook {
  return PHRASEBOOKS[languageOf(wordsOf(text), index.language) ?? index.language ?? 'en'];
}

/** The first word of a name, unless the name is an address, a number or starts with a title. */
function callingName(name: string | null): string {
  const [first = '', second] = name?.split(/\s+/) ?? [];
  if (!/^\p{L}[\p{L}\p{M}'’.-]*$/u.test(first)) return '';
  if (second && /^(?:mrs?|ms|dr|prof)$|\.$/i.test(first)) return ` ${name}`;
  return ` ${first.charAt(0).toUpperCase()}${first.slice(1)}`;
}

export function toDraft(
  inquiry: Inquiry,
  answer: string,
  phrases: Phrasebook | undefined,
  more: Partial<Draft> = {},
): Draft {
  const isGreeted = !phrases || GREETING_WORDS.has(wordsOf(answer)[0] ?? '');
  const body = isGreeted ? answer : `${phrases.greeting}${callingName(inquiry.customerName)},\n\n${answer}`;
  return {
    body,
    answer,
    passages: [],
    citations: [],
    order: null,
    remark: null,
    drafter: 'builtIn',
    ...more,
  };
}

/** Each passage answers the text that is paired with it. */
export function draftFrom({ index }: Library, inquiry: Inquiry, parts: Map<KnowledgePassage, string>): Draft {
  const passages = [...parts.keys()];
  const answer = [...parts]
    .map(([passage, asked]) => quote(index, passage, asked, inquiry.customerName))
    .join('\n\n');
  // An answer in a language with no phrasebook reads better with no greeting than with a foreign one.
  const language: Language | undefined = languageOf(wordsOf(answer), index.language) ?? index.language;
  return toDraft(inquiry, answer, language && PHRASEBOOKS[language], {
    passages,
    citations: passages.map(citationOf),
  });
}

/** The passages that answer a text: one for the whole of it, or one for each of its questions. */
export function findAnswers(library: Library, text: string): Map<KnowledgePassage, string> {
  const { answer } = rank(library, text);
  const questions = sentencesOf(text).filter(isQuestion).slice(0, MAX_PARTS);
  const parts = new Map<KnowledgePassage, string>();
  // A lone question is tried by itself only when the story around it hid the match.
  for (const question of questions.length > 1 || !answer ? questions : []) {
    const passage = rank(library, question).answer;
    if (passage) parts.set(passage, `${parts.get(passage) ?? ''} ${question}`);
  }
  if (answer && !(parts.size > 1 && parts.has(answer))) return new Map([[answer, text]]);
  return parts;
}

/** The built-in drafter, for all but questions about an order. */
export function compose(library: Library, inquiry: Inquiry): Draft {
  const phrases = phrasesFor(library, inquiry.question);
  const courtesy = courtesyOf(inquiry.question);
  if (courtesy === 'thanks') return toDraft(inquiry, phrases.welcome, undefined, { remark: NO_MATCH });
  if (courtesy === 'greeting') return toDraft(inquiry, phrases.howCanWeHelp, phrases, { remark: NO_MATCH });

  const parts = findAnswers(library, inquiry.question);
  if (parts.size > 0) return draftFrom(library, inquiry, parts);
  if (asksForPerson(inquiry.question))
    return toDraft(inquiry, phrases.personHere, phrases, { remark: 'Asks for a person' });
  return toDraft(inquiry, phrases.noAnswer, phrases, { remark: NO_MATCH });
}

import { stopwords as dutch } from '@orama/stopwords/dutch';
import { stopwords as english } from '@orama/stopwords/english';
import { stopwords as french } from '@orama/stopwords/french';
import { stopwords as german } from '@orama/stopwords/german';
import { stopwords as italian } from '@orama/stopwords/italian';
import { stopwords as portuguese } from '@orama/stopwords/portuguese';
import { stopwords as spanish } from '@orama/stopwords/spanish';
import { wordsOf } from './words';

export const LANGUAGES = ['en', 'de', 'fr', 'nl', 'it', 'pt', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const setOf = (words: string[], more = '') => new Set(wordsOf(`${words.join(' ')} ${more}`));

const GREETINGS: Record<Language, string> = {
  en: 'hi hello hey dear morning afternoon evening',
  de: 'hallo guten tag liebe lieber',
  fr: 'bonjour bonsoir salut',
  nl: 'hallo hoi beste goedemorgen goedemiddag',
  it: 'ciao salve buongiorno buonasera',
  pt: 'olá oi bom boa',
  es: 'hola buenas buenos',
};

const THANKS: Record<Language, string> = {
  en: 'thanks thank thx cheers',
  de: 'danke dank',
  fr: 'merci',
  nl: 'bedankt dank',
  it: 'grazie',
  pt: 'obrigado obrigada',
  es: 'gracias',
};

export const GREETING_WORDS = setOf(Object.values(GREETINGS));
export const THANKS_WORDS = setOf(Object.values(THANKS));

const listOf = (language: Language, words: string[], more: string) =>
  setOf(words, `${GREETINGS[language]} ${THANKS[language]} ${more}`);

/** Words that say little about a text's subject, and much about its language. */
export const COMMON_WORDS: Record<Language, Set<string>> = {
  en: listOf(
    'en',
    english,
    'a please just also really regards much want need like get got use sell offer accept',
  ),
  de: listOf('de', german, 'bitte'),
  fr: listOf('fr', french, 'où comment combien quand plaît'),
  nl: listOf('nl', dutch, 'waar wanneer hoeveel graag'),
  it: listOf('it', italian, 'favore'),
  pt: listOf('pt', portuguese, 'onde quanto favor'),
  es: listOf('es', spanish, 'favor'),
};

/** Undefined when too few of the words are common ones in any of `LANGUAGES`. A tie goes to `likeliest`. */
export function languageOf(words: string[], likeliest: Language = 'en'): Language | undefined {
  const sample = words.slice(0, 60);
  let best: Language | undefined;
  let mostHits = sample.length / 8;
  for (const language of new Set([likeliest, ...LANGUAGES])) {
    const hits = sample.filter((word) => COMMON_WORDS[language].has(word)).length;
    if (hits > mostHits) [best, mostHits] = [language, hits];
  }
  return best;
}

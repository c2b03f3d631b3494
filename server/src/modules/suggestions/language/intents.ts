/** The few things that a customer may want which no passage answers. Patterns read the output of `wordsOf`. */
import { COMMON_WORDS, GREETING_WORDS, THANKS_WORDS } from './languages';
import { wordsOf } from './words';

const anyOf = (words: string) => `(?:${words.split(', ').join('|')})`;
const upTo = (count: number) => String.raw`(?: \S+){0,${count}}`;

function test(...patterns: string[]): (text: string) => boolean {
  const pattern = new RegExp(`(?:^| )(?:${patterns.join('|')})(?: |$)`, 'u');
  return (text) => pattern.test(wordsOf(text).join(' '));
}

const PERSON = anyOf(
  'person, human, agent, someone, somebody, representative, operator, manager, staff, customer service, ' +
    'mensch, menschen, mitarbeiter, jemandem, humain, personne, conseiller, quelquun, medewerker, mens, iemand, ' +
    'persona, operatore, qualcuno, pessoa, atendente, alguem, humano, agente, alguien',
);
const TALK = anyOf(
  'talk, speak, chat, connect me, transfer me, put me through, parler, parlare, falar, hablar',
);

export const asksForPerson = test(
  `${TALK}${upTo(4)} ${PERSON}`,
  `${PERSON} (?:sprechen|reden|spreken|praten)`,
  `(?:real|live|actual) (?:person|human|agent)`,
  `(?:want|need|get me|give me) (?:a |an |the )?(?:human|person|agent|representative|operator|manager)`,
  `^(?:a |an )?${PERSON}(?: please| pls| now| bitte| por favor)?$`,
);

const ORDER = anyOf(
  'order, oder, ordr, parcel, package, shipment, bestellung, paket, commande, colis, bestelling, pakket, ' +
    'ordine, pacco, pedido, encomenda, paquete',
);
const WHERE = anyOf(
  'wheres, where is, where are, status, track, update on, news on, news about, happened to, wo, ou est, ou en est, waar, dove, onde, donde, estado',
);
const NOT_YET = anyOf('not, hasnt, havent, didnt, never, isnt, still, nicht, pas, niet, non, nao, no');
const MOVED = anyOf(
  'arrive, arrived, come, came, here, shipped, sent, dispatched, delivered, angekommen, arrivee?, aangekomen, arrivato, chegou, llegado',
);
const MINE = String.raw`(?:(?:my|our|the) (?:\S+ )?(?:${ORDER}|delivery)|order \d+)`;

export const asksAboutOrder = test(
  `${WHERE}${upTo(3)} ${ORDER}`,
  `(?:wheres|where is|where are) my (?:delivery|stuff|items?)`,
  `${ORDER}(?: \\d+)? (?:status|tracking|is late|is delayed)`,
  `${ORDER}${upTo(3)} ${NOT_YET}${upTo(2)} ${MOVED}`,
  `${NOT_YET}${upTo(1)} (?:received|got|gotten|waiting for) ${MINE}`,
  `(?:when will|when does|when is|has|have you|did|did you|is) (?:\\S+ )?${MINE}(?: \\d+)?(?: be| been| going to)? (?:${MOVED}|ship|yet|coming|arriving|get here|on its way)`,
  'tracking (?:number|code|link|info)',
  'sendungsnummer|numero de (?:suivi|seguimiento)',
);

const PLEASANTRIES = new Set(
  wordsOf(
    'good great perfect lovely ok okay yes much lot many helps help helpful wonderful brilliant awesome bye anyone team dias tardes dia beaucoup vielen mille muchas',
  ),
);

/** What a message is when it holds nothing but courtesy. */
export function courtesyOf(text: string): 'thanks' | 'greeting' | undefined {
  const words = wordsOf(text);
  const isEmpty = (word: string) =>
    PLEASANTRIES.has(word) || COMMON_WORDS.en.has(word) || THANKS_WORDS.has(word) || GREETING_WORDS.has(word);
  if (!words.every(isEmpty) || /\b(?:what|when|where|why|how|who)\b/.test(words.join(' '))) return undefined;
  if (words.some((word) => THANKS_WORDS.has(word))) return 'thanks';
  return words.some((word) => GREETING_WORDS.has(word)) ? 'greeting' : undefined;
}

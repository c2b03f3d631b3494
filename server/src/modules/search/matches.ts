import { excerpt, foldText, type Conversation } from '@support/domain';
import type { Scope } from '../../core';
import { DETAILS_SEQ, searchedTextOf } from './entries';
import { holdsAll, type Phrase } from './terms';

const EXCERPT_LENGTH = 140;
/** A row shows one line, so the word that was found must come early in it. */
const LEAD_LENGTH = 16;

function excerptAround(text: string, [phrase]: Phrase[]): string {
  const folded = foldText(text);
  const foldedAt = Math.max(0, folded.indexOf(phrase?.terms[0] ?? ''));
  // Folding can change the length, so this is near the place rather than on it.
  const at = Math.round((foldedAt * text.length) / folded.length);
  if (at <= LEAD_LENGTH) return excerpt(text, EXCERPT_LENGTH);
  const lead = text.slice(at - LEAD_LENGTH, at).replace(/^\S*\s+|^\p{Cs}/u, '');
  return excerpt(`…${lead}${text.slice(at)}`, EXCERPT_LENGTH);
}

/** Gives each conversation its newest matching message, unless it was found by the customer's details. */
export async function withMatches(
  { db }: Scope,
  found: Conversation[],
  phrases: Phrase[],
): Promise<Conversation[]> {
  if (found.length === 0) return found;
  const messages = await db
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.conversationId', 'conversations.id')
    .select(['conversationId', 'kind', 'body', 'attachments'])
    .where(
      'conversations.id',
      'in',
      found.map(({ id }) => id),
    )
    .where((eb) => {
      const matching = eb
        .selectFrom('searchEntries')
        .select('searchEntries.seq')
        .whereRef('searchEntries.conversationId', '=', 'conversations.id')
        .where(holdsAll(phrases));
      const details = matching.where('searchEntries.seq', '=', DETAILS_SEQ);
      return eb('seq', '=', eb.fn.coalesce(details, matching.orderBy('searchEntries.seq', 'desc').limit(1)));
    })
    .execute();

  return found.map((conversation) => {
    const message = messages.find(({ conversationId }) => conversationId === conversation.id);
    if (!message) return conversation;
    return {
      ...conversation,
      match: { kind: message.kind, excerpt: excerptAround(searchedTextOf(message), phrases) },
    };
  });
}

import { stemmer } from 'stemmer';
import type { Assistant } from '@support/domain';
import type { Scope } from '../../core';
import type { ThreadDraft } from './drafter/draft';
import type { Thread } from './drafter/thread';
import { listExamples } from './examples';
import { GREETING_WORDS, THANKS_WORDS } from './language/languages';
import { wordsOf } from './language/words';

const MAX_IN_A_ROW = 3;

/** The only words in which two questions may differ. Any other, such as "not" or "Canada", may change the answer. */
const FILLER = new Set([
  ...wordsOf(
    'a an the i im we you your my our me is are am do does can could would will please pls just so and there to of for tell know',
  ),
  ...GREETING_WORDS,
  ...THANKS_WORDS,
]);

/** Two questions closely match when they have the same gist. */
function gistOf(question: string): string {
  const stems = wordsOf(question)
    .filter((word) => !FILLER.has(word))
    .map(stemmer);
  return [...new Set(stems)].sort().join(' ');
}

/** A run that reaches back beyond the messages in view counts as full. */
function hasHadItsTurns({ messages, isWhole }: Thread): boolean {
  const replies = messages.filter(({ kind }) => kind !== 'customer').slice(0, MAX_IN_A_ROW);
  return replies.every(({ kind }) => kind === 'ai_reply') && (replies.length === MAX_IN_A_ROW || !isWhole);
}

/** Whether a draft may go out unreviewed: the last verdict on this question and passage was to send it unedited. */
export async function mayReplyAlone(
  scope: Scope,
  assistant: Assistant,
  thread: Thread,
  draft: ThreadDraft,
): Promise<boolean> {
  const { messages, asked, question } = thread;
  const [citation, ...more] = draft.citations;
  if (!assistant.autoReply || !citation || more.length > 0 || draft.isAboutOrder) return false;
  if (messages[0]?.isAutomatic || asked.some(({ attachments }) => attachments.length > 0)) return false;

  if (hasHadItsTurns(thread)) return false;

  const gist = gistOf(question);
  const verdict = (await listExamples(scope, assistant.id)).find(
    (example) => example.passageId === citation.passageId && gistOf(example.question) === gist,
  );
  return gist !== '' && verdict?.outcome === 'sentUnedited';
}

/** The steps that an unrequested suggestion and a requested one share. */
import type { AiSuggestion, Assistant } from '@support/domain';
import type { Scope, Tx } from '../../core';
import { findPassage } from '../knowledge';
import { draftForThread, type ThreadDraft } from './drafter/draft';
import { reword } from './drafter/languageModel';
import type { Thread } from './drafter/thread';
import { readLedger, writeLedger } from './draftings';
import { openLibrary } from './library';
import { insertSuggestion } from './store';

export interface Prepared {
  assistant: Assistant;
  thread: Thread;
  draft: ThreadDraft;
}

export async function prepareDraft(
  scope: Scope,
  assistant: Assistant,
  thread: Thread,
  orderMisses: string[],
): Promise<Prepared> {
  const library = await openLibrary(scope, assistant);
  return { assistant, thread, draft: await draftForThread(scope, library, thread, orderMisses) };
}

export async function reworded(
  { services }: Scope,
  { assistant, thread, draft }: Prepared,
): Promise<Prepared> {
  return { assistant, thread, draft: await reword(services, assistant, thread, draft) };
}

/** Whether a source was deleted or changed while the draft was being made. */
export async function isOutdated(tx: Tx, { draft }: Prepared): Promise<boolean> {
  for (const { passageId, text } of draft.passages) {
    if ((await findPassage(tx, passageId))?.text !== text) return true;
  }
  return false;
}

/** The conversation must be locked, and the credit spent. */
export async function storeSuggestion(
  tx: Tx,
  conversationId: string,
  { assistant, thread, draft }: Prepared,
): Promise<AiSuggestion> {
  if (draft.miss) {
    const { orderMisses } = await readLedger(tx, conversationId);
    await writeLedger(tx, conversationId, 'orderMisses', [...new Set([...orderMisses, draft.miss])]);
  }
  return insertSuggestion(
    tx,
    { conversationId, assistantId: assistant.id, question: thread.question },
    draft,
  );
}

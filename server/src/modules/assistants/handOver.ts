import { hasFeature } from '@support/domain';
import type { Tx } from '../../core';
import { defineJob, handleJob } from '../../jobs';
import { lockConversation, patchConversation } from '../conversations';
import { getWorkspace } from '../workspaces';

/** An assistant may hold many thousands of conversations, and one command must stay short. */
const BATCH = 50;

export const handOverJob = defineJob<{ assistantId: string }>('assistant.handOver');

/** Switches to Human the conversations that an assistant no longer serves: a batch now, the rest in jobs. */
export async function handOver(tx: Tx, assistantId: string): Promise<void> {
  let stranded = tx.db.selectFrom('conversations').select('id').where('assistantId', '=', assistantId);
  if (hasFeature((await getWorkspace(tx)).enabledFeatures, 'ai')) {
    const served = tx.db.selectFrom('channels').select('id').where('workspaceId', '=', tx.workspaceId);
    stranded = stranded.where('channelId', 'not in', served.where('assistantId', '=', assistantId));
  }

  const batch = await stranded.limit(BATCH).execute();
  for (const { id } of batch) {
    await patchConversation(tx, await lockConversation(tx, id), { handler: 'human', assistantId: null });
  }
  if (batch.length === BATCH) await tx.enqueue(handOverJob, { assistantId });
}

export const handingOver = handleJob(handOverJob, {
  concurrency: 1,
  retryDelaysMs: [1000, 10_000, 60_000],
  run: (_scope, { assistantId }) => Promise.resolve((tx) => handOver(tx, assistantId)),
});

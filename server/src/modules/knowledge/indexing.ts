import { knowledgeSourceUpdated, type KnowledgeSource, type Versioned } from '@support/domain';
import type { Scope, Tx } from '../../core';
import { nextVersion } from '../../db';
import { defineJob, handleJob, PermanentFailure, type JobOutcome } from '../../jobs';
import { COLUMNS, findWholeSource } from './queries';
import { readPage } from './readPage';
import { splitIntoPassages, type SplitPassage } from './split';

/** It bounds the memory of the search indexes. */
const MAX_WORKSPACE_PASSAGES = 20_000;

export const indexingJob = defineJob<Versioned>('knowledge.index');

/** Does nothing when the source has changed since, because that change queued a job of its own. */
async function finish(
  tx: Tx,
  { id, version }: Versioned,
  passages: SplitPassage[],
  outcome: Pick<KnowledgeSource, 'state' | 'failureReason'>,
) {
  const source = await tx.db
    .updateTable('knowledgeSources')
    .set({ ...outcome, passageCount: passages.length, version: nextVersion })
    .where('id', '=', id)
    .where('version', '=', version)
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!source) return;
  await tx.db
    .updateTable('knowledgeTexts')
    .set({ passages: JSON.stringify(passages) })
    .where('id', '=', id)
    .execute();
  tx.emit(knowledgeSourceUpdated, source);
}

async function countOtherPassages({ db, workspaceId }: Scope, sourceId: string): Promise<number> {
  const { total } = await db
    .selectFrom('knowledgeSources')
    .select((eb) => eb.fn.sum<number | null>('passageCount').as('total'))
    .where('workspaceId', '=', workspaceId)
    .where('id', '<>', sourceId)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

export async function indexSource(scope: Scope, wanted: Versioned): Promise<JobOutcome | undefined> {
  const source = await findWholeSource(scope, wanted.id);
  if (source?.version !== wanted.version) return undefined;

  const text = source.kind === 'url' ? await readPage(scope.services.config, source.content) : source.content;
  const passages = await splitIntoPassages(text);
  if (passages.length === 0) throw new PermanentFailure('It holds no text to answer from.');
  if (passages.length + (await countOtherPassages(scope, source.id)) > MAX_WORKSPACE_PASSAGES) {
    const limit = MAX_WORKSPACE_PASSAGES.toLocaleString('en-US');
    throw new PermanentFailure(
      `A workspace holds at most ${limit} passages. Shorten this source or delete another.`,
    );
  }
  return (tx) => finish(tx, wanted, passages, { state: 'ready', failureReason: null });
}

export const indexing = handleJob(indexingJob, {
  concurrency: 2,
  retryDelaysMs: [1000],
  run: indexSource,
  giveUp(tx, wanted, error) {
    const failureReason =
      error instanceof PermanentFailure ? error.message : 'The server could not index it.';
    return finish(tx, wanted, [], { state: 'failed', failureReason });
  },
});

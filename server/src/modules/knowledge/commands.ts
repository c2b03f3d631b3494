import {
  knowledgeSourceInput,
  knowledgeSourceRemoved,
  knowledgeSourceUpdated,
  type KnowledgeSource,
  type KnowledgeSourceChange,
  type KnowledgeSourceInput,
  type Removal,
} from '@support/domain';
import type { ValidationError } from 'yup';
import { defineSignal, found, invalid, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { indexingJob } from './indexing';
import { COLUMNS, selectSources } from './queries';

export const knowledgeSourceDeleted = defineSignal<Removal>('knowledgeSource.deleted');

const LISTED_LENGTH = 2000;
const AWAITING_INDEX = { state: 'indexing', failureReason: null } as const;

const startOf = (content: string) =>
  [...content.slice(0, 2 * LISTED_LENGTH)].slice(0, LISTED_LENGTH).join('');

function logChange(tx: Tx, verb: string, { id, title }: KnowledgeSource): Promise<void> {
  const summary = `${tx.actor.name} ${verb} the knowledge source “${title}”`;
  return recordActivity(tx, `knowledgeSource.${verb}`, id, summary);
}

async function announce(tx: Tx, source: KnowledgeSource): Promise<KnowledgeSource> {
  if (source.state === 'indexing') await tx.enqueue(indexingJob, { id: source.id, version: source.version });
  tx.emit(knowledgeSourceUpdated, source);
  return source;
}

async function write(tx: Tx, id: string, patch: Partial<KnowledgeSource>): Promise<KnowledgeSource> {
  const source = await tx.db
    .updateTable('knowledgeSources')
    .set({ ...patch, version: nextVersion })
    .where('workspaceId', '=', tx.workspaceId)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
  return announce(tx, found(source, 'Knowledge source'));
}

export async function createSource(
  tx: Tx,
  { kind, title, content }: KnowledgeSourceInput,
): Promise<KnowledgeSource> {
  const owner = { id: newId(), workspaceId: tx.workspaceId };
  const source = await tx.db
    .insertInto('knowledgeSources')
    .values({ ...owner, ...AWAITING_INDEX, kind, title, content: startOf(content), passageCount: 0 })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('knowledgeTexts')
    .values({ ...owner, content, passages: '[]' })
    .execute();
  await logChange(tx, 'added', source);
  return announce(tx, source);
}

export async function updateSource(
  tx: Tx,
  id: string,
  { title, content }: KnowledgeSourceChange,
): Promise<KnowledgeSource> {
  const current = found(
    await selectSources(tx).where('id', '=', id).forUpdate().executeTakeFirst(),
    'Knowledge source',
  );
  if (content !== undefined) {
    // Only the stored kind tells whether the content must be an address.
    await knowledgeSourceInput.validate({ ...current, content }).catch(({ message }: ValidationError) => {
      throw invalid(message, 'content');
    });
    await tx.db.updateTable('knowledgeTexts').set({ content }).where('id', '=', id).execute();
  }
  const source = await write(tx, id, {
    title,
    ...(content && { ...AWAITING_INDEX, content: startOf(content) }),
  });
  await logChange(tx, 'changed', source);
  return source;
}

export function retrySource(tx: Tx, id: string): Promise<KnowledgeSource> {
  return write(tx, id, AWAITING_INDEX);
}

export async function deleteSource(tx: Tx, id: string): Promise<Removal> {
  const source = await tx.db
    .deleteFrom('knowledgeSources')
    .where('workspaceId', '=', tx.workspaceId)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
  await logChange(tx, 'deleted', found(source, 'Knowledge source'));
  await tx.raise(knowledgeSourceDeleted, { id });
  tx.emit(knowledgeSourceRemoved, { id });
  return { id };
}

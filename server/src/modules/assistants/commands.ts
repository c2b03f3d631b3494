import {
  assistantRemoved,
  assistantUpdated,
  assistedChannelsChanged,
  type Assistant,
  type AssistantInput,
  type Removal,
} from '@support/domain';
import { conflict, defineSignal, found, notFound, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { getChannelRow } from '../channels';
import { findSources } from '../knowledge';
import { handOver } from './handOver';
import { COLUMNS, getAssistant, selectAssistants } from './queries';

export const assistantDeleted = defineSignal<Removal>('assistant.deleted');

type Settings = Omit<Assistant, 'id' | 'version'>;

const DEFAULTS = { instructions: '', sourceIds: [], channelIds: [], enabled: true, autoReply: false };

const unique = (ids: string[]) => [...new Set(ids)];

const toRow = ({ name, instructions, sourceIds, channelIds, enabled, autoReply }: Settings) => ({
  name,
  instructions,
  sourceIds: JSON.stringify(unique(sourceIds)),
  channelIds: JSON.stringify(unique(channelIds)),
  enabled,
  autoReply,
});

function logChange(tx: Tx, verb: string, { id, name }: Assistant): Promise<void> {
  return recordActivity(tx, `assistant.${verb}`, id, `${tx.actor.name} ${verb} the assistant “${name}”`);
}

async function checkLinks(
  tx: Tx,
  { sourceIds = [], channelIds = [] }: Partial<AssistantInput>,
): Promise<void> {
  if ((await findSources(tx, sourceIds)).length < unique(sourceIds).length)
    throw notFound('Knowledge source');
  for (const id of channelIds) await getChannelRow(tx, id);
}

/** Makes the assistant the one enabled assistant of exactly these channels. */
async function serveChannels(tx: Tx, assistantId: string, channelIds: string[]): Promise<void> {
  const channels = tx.db.updateTable('channels').where('workspaceId', '=', tx.workspaceId);
  await channels.set({ assistantId: null }).where('assistantId', '=', assistantId).execute();

  for (const id of unique(channelIds).sort()) {
    const claim = channels.set({ assistantId }).where('id', '=', id).where('assistantId', 'is', null);
    if (await claim.returning('id').executeTakeFirst()) continue;
    const channel = await getChannelRow(tx, id);
    const rival = await getAssistant(tx, channel.assistantId ?? '');
    const reason = `“${rival.name}” already answers on “${channel.label}”. A channel has one enabled assistant.`;
    throw conflict('channel_taken', reason, { field: 'channelIds' });
  }
  await handOver(tx, assistantId);
  tx.emit(assistedChannelsChanged, null);
}

const servedBy = ({ enabled, channelIds }: Assistant) => (enabled ? channelIds : []);

export async function createAssistant(tx: Tx, input: AssistantInput): Promise<Assistant> {
  await checkLinks(tx, input);
  const assistant = await tx.db
    .insertInto('assistants')
    .values({ id: newId(), workspaceId: tx.workspaceId, ...toRow({ ...DEFAULTS, ...input }) })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await serveChannels(tx, assistant.id, servedBy(assistant));
  await logChange(tx, 'created', assistant);
  tx.emit(assistantUpdated, assistant);
  return assistant;
}

async function write(tx: Tx, changed: Assistant): Promise<Assistant> {
  const assistant = await tx.db
    .updateTable('assistants')
    .set({ ...toRow(changed), version: nextVersion })
    .where('id', '=', changed.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  tx.emit(assistantUpdated, assistant);
  return assistant;
}

async function lockAssistant(tx: Tx, id: string): Promise<Assistant> {
  return found(await selectAssistants(tx).where('id', '=', id).forUpdate().executeTakeFirst(), 'Assistant');
}

function verbOf(before: Assistant, after: Assistant): string {
  if (before.enabled === after.enabled) return 'changed';
  return after.enabled ? 'enabled' : 'disabled';
}

export async function updateAssistant(
  tx: Tx,
  id: string,
  patch: Partial<AssistantInput>,
): Promise<Assistant> {
  const before = await lockAssistant(tx, id);
  await checkLinks(tx, patch);
  const after = await write(tx, { ...before, ...patch });
  if (servedBy(after).join() !== servedBy(before).join()) await serveChannels(tx, id, servedBy(after));
  await logChange(tx, verbOf(before, after), after);
  return after;
}

export async function deleteAssistant(tx: Tx, id: string): Promise<Removal> {
  const assistant = await lockAssistant(tx, id);
  await serveChannels(tx, id, []);
  await tx.db.deleteFrom('assistants').where('id', '=', id).execute();
  await logChange(tx, 'deleted', assistant);
  await tx.raise(assistantDeleted, { id });
  tx.emit(assistantRemoved, { id });
  return { id };
}

export async function unlinkSource(tx: Tx, sourceId: string): Promise<void> {
  for (const assistant of await selectAssistants(tx).orderBy('id').forUpdate().execute()) {
    const sourceIds = assistant.sourceIds.filter((id) => id !== sourceId);
    if (sourceIds.length < assistant.sourceIds.length) await write(tx, { ...assistant, sourceIds });
  }
}

import { hasFeature, type Assistant, type Page, type PageRequest } from '@support/domain';
import { found, type Scope } from '../../core';
import { pageById } from '../../db';

export const COLUMNS = [
  'assistants.id',
  'assistants.version',
  'assistants.name',
  'instructions',
  'sourceIds',
  'channelIds',
  'enabled',
  'autoReply',
] as const;

export const selectAssistants = ({ db, workspaceId }: Scope) =>
  db.selectFrom('assistants').select(COLUMNS).where('assistants.workspaceId', '=', workspaceId);

export function listAssistants(scope: Scope, request: PageRequest): Promise<Page<Assistant>> {
  return pageById(selectAssistants(scope), request);
}

export function findAssistant(scope: Scope, id: string): Promise<Assistant | undefined> {
  return selectAssistants(scope).where('id', '=', id).executeTakeFirst();
}

export async function getAssistant(scope: Scope, id: string): Promise<Assistant> {
  return found(await findAssistant(scope, id), 'Assistant');
}

/** The channel's enabled assistant. There is none while the workspace's `ai` feature is off. */
export async function findAssistantOn(
  scope: Scope,
  channelId: string | null,
): Promise<Assistant | undefined> {
  const row = await selectAssistants(scope)
    .innerJoin('channels', 'channels.assistantId', 'assistants.id')
    .innerJoin('workspaces', 'workspaces.id', 'assistants.workspaceId')
    .select('enabledFeatures')
    .where('channels.id', '=', channelId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { enabledFeatures, ...assistant } = row;
  return hasFeature(enabledFeatures, 'ai') ? assistant : undefined;
}

export async function listAssistedChannels({ db, workspaceId }: Scope): Promise<{ channelIds: string[] }> {
  const channels = db.selectFrom('channels').select('id').where('workspaceId', '=', workspaceId);
  const rows = await channels.where('assistantId', 'is not', null).execute();
  return { channelIds: rows.map(({ id }) => id) };
}

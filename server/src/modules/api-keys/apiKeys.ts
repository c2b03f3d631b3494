import {
  apiKeyCreated,
  apiKeyRemoved,
  type ApiKey,
  type Page,
  type PageRequest,
  type Removal,
} from '@support/domain';
import {
  found,
  hashToken,
  newToken,
  notFound,
  Refusal,
  type Admission,
  type Runtime,
  type Scope,
  type Tx,
} from '../../core';
import { newId, pageById } from '../../db';
import { recordActivity } from '../activity';

/** A member's token never holds a dot. */
const PREFIX = 'shop.';
const COLUMNS = ['id', 'version', 'name', 'ending', 'createdAt'] as const;

export const isApiKey = (token: string): boolean => token.startsWith(PREFIX);

export async function admitShop({ db }: Runtime, token: string, workspaceId: string): Promise<Admission> {
  const row = await db
    .selectFrom('apiKeys')
    .innerJoin('workspaces', 'workspaces.id', 'apiKeys.workspaceId')
    .selectAll('workspaces')
    .select(['apiKeys.id as keyId', 'apiKeys.name as keyName'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) throw new Refusal(401, { code: 'unauthorized', message: 'This API key is wrong or was revoked' });

  const { keyId, keyName, ...workspace } = row;
  if (workspace.id !== workspaceId) throw notFound('Workspace');
  return {
    workspace,
    actor: { kind: 'shop', id: keyId, name: keyName },
    standing: { role: 'shop', features: workspace.enabledFeatures },
  };
}

export function listApiKeys({ db, workspaceId }: Scope, request: PageRequest): Promise<Page<ApiKey>> {
  return pageById(db.selectFrom('apiKeys').select(COLUMNS).where('workspaceId', '=', workspaceId), request);
}

export async function createApiKey(tx: Tx, name: string): Promise<ApiKey & { token: string }> {
  const token = PREFIX + newToken();
  const key = await tx.db
    .insertInto('apiKeys')
    .values({
      id: newId(),
      workspaceId: tx.workspaceId,
      name,
      ending: token.slice(-4),
      tokenHash: hashToken(token),
      createdAt: tx.now,
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await recordActivity(tx, 'apiKey.created', key.id, `${tx.actor.name} created the API key “${name}”`);
  tx.emit(apiKeyCreated, key);
  return { ...key, token };
}

export async function revokeApiKey(tx: Tx, id: string): Promise<Removal> {
  const key = await tx.db
    .deleteFrom('apiKeys')
    .where('workspaceId', '=', tx.workspaceId)
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirst();
  const { name } = found(key, 'API key');
  await recordActivity(tx, 'apiKey.revoked', id, `${tx.actor.name} revoked the API key “${name}”`);
  tx.emit(apiKeyRemoved, { id });
  return { id };
}

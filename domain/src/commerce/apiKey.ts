import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { form, pageQuery, requiredText } from '../inputs';

/** Lets the team's online shop send orders and read products, and nothing else. */
export interface ApiKey extends Versioned {
  name: string;
  /** The last characters of the token, to tell keys apart by. */
  ending: string;
  createdAt: string;
}

export const apiKeyInput = form({ name: requiredText('Name', 60) });

const access = 'apiKeys.manage';

export const apiKeyCreated = liveEvent<ApiKey>('apiKey.created', access);
export const apiKeyRemoved = liveEvent<Removal>('apiKey.removed', access);

export const apiKeyApi = {
  list: endpoint({
    method: 'GET',
    path: '/api-keys',
    access,
    summary: "List the shop's API keys",
    query: pageQuery,
  }).returns<Page<ApiKey>>(),
  create: endpoint({
    method: 'POST',
    path: '/api-keys',
    access,
    summary: 'Create an API key; its token is shown only this once',
    body: apiKeyInput,
    revealsSecret: true,
  }).returns<ApiKey & { token: string }>(),
  revoke: endpoint({
    method: 'DELETE',
    path: '/api-keys/:id',
    access,
    summary: 'Revoke an API key',
  }).returns<Removal>(),
};

export const apiKeys: Collection<ApiKey> = {
  name: 'apiKeys',
  list: apiKeyApi.list,
  changedBy: [apiKeyCreated],
  removedBy: apiKeyRemoved,
  belongs: () => true,
  sortKey: byId,
};

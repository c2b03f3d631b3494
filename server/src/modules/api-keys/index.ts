import { apiKeyApi } from '@support/domain';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys';

export { admitShop, isApiKey } from './apiKeys';

export const apiKeysModule: Module = {
  routes: [
    query(apiKeyApi.list, (scope, input) => listApiKeys(scope, input.query)),
    command(apiKeyApi.create, (tx, { body }) => createApiKey(tx, body.name)),
    command(apiKeyApi.revoke, (tx, { params }) => revokeApiKey(tx, params.id)),
  ],
};

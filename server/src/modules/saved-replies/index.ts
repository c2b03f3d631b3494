import { savedReplyApi } from '@support/domain';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { createSavedReply, deleteSavedReply, updateSavedReply } from './commands';
import { getSavedReply, listSavedReplies } from './queries';

export { createSavedReply, savedReplyDeleted } from './commands';

export const savedRepliesModule: Module = {
  routes: [
    query(savedReplyApi.list, (scope, input) => listSavedReplies(scope, input.query)),
    query(savedReplyApi.get, (scope, { params }) => getSavedReply(scope, params.id)),
    command(savedReplyApi.create, (tx, { body }) => createSavedReply(tx, body)),
    command(savedReplyApi.update, (tx, { params, body }) => updateSavedReply(tx, params.id, body)),
    command(savedReplyApi.remove, (tx, { params }) => deleteSavedReply(tx, params.id)),
  ],
};

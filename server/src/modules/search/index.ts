import { conversationApi } from '@support/domain';
import { on } from '../../core';
import { query } from '../../http';
import type { Module } from '../../module';
import { conversationDetailsSet, messageAdded } from '../conversations';
import { indexDetails, indexMessage } from './entries';
import { searchConversations } from './search';

export { termsOf } from './terms';

export const searchModule: Module = {
  routes: [query(conversationApi.list, (scope, input) => searchConversations(scope, input.query))],
  reactions: [
    on(conversationDetailsSet, indexDetails),
    on(messageAdded, (tx, { message }) => indexMessage(tx, message)),
  ],
};

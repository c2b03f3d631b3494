import { conversationApi, messageApi } from '@support/domain';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { updateConversation } from './commands';
import { addMessage, getOriginal, listMessages, retryDelivery } from './messages';
import { getConversation, listConversations } from './queries';

export { assign, changeWithLine, openConversation, setStatus } from './commands';
export { forCustomer, getCustomerMessage, getRecipient, listCustomerView } from './customerView';
export { addMessage, settleDelivery } from './messages';
export { getConversation, lockConversation } from './queries';
export { conversationChanged, deliveryWanted, messageAdded } from './signals';
export { patchConversation } from './store';

export const conversationsModule: Module = {
  routes: [
    query(conversationApi.list, (scope, input) => listConversations(scope, input.query)),
    query(conversationApi.get, (scope, { params }) => getConversation(scope, params.id)),
    command(conversationApi.update, (tx, { params, body }) => updateConversation(tx, params.id, body)),
    query(messageApi.list, (scope, input) => listMessages(scope, input.params.conversationId, input.query)),
    command(messageApi.create, (tx, { params, body }) =>
      addMessage(tx, params.conversationId, {
        ...body,
        body: body.body ?? '',
        authorId: tx.actor.id,
        authorName: tx.actor.name,
      }),
    ),
    command(messageApi.retry, (tx, { params }) => retryDelivery(tx, params.conversationId, params.id)),
    query(messageApi.original, (scope, { params }) => getOriginal(scope, params.conversationId, params.id)),
  ],
};

import { attachmentApi, conversationApi, messageApi } from '@support/domain';
import { on } from '../../core';
import { command, preparedCommand, query } from '../../http';
import type { Module } from '../../module';
import { prepareUpload, storeAttachment } from '../attachments';
import { customerSaved } from '../customers';
import { memberLeaving } from '../members';
import { updateConversation } from './commands';
import { addMessage, getOriginal, listMessages, retryDelivery } from './messages';
import { getConversation } from './queries';
import { announceAgain, unassignAll } from './reactions';

export { assign, changeWithLine, openConversation, rerouteConversation, setStatus } from './commands';
export {
  forCustomer,
  getCustomerMessage,
  getRecipient,
  isInCustomerView,
  listCustomerView,
} from './customerView';
export { addMessage, settleDelivery } from './messages';
export {
  filterConversations,
  getConversation,
  lockConversation,
  pageConversations,
  sortKeyAt,
  sortsAt,
} from './queries';
export { conversationChanged, conversationDetailsSet, deliveryWanted, messageAdded } from './signals';
export { patchConversation } from './store';
export { countConversations } from './tallies';

/** The list's route is in the search module, which builds on this one. */
export const conversationsModule: Module = {
  routes: [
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
    preparedCommand(
      attachmentApi.upload,
      async (scope, { params, file }) => {
        await getConversation(scope, params.conversationId);
        return prepareUpload(file);
      },
      (tx, prepared, { params }) => storeAttachment(tx, params.conversationId, prepared),
    ),
  ],
  reactions: [on(customerSaved, announceAgain), on(memberLeaving, unassignAll)],
};

import { webChatApi, type Endpoint } from '@support/domain';
import { runCommand } from '../../core';
import { bearerToken, once, publicRoute, route, withOptions, type Handler, type Route } from '../../http';
import { prepareUpload } from '../attachments';
import { listCustomerView } from '../conversations';
import { HOURLY, perAddress } from './limits';
import { downloadAsVisitor, sendAsVisitor, uploadAsVisitor } from './messages';
import { admitVisitor, createVisitor, getChat, type VisitorScope } from './visitors';

function visitorRoute<E extends Endpoint & { access: 'visitor' }>(
  endpoint: E,
  handle: Handler<VisitorScope, E>,
): Route {
  return route(
    endpoint,
    (runtime, request) =>
      admitVisitor(runtime, (request.params as { channelId: string }).channelId, bearerToken(request)),
    handle,
  );
}

const { describe, enter, list, send, upload, download, thumbnail } = webChatApi;

export const routes: Route[] = [
  publicRoute(describe, async (runtime, { params }) => {
    const { shopName, isOpen } = await getChat(runtime, params.channelId);
    return { shopName, isOpen };
  }),
  withOptions(
    perAddress(HOURLY.visitors),
    publicRoute(enter, (runtime, { params, body }) => createVisitor(runtime, params.channelId, body)),
  ),
  visitorRoute(list, (scope, { query }) => listCustomerView(scope, scope.conversationId, query)),
  withOptions(
    perAddress(HOURLY.messages),
    visitorRoute(send, (scope, { request, body }) => {
      const attempt = { endpoint: send, request, callerId: scope.actor.id };
      return runCommand(scope, (tx) => once(tx, attempt, () => sendAsVisitor(tx, body)));
    }),
  ),
  withOptions(
    perAddress(HOURLY.uploads),
    visitorRoute(upload, async (scope, { request, file }) => {
      const attempt = { endpoint: upload, request, file, callerId: scope.actor.id };
      const prepared = await prepareUpload(file);
      return runCommand(scope, (tx) => once(tx, attempt, () => uploadAsVisitor(tx, prepared)));
    }),
  ),
  visitorRoute(download, (scope, { params, reply }) => downloadAsVisitor(scope, reply, params.id, 'full')),
  visitorRoute(thumbnail, (scope, { params, reply }) =>
    downloadAsVisitor(scope, reply, params.id, 'thumbnail'),
  ),
];

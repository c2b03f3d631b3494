import type { FastifyInstance } from 'fastify';
import { gatewayMessage, isGateway } from '@support/domain';
import { invalid, notFound, scopeOf, type Runtime } from '../../core';
import { ID_PATTERN } from '../../http';
import { findChannelAnywhere, getCredentials } from '../channels';
import { WEBHOOK_PATH } from './driver';
import { receive } from './receive';
import { checkSignature, checkTimestamp } from './signature';

/** Room for one file of the largest size, in base64. */
const BODY_LIMIT = 16 * 1024 * 1024;

async function getGateway(runtime: Runtime, id: string) {
  const channel = ID_PATTERN.test(id) ? await findChannelAnywhere(runtime, id) : undefined;
  if (!channel || !isGateway(channel.type)) throw notFound('Channel');
  return channel;
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalid('The body must be JSON');
  }
}

export function addWebhookRoute(app: FastifyInstance, runtime: Runtime): void {
  // The signature is over the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<{ Params: { channelId: string }; Body: Buffer | undefined }>(
    `${WEBHOOK_PATH}/:channelId`,
    {
      config: { access: 'public' },
      bodyLimit: BODY_LIMIT,
      schema: { summary: "Take a customer's message from a gateway, signed as docs/channels.md describes" },
      // Before the body is read, which may be large.
      async preParsing({ params, headers }) {
        await getGateway(runtime, params.channelId);
        checkTimestamp(headers);
      },
    },
    async ({ params, headers, body = Buffer.alloc(0) }) => {
      const { id, workspaceId } = await getGateway(runtime, params.channelId);
      const scope = scopeOf(runtime, workspaceId);
      checkSignature((await getCredentials(scope, id)).secret, headers, body);
      return receive(scope, id, gatewayMessage.validateSync(parseJson(body), { stripUnknown: true }));
    },
  );
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound, type Runtime } from '../../core';
import { contentPolicy, ID_PATTERN, sendAsset } from '../../http';
import { getChat } from './visitors';

const PUBLIC = { config: { access: 'public' }, schema: { hide: true } } as const;

const CHAT_POLICY = contentPolicy({
  'script-src': "'self'",
  'style-src': "'self'",
  'img-src': 'blob: data:',
  'connect-src': "'self'",
  'frame-ancestors': '*',
});

export function serveChatPages(app: FastifyInstance, runtime: Runtime): void {
  async function chatOf({ params }: FastifyRequest) {
    const { channelId } = params as { channelId: string };
    if (!ID_PATTERN.test(channelId)) throw notFound('Chat');
    return getChat(runtime, channelId);
  }

  app.get('/chat/:channelId', PUBLIC, async (request, reply) => {
    await chatOf(request);
    return sendAsset(reply.header('content-security-policy', CHAT_POLICY), 'widget', 'chat.html');
  });

  app.get('/chat/:channelId/embed.js', PUBLIC, async (request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    if ((await chatOf(request)).isOpen) return sendAsset(reply, 'widget', 'embed.js');
    return reply.type('text/javascript').send('// This chat is turned off, so its launcher is not shown.');
  });

  for (const file of ['chat.js', 'chat.css']) {
    app.get(`/widget/${file}`, PUBLIC, (_request, reply) => sendAsset(reply, 'widget', file));
  }
}

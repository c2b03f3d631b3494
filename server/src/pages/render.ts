import { join } from 'node:path';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { palettes } from '@support/domain';
import { contentPolicy, sendAsset } from '../http';
import type { PageView } from './view';

export const PAGE_ROUTE = { config: { access: 'public' }, schema: { hide: true } } as const;

// The build copies the templates to beside the bundle.
const eta = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });

export function sendPage(reply: FastifyReply, view: PageView): FastifyReply {
  const policy = contentPolicy({
    'style-src': "'self'",
    'font-src': "'self'",
    'img-src': "'self'",
    'form-action': `'self' ${view.form?.leadsTo ?? ''}`,
  });
  return (
    reply
      .header('content-security-policy', policy)
      // Under `no-referrer`, a browser would hide the Origin of the page's own form.
      .header('referrer-policy', 'same-origin')
      .type('text/html; charset=utf-8')
      .send(eta.render('page', view))
  );
}

export function servePageAssets(app: FastifyInstance): void {
  app.get('/pages/style.css', PAGE_ROUTE, (_request, reply) =>
    reply.type('text/css; charset=utf-8').send(eta.render('style', palettes)),
  );
  app.get<{ Params: { file: string } }>('/pages/:file', PAGE_ROUTE, ({ params }, reply) =>
    sendAsset(reply, 'pages', params.file),
  );
}

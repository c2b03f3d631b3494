import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Config } from '../config';
import { contentPolicy } from './headers';

const PUBLIC = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Built files with a content hash in their name never change. */
const HASHED = /[.-][\da-f]{16,}[.@]/;

const WEB_APP_POLICY = contentPolicy({
  'script-src': "'self' 'wasm-unsafe-eval'",
  'style-src': "'self' 'unsafe-inline'",
  'img-src': "'self' blob: data:",
  'font-src': "'self'",
  'media-src': "'self' blob:",
  'connect-src': "'self' blob: data:",
  'worker-src': "'self' blob:",
});

/** Sends a built file, such as `widget/embed.js`, precompressed where the browser allows. */
export function sendAsset(reply: FastifyReply, folder: string, file: string): FastifyReply {
  reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
  return reply.sendFile(file, join(reply.server.assetsDir, folder));
}

declare module 'fastify' {
  interface FastifyInstance {
    assetsDir: string;
  }
}

export async function registerAssets(app: FastifyInstance, { assetsDir }: Config): Promise<void> {
  app.decorate('assetsDir', assetsDir);
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

  for (const path of ['/', '/app']) app.get(path, PUBLIC, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', PUBLIC, ({ params: { '*': path } }, reply) => {
    // A path with no file ending is one of the app's screens.
    const file = /\.\w+$/.test(path) ? path : 'index.html';
    return sendAsset(reply.header('content-security-policy', WEB_APP_POLICY), 'web', file);
  });
}

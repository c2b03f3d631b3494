import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** A Content-Security-Policy that allows only what is named. */
export function contentPolicy(allowed: Record<string, string>): string {
  const directives = {
    'default-src': "'none'",
    'base-uri': "'none'",
    'frame-ancestors': "'none'",
    ...allowed,
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources}`)
    .join('; ');
}

const DATA_POLICY = contentPolicy({});

/** Answers start locked down and uncached. A route that serves a page or a file sets its own policy. */
export async function registerHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: false,
    // The policy's frame-ancestors does this job, and lets the chat page be embedded.
    frameguard: false,
    // These three are for HTTPS only, and the server also runs at a plain address on a local network.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: false,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('content-security-policy', DATA_POLICY).header('cache-control', 'no-store');
    done();
  });
}

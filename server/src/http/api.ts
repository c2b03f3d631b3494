import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { createValidatorCompiler, jsonSchemaTransformer } from 'fastify-type-provider-yup';
import { fullPath, type Access } from '@support/domain';
import type { Config } from '../config';
import { notFound, type Runtime } from '../core';
import { answerError } from './errors';
import { ID_PATTERN, type Gate } from './gate';
import { registerHeaders } from './headers';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route must declare it; see `endpoint` in the domain package. */
    access?: Access;
  }
  interface FastifyRequest {
    answer: (reply: FastifyReply) => Promise<unknown>;
  }
}

const BODY_LIMIT = 256 * 1024;

export async function createApi(config: Config, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError,
  });

  app.setValidatorCompiler(
    createValidatorCompiler({ stripUnknown: true, strict: false, abortEarly: true, recursive: true }),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('Page')));
  app.decorateRequest('answer');
  app.addHook('onRoute', ({ method, url, config: routeConfig }) => {
    if (!routeConfig?.access) throw new Error(`${String(method)} ${url} declares no access`);
  });

  await registerHeaders(app);
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after, statusCode }) =>
      Object.assign(new Error(`Too many attempts. Try again in ${after}.`), { statusCode }),
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Support Workspace', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransformer,
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
  return app;
}

export function registerRoute(app: FastifyInstance, runtime: Runtime, gate: Gate, route: Route): void {
  const { method, access, summary, query, body, uploadLimit } = route.endpoint;
  app.route({
    ...route.options,
    method,
    url: fullPath(route.endpoint),
    config: { ...route.options?.config, access },
    schema: {
      summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ bearer: [] }],
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(uploadLimit && { consumes: ['multipart/form-data'] }),
    },
    // After the rate limit, which runs on request, and before the body is read.
    async preParsing(request) {
      const params = Object.values(request.params as Record<string, string>);
      if (!params.every((param) => ID_PATTERN.test(param))) throw notFound('Page');
      request.answer = await route.accept(runtime, gate, request);
    },
    handler: (request, reply) => request.answer(reply),
  });
}

import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Access, BodyOf, Endpoint, ParamsOf, Permission, QueryOf, ResultOf } from '@support/domain';
import {
  demand,
  runCommand,
  scopeOf,
  type CallerScope,
  type CallerTx,
  type Runtime,
  type SignIn,
} from '../core';
import { bearerToken, type Gate } from './gate';
import { earlierAnswer, once } from './idempotency';
import { readUpload, type Upload } from './upload';

type EndpointFor<A extends Access> = Endpoint & { access: A };

/** A request whose parts have passed the endpoint's rules. */
export interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { uploadLimit: number } ? Upload : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Handler<Caller, E extends Endpoint> = (caller: Caller, input: Input<E>) => Promise<ResultOf<E>>;

export interface Route {
  endpoint: Endpoint;
  options?: RouteShorthandOptions;
  /** Checks the caller before any body is read, and returns what answers them. */
  accept(
    runtime: Runtime,
    gate: Gate,
    request: FastifyRequest,
  ): Promise<(reply: FastifyReply) => Promise<unknown>>;
}

/** A route whose caller is whatever `authenticate` makes of the request. */
export function route<Caller, E extends Endpoint>(
  endpoint: E,
  authenticate: (runtime: Runtime, request: FastifyRequest, gate: Gate) => Promise<Caller>,
  handle: Handler<Caller, E>,
): Route {
  return {
    endpoint,
    async accept(runtime, gate, request) {
      const caller = await authenticate(runtime, request, gate);
      return async (reply) => {
        const file = endpoint.uploadLimit ? await readUpload(request, endpoint.uploadLimit) : undefined;
        const { params, query, body } = request;
        return handle(caller, { params, query, body, file, request, reply } as Input<E>);
      };
    },
  };
}

export function publicRoute<E extends EndpointFor<'public'>>(
  endpoint: E,
  handle: Handler<Runtime, E>,
): Route {
  return route(endpoint, (runtime) => Promise.resolve(runtime), handle);
}

export function userRoute<E extends EndpointFor<'user'>>(
  endpoint: E,
  handle: Handler<Runtime & SignIn, E>,
): Route {
  return route(
    endpoint,
    async (runtime, request, gate) => ({
      ...runtime,
      ...(await gate.identify(runtime, bearerToken(request))),
    }),
    handle,
  );
}

/** Reads within the workspace in the path, for a caller who holds the endpoint's permission. */
export function query<E extends EndpointFor<Permission>>(
  endpoint: E,
  handle: Handler<CallerScope, E>,
): Route {
  return route(
    endpoint,
    async (runtime, request, gate) => {
      const { workspaceId } = request.params as { workspaceId: string };
      const admission = await gate.admit(runtime, bearerToken(request), workspaceId);
      demand(admission, endpoint.access);
      return { ...scopeOf(runtime, workspaceId), ...admission };
    },
    handle,
  );
}

const attemptOf = <E extends Endpoint>(endpoint: E, { actor }: CallerScope, { request, file }: Input<E>) => ({
  endpoint,
  request,
  file,
  callerId: actor.id,
});

/** Writes as one transaction, once for each Idempotency-Key. */
export function command<E extends EndpointFor<Permission>>(endpoint: E, handle: Handler<CallerTx, E>): Route {
  return query(endpoint, (scope, input) =>
    runCommand(scope, (tx) => once(tx, attemptOf(endpoint, scope, input), () => handle(tx, input))),
  );
}

/** A command whose slow part, such as resizing a photo or trying a mailbox, comes before its transaction. */
export function preparedCommand<E extends EndpointFor<Permission>, Prepared>(
  endpoint: E,
  prepare: (scope: CallerScope, input: Input<E>) => Promise<Prepared>,
  handle: (tx: CallerTx, prepared: Prepared, input: Input<E>) => Promise<ResultOf<E>>,
): Route {
  return query(endpoint, async (scope, input) => {
    const attempt = attemptOf(endpoint, scope, input);
    const earlier = await earlierAnswer<ResultOf<E>>(scope, attempt);
    if (earlier) return earlier.result;
    const prepared = await prepare(scope, input);
    return runCommand(scope, (tx) => once(tx, attempt, () => handle(tx, prepared, input)));
  });
}

/** Gives a route Fastify options of its own, such as `bodyLimit` or `config.rateLimit`. */
export function withOptions(options: RouteShorthandOptions, base: Route): Route {
  return { ...base, options };
}

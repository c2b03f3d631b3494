import type { AnyObjectSchema, InferType } from 'yup';
import { isPermission, type Permission } from '../access';

/** A permission within a workspace; or any signed-in user, a web chat visitor, or anyone. */
export type Access = Permission | 'user' | 'visitor' | 'public';

export interface EndpointSpec {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Below `/workspaces/:workspaceId` when `access` is a permission, otherwise from the root. */
  path: string;
  access: Access;
  summary: string;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** The request is multipart, with one file of at most this many bytes in the field `file`. */
  uploadLimit?: number;
  /** The answer holds a secret, so it is never kept for replay. */
  revealsSecret?: boolean;
}

declare const result: unique symbol;

/** One REST route, declared once: the server implements it, the app calls it, OpenAPI describes it. */
export type Endpoint<Spec extends EndpointSpec = EndpointSpec, Result = unknown> = Spec & {
  readonly [result]?: Result;
};

export function endpoint<const Spec extends EndpointSpec>(spec: Spec) {
  return { returns: <Result>(): Endpoint<Spec, Result> => spec };
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: AnyObjectSchema }
  ? InferType<E['query']>
  : never;
export type BodyOf<E extends Endpoint> = E extends { body: AnyObjectSchema } ? InferType<E['body']> : never;
export type ResultOf<E extends Endpoint> = Exclude<E[typeof result], undefined>;

export function fullPath({ access, path }: EndpointSpec): string {
  return isPermission(access) ? `/workspaces/:workspaceId${path}` : path;
}

export function fillPath(spec: EndpointSpec, params: Record<string, string | undefined>): string {
  return fullPath(spec).replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** The body of every 4xx answer. `field` names the input at fault, where there is one. */
export interface RefusalBody {
  code: string;
  message: string;
  field?: string;
  details?: unknown;
}

import type { AnyObjectSchema } from 'yup';
import type { Access } from '@support/domain';
import type { ServerOptions } from '../server';

export const W = '/workspaces/:workspaceId';

export interface ListedRoute {
  /** Such as `GET W/orders/:id`. */
  name: string;
  method: string;
  url: string;
  access: Access | undefined;
  schema?: { body?: AnyObjectSchema; querystring?: AnyObjectSchema; consumes?: string[] };
}

/** Give `options` to the server, and `routes` lists every route that it has. */
export function listRoutes(): { routes: ListedRoute[]; options: ServerOptions } {
  const routes: ListedRoute[] = [];
  const extend: ServerOptions['extend'] = (app) =>
    app.addHook('onRoute', ({ method: methods, url, config, schema }) => {
      for (const method of [methods].flat().filter((name) => name !== 'HEAD')) {
        const name = `${method} ${url.replace(W, 'W')}`;
        routes.push({ name, method, url, access: config?.access, schema: schema as ListedRoute['schema'] });
      }
    });
  return { routes, options: { extend } };
}

/** `idOf` is given the segment before each parameter, and whether that parameter is the last. */
export async function pathOf(
  { url }: ListedRoute,
  workspaceId: string,
  idOf: (segment: string, isLast: boolean) => Promise<string> | string,
): Promise<string> {
  const segments = url.replace(':workspaceId', workspaceId).split('/');
  const last = segments.findLastIndex((segment) => segment.startsWith(':'));
  const filled = segments.map(async (segment, at) =>
    segment.startsWith(':') ? idOf(segments[at - 1] ?? '', at === last) : segment,
  );
  return (await Promise.all(filled)).join('/');
}

import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { forbidden, invalid, Refusal, type Services } from '../core';
import { PAGE_ROUTE, sendPage } from './render';
import type { PageView } from './view';

export type PageRequest = FastifyRequest<{ Params: { token: string }; Querystring: Record<string, unknown> }>;

export interface HostedForm<Schema extends AnyObjectSchema = AnyObjectSchema> extends PageView {
  form: NonNullable<PageView['form']>;
  schema: Schema;
  /** Gives the address to go to next. A refusal shows the form again, with what was typed. */
  submit(values: InferType<Schema>): Promise<string>;
}

export const hostedForm = <Schema extends AnyObjectSchema>(form: HostedForm<Schema>): HostedForm => form;

/** Whether `url` is this server, by its public address or by the name that the browser reached it under. */
export function isOwnAddress({ config }: Services, request: FastifyRequest, url: URL): boolean {
  return /^https?:$/.test(url.protocol) && (url.host === request.host || url.origin === config.publicUrl);
}

function isFromAnotherSite(services: Services, request: FastifyRequest): boolean {
  const { origin } = request.headers;
  return origin !== undefined && !(URL.canParse(origin) && isOwnAddress(services, request, new URL(origin)));
}

function refusalsIn(error: unknown): Refusal[] {
  if (error instanceof ValidationError) return error.inner.map(({ message, path }) => invalid(message, path));
  if (error instanceof Refusal) return [error];
  throw error;
}

function withRefusals(page: HostedForm, typed: Record<string, unknown>, refusals: Refusal[]): PageView {
  const about = (field: string | undefined) => refusals.find(({ body }) => body.field === field)?.message;
  const fields = page.form.fields.map((field) => {
    const value = typed[field.name];
    const isKept = typeof value === 'string' && field.attributes?.type !== 'password';
    return { ...field, value: isKept ? value : field.value, error: about(field.name) };
  });
  return { ...page, problem: about(undefined), form: { ...page.form, fields } };
}

async function submit(page: HostedForm, { body }: FastifyRequest, reply: FastifyReply) {
  const typed = { ...(body as Record<string, unknown>) };
  try {
    const values = await page.schema.validate(typed, { abortEarly: false, stripUnknown: true });
    return await reply.redirect(await page.submit(values), 303);
  } catch (error) {
    const refusals = refusalsIn(error);
    return sendPage(reply.status(refusals[0]?.status ?? 400), withRefusals(page, typed, refusals));
  }
}

/** Gives a page, or the address to go to instead. A refusal is shown as a page with no form. */
type PageOpener = (request: PageRequest, reply: FastifyReply) => Promise<HostedForm | string>;

/** Serves forms that post back to their own address, and so need no JavaScript. */
export async function serveForms(
  app: FastifyInstance,
  services: Services,
  openers: Record<string, PageOpener>,
): Promise<void> {
  await app.register(formbody);
  await app.register(cookie);
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refusal)) throw error;
    const link = { href: '/app/', label: 'Open Support Workspace' };
    return sendPage(reply.status(error.status), {
      title: 'This link cannot be used',
      hint: error.message,
      link,
    });
  });

  for (const [url, open] of Object.entries(openers)) {
    app.route({
      ...PAGE_ROUTE,
      method: ['GET', 'POST'],
      url,
      async handler(request: PageRequest, reply) {
        const isPosted = request.method === 'POST';
        if (isPosted && isFromAnotherSite(services, request)) {
          throw forbidden('The form was sent from another site. Behind a proxy, check PUBLIC_URL.');
        }
        const page = await open(request, reply);
        if (typeof page === 'string') return reply.redirect(page, 303);
        return isPosted ? submit(page, request, reply) : sendPage(reply, page);
      },
    });
  }
}

import axios, { isAxiosError } from 'axios';
import {
  fillPath,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type RefusalBody,
  type ResultOf,
} from '@support/domain';
import { FILE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../config';
import { RequestError } from './errors';

type Part<Name extends string, Value> = [keyof Value] extends [never] ? unknown : Record<Name, Value>;

/** The parts that an endpoint takes: its path parameters, query, body or upload. */
export type Args<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  (E extends { body: unknown } ? { body: BodyOf<E> } : unknown) &
  (E extends { uploadLimit: number } ? { upload: FormData } : unknown) & { query?: QueryOf<E> };

export interface LooseArgs {
  params?: Record<string, string | undefined>;
  query?: object;
  body?: object;
  upload?: FormData;
}

export interface ClientSettings {
  origin: string;
  token?: string;
  workspaceId?: string;
  /** Hears of every refusal, before the caller does. */
  onRefusal?(error: RequestError): void;
}

function toRequestError(error: unknown): RequestError {
  if (!isAxiosError<Partial<RefusalBody> | undefined>(error)) throw error;
  if (error.response) {
    const { status, data } = error.response;
    const fallback = { code: 'server_error', message: 'The server could not answer. Try again.' };
    return new RequestError(data?.message ? (data as RefusalBody) : fallback, status);
  }
  return error.code === 'ETIMEDOUT'
    ? new RequestError({ code: 'timeout', message: 'The server took too long to answer' })
    : new RequestError({ code: 'unreachable', message: 'The server could not be reached' });
}

export function createClient({ origin, token, workspaceId, onRefusal }: ClientSettings) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const urlOf = (endpoint: Endpoint, params?: LooseArgs['params']) =>
    origin + fillPath(endpoint, { workspaceId, ...params });

  async function send(endpoint: Endpoint, args: LooseArgs, idempotencyKey?: string): Promise<unknown> {
    try {
      const { data } = await axios.request<unknown>({
        method: endpoint.method,
        url: urlOf(endpoint, args.params),
        params: args.query,
        data: args.upload ?? args.body,
        headers: {
          ...headers,
          'Idempotency-Key': idempotencyKey,
          // React Native adds the boundary itself, but only to a header of this type.
          'Content-Type': args.upload ? 'multipart/form-data' : args.body ? 'application/json' : false,
        },
        timeout: args.upload ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
      });
      return data;
    } catch (thrown) {
      const error = toRequestError(thrown);
      if (error.isRefusal) onRefusal?.(error);
      throw error;
    }
  }

  return {
    origin,
    send,
    call: <E extends Endpoint>(endpoint: E, args: Args<E>, idempotencyKey?: string) =>
      send(endpoint, args as LooseArgs, idempotencyKey) as Promise<ResultOf<E>>,
    /** Where a protected file is, in the form that `expo-image` takes. */
    source: <E extends Endpoint>(endpoint: E, params: ParamsOf<E>) => ({
      uri: urlOf(endpoint, params),
      headers,
    }),
  };
}

export type Client = ReturnType<typeof createClient>;
export type FileSource = ReturnType<Client['source']>;

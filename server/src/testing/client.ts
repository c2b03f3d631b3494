import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

type Headers = Record<string, string>;

/** JSON over real HTTP. A refusal rejects with its `status`, `code`, `message` and `field`. */
export class TestClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  fetch(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.baseUrl}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  private async json(method: string, path: string, body?: unknown, headers?: Headers): Promise<unknown> {
    const response = await this.fetch(method, path, body, headers);
    const answer: unknown = await response.json();
    if (response.ok) return answer;
    throw Object.assign(new Error(), answer, { status: response.status });
  }

  get = (path: string, query?: Record<string, string>) =>
    this.json('GET', query ? `${path}?${new URLSearchParams(query).toString()}` : path);
  post = (path: string, body?: unknown, headers?: Headers) => this.json('POST', path, body, headers);
  patch = (path: string, body: unknown, headers?: Headers) => this.json('PATCH', path, body, headers);
  delete = (path: string, headers?: Headers) => this.json('DELETE', path, undefined, headers);

  upload(path: string, name: string, bytes: Buffer | string, type = 'application/octet-stream') {
    const form = new FormData();
    form.set('file', new Blob([bytes], { type }), name);
    return this.json('POST', path, form);
  }
}

export interface TestSocket {
  socket: Socket;
  /** Every event so far, as `[name, payload]`. */
  heard: [string, unknown][];
  /** The oldest event of this name that `next` has not yet given, waiting for one if need be. */
  next(name: string): Promise<unknown>;
}

/** Connects for the length of the test. A refused handshake rejects with its `status`. */
export async function listen(url: string, auth: Record<string, unknown>): Promise<TestSocket> {
  const socket = io(url, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  const heard: [string, unknown][] = [];
  const given = new Map<string, number>();
  socket.onAny((name: string, payload: unknown) => heard.push([name, payload]));

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & { data?: object }) =>
      reject(Object.assign(error, error.data)),
    );
  });

  async function next(name: string): Promise<unknown> {
    const position = given.get(name) ?? 0;
    given.set(name, position + 1);
    for (;;) {
      const event = heard.filter(([heardName]) => heardName === name)[position];
      if (event) return event[1];
      await new Promise((resolve) => socket.once(name, resolve));
    }
  }
  return { socket, heard, next };
}

import type { Role } from '@support/domain';

/** JSON calls below one address, with one token. A refusal throws. */
export function jsonClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: object, idempotencyKey?: string) {
    const response = await fetch(baseUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  }
  return {
    token,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: object, idempotencyKey?: string) => send('POST', path, body, idempotencyKey),
    patch: (path: string, body: object) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export const SAMPLE_SHOP = 'Fern & Field';
export const EMPTY_SHOP = 'Empty shop';

/** One of the stand-in's members, with paths below the named workspace. */
export async function apiAs(url: string, role: Role, workspaceName = SAMPLE_SHOP) {
  const { token } = await jsonClient(url).post('/auth/session', { role });
  const { items } = await jsonClient(url, token).get('/workspaces');
  const workspace = items.find(({ name }: { name: string }) => name === workspaceName);
  return { ...jsonClient(`${url}/workspaces/${workspace.id}`, token), workspace };
}

/** A new web chat visitor, with paths below the channel's. */
export async function visitorOf(
  url: string,
  channelId: string,
  details: { name?: string; email?: string } = {},
) {
  const chat = `${url}/chat/${channelId}`;
  const { token } = await jsonClient(chat).post('/visitors', details);
  return jsonClient(chat, token);
}

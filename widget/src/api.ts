import type { BodyOf, RefusalBody, ResultOf, webChatApi } from '@support/domain';

/** Types only: the endpoints themselves would bring yup into the bundle. */
type Api = typeof webChatApi;

export type VisitorDetails = BodyOf<Api['enter']>;

export const channelId = location.pathname.split('/')[2];

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** Its message is written for the visitor. `refusal` is missing when no answer came. */
export class ChatError extends Error {
  constructor(readonly refusal?: RefusalBody) {
    super(refusal?.message ?? 'Could not reach the chat. Check your connection.');
  }
}

interface Call {
  token?: string;
  body?: object;
}

async function call<Result>(
  path: string,
  { token, body }: Call,
  read: 'json' | 'blob' = 'json',
): Promise<Result> {
  const isUpload = body instanceof FormData;
  try {
    const response = await fetch(`/chat/${channelId}${path}`, {
      method: body ? 'POST' : 'GET',
      body: isUpload ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && !isUpload && { 'content-type': 'application/json' }),
      },
      signal: AbortSignal.timeout(isUpload || read === 'blob' ? FILE_TIMEOUT_MS : TIMEOUT_MS),
    });
    if (response.ok) return (await response[read]()) as Result;
    throw new ChatError((await response.json()) as RefusalBody);
  } catch (error) {
    throw error instanceof ChatError ? error : new ChatError();
  }
}

export const api = {
  describe: () => call<ResultOf<Api['describe']>>('/details', {}),
  enter: (body: VisitorDetails) => call<ResultOf<Api['enter']>>('/visitors', { body }),
  list: (token: string, cursor = '') => call<ResultOf<Api['list']>>(`/messages?cursor=${cursor}`, { token }),
  send: (token: string, body: BodyOf<Api['send']>) =>
    call<ResultOf<Api['send']>>('/messages', { token, body }),
  upload(token: string, file: File) {
    const body = new FormData();
    body.set('file', file);
    return call<ResultOf<Api['upload']>>('/attachments', { token, body });
  },
  download: (token: string, id: string, size: '' | '/thumbnail') =>
    call<Blob>(`/attachments/${id}${size}`, { token }, 'blob'),
};

import { json } from 'node:stream/consumers';
import { serveLocally } from './localServer';

interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

/** A text to answer with, or the status of an error. */
type Completion = string | number;

/** Speaks the OpenAI-compatible `POST /v1/chat/completions`, with no model behind it. */
export async function startModelServer() {
  const model = {
    requests: [] as ChatRequest[],
    complete: (): Completion | Promise<Completion> => 'Worded by the model.',
  };
  const { url, close } = await serveLocally(async (request, response) => {
    const asked = (await json(request).catch(() => undefined)) as ChatRequest | undefined;
    if (!asked || request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    model.requests.push(asked);
    const content = await model.complete();
    const choices = [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }];
    const [status, body] =
      typeof content === 'number'
        ? [content, { error: { message: 'The model is not loaded', type: 'server_error' } }]
        : [200, { id: 'chatcmpl-1', object: 'chat.completion', created: 0, model: asked.model, choices }];
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  return Object.assign(model, { url: `${url}/v1`, close });
}

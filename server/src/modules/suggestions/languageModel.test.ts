import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, RETURNS } from '../../testing/assistant';
import { startModelServer } from '../../testing/modelServer';

const model = await startModelServer();
afterAll(model.close);
const server = useServer({ languageModel: { url: model.url, name: 'small', apiKey: undefined } });
const openShop = async (settings?) => assistedShop(await server.team(), settings);

beforeEach(() => {
  model.requests.length = 0;
  model.complete = () => 'Of course, within 30 days!';
});

describe('with a language model', () => {
  it('a draft is worded from the same passage and the instructions', async () => {
    const { manager, ask } = await openShop({ instructions: 'Sign off as Ivy.' });

    expect((await ask('Can I return a pot?')).suggestion).toMatchObject({
      body: 'Of course, within 30 days!',
      drafter: 'model',
      citations: [{ title: 'Returns policy' }],
    });
    const [{ model: name, messages }] = model.requests;
    expect(messages[0].content).toContain('Sign off as Ivy.');
    expect(messages[0].content).toContain(RETURNS);
    expect(messages[1]).toEqual({ role: 'user', content: 'Customer: Can I return a pot?' });
    expect(await manager.get('/drafter')).toEqual({ model: name });
  });

  it('no request holds a note or another customer’s words', async () => {
    const { agent, ask } = await openShop();
    await (await ask('Can I return the vase from Zelda?')).send();
    const { path, sayMore } = await ask('Hello');
    await agent.post(`${path}/messages`, { kind: 'note', body: 'A serial returner' });
    await agent.post(`${path}/messages`, { kind: 'reply', body: 'How can I help?' });

    await sayMore('Can I return the vase?');

    const request = JSON.stringify(model.requests.at(-1));
    expect(request).toContain('How can I help?');
    expect(request).not.toMatch(/serial|Zelda/);
  });

  it.each([
    ['an error', () => 500],
    ['an empty answer', () => ' '],
    ['no answer in time', () => new Promise(() => undefined)],
  ])('the built-in draft is used after %s, for one credit', async (_what, complete) => {
    const { chat, suggestionAt, creditsUsed } = await openShop();
    const deadline = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    model.complete = complete;

    const { path } = await chat.ask('Can I return a pot?');
    await expect.poll(() => model.requests).toHaveLength(1);
    if (complete() instanceof Promise) deadline.abort();
    timeout.mockRestore();

    expect(await suggestionAt(path)).toMatchObject({ body: `Hi,\n\n${RETURNS}`, drafter: 'builtIn' });
    expect(await creditsUsed()).toBe(1);
  });
});

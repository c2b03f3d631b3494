import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, RETURNS } from '../../testing/assistant';

const server = useServer();
const QUESTION = 'My aunt Zelda hates this vase, what now?';

/** No source matches, so the member finds the answer in the knowledge and replies with `reply`. */
async function teach(reply) {
  const shop = await assistedShop(await server.team());
  const { path, suggestion, settle, send } = await shop.ask(QUESTION);
  expect(suggestion.citations).toEqual([]);
  const answers = await shop.agent.get(`${path}/suggestions/${suggestion.id}/answers`, { q: 'return' });
  await settle('used', { passageId: answers.items[0].passageId });
  await send(reply);
  return { ...shop, learning: () => shop.manager.get(`${shop.assistantPath}/learning`) };
}

describe('a reply that keeps the draft’s answer', () => {
  it('teaches the match, and nothing of that conversation reaches the next customer’s draft', async () => {
    const { ask, learning } = await teach(`Sorry about Zelda! ${RETURNS}`);

    expect((await ask('My uncle hates this vase, what now?')).suggestion.body).toBe(`Hi,\n\n${RETURNS}`);
    expect(await learning()).toEqual({ used: 1, discarded: 0, examples: 1 });
  });

  it('is forgotten when the examples are cleared', async () => {
    const { manager, assistantPath, ask } = await teach(RETURNS);

    expect(await manager.delete(`${assistantPath}/examples`)).toEqual({ used: 1, discarded: 0, examples: 0 });
    expect((await ask(QUESTION)).suggestion.citations).toEqual([]);
  });
});

it('a reply that drops the draft’s answer teaches nothing', async () => {
  const { ask, learning } = await teach('Could you send a photo?');

  expect((await ask(QUESTION)).suggestion.citations).toEqual([]);
  expect(await learning()).toMatchObject({ examples: 0 });
});

it('a discard counts against that match, and leaves the passage’s other questions alone', async () => {
  const { manager, assistantPath, ask } = await assistedShop(await server.team());
  const { suggestion, settle } = await ask('Will you return my call?');
  expect(suggestion.citations).toHaveLength(1);

  await settle('discarded');

  expect((await ask('Will you return my call?')).suggestion.citations).toEqual([]);
  expect((await ask('Can I return an item?')).suggestion.citations).toHaveLength(1);
  expect(await manager.get(`${assistantPath}/learning`)).toMatchObject({ used: 0, discarded: 1 });
});

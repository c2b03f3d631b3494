import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, workIsDone } from '../../testing/assistant';
import { addMessage } from '../conversations';

const server = useServer();
const QUESTION = 'Can I return an item?';

/** A member has sent the draft for `QUESTION`, by default unedited. */
async function reviewedShop({ autoReply = true, edit = '' } = {}) {
  const shop = await assistedShop(await server.team(), { autoReply });
  const { suggestion, send, path } = await shop.ask(QUESTION, { name: 'Ines' });
  await send(suggestion.body + edit);
  return { ...shop, reviewedPath: path };
}

async function expectOnlySuggested({ suggestion, received }) {
  expect(suggestion.citations).toMatchObject([{ title: 'Returns policy' }]);
  expect(await received()).toEqual([]);
}

describe('an automatic reply', () => {
  it('goes out for a reviewed question, built afresh from the current passage, for one credit', async () => {
    const shop = await reviewedShop();
    const content = 'You can return any item within 60 days.';
    await shop.manager.patch(`/knowledge-sources/${shop.sources[0].id}`, { content });
    await workIsDone(shop);

    const { suggestion, received } = await shop.ask('hello, could I return the item please', { name: 'Tom' });

    expect(await received()).toMatchObject([
      { kind: 'ai_reply', authorName: 'Ivy', body: `Hi Tom,\n\n${content}` },
    ]);
    expect([suggestion, await shop.creditsUsed()]).toEqual([undefined, 2]);
  });

  it.each([
    ['they are off', { autoReply: false }, QUESTION],
    ['the member edited the draft', { edit: ' Except for sale items.' }, QUESTION],
    ['the question says something more', {}, 'Can I return a used item?'],
    ['the question is negated', {}, 'Can I not return an item?'],
  ])('waits as a suggestion when %s', async (_why, review, question) => {
    await expectOnlySuggested(await (await reviewedShop(review)).ask(question));
  });

  it('is not sent more than three times running', async () => {
    const { sayMore, received } = await (await reviewedShop()).ask(QUESTION);
    await sayMore(QUESTION);
    await sayMore(QUESTION);

    expect(await sayMore(QUESTION)).toMatchObject({ state: 'pending' });
    expect(await received()).toHaveLength(3);
  });

  it('never answers a message that its channel marks as automatic', async () => {
    const shop = await reviewedShop();
    const { path, received } = await shop.ask(QUESTION);

    const message = { kind: 'customer', body: QUESTION, isAutomatic: true };
    await shop.run((tx) => addMessage(tx, path.split('/').at(-1), message));

    expect(await shop.suggestionAt(path)).toBeUndefined();
    expect(await received()).toHaveLength(1);
  });

  it('acceptance check 7: stops once the conversation is switched to Human', async () => {
    const { agent, ask } = await reviewedShop();
    const { path, sayMore, received } = await ask(QUESTION);
    expect(await received()).toHaveLength(1);

    await agent.patch(path, { handler: 'human' });

    expect(await sayMore(QUESTION)).toBeUndefined();
    expect(await received()).toHaveLength(1);
  });
});

describe('with automatic replies on', () => {
  it('a request for a person switches to Human and tells both sides', async () => {
    const { agent, ask } = await reviewedShop();
    const { path, received } = await ask('I want to talk to a real person');

    expect(await agent.get(path)).toMatchObject({ handler: 'human', unread: true });
    expect(await received()).toMatchObject([{ body: expect.stringContaining('a person will reply') }]);
    expect((await agent.get(`${path}/messages`)).items).toContainEqual(
      expect.objectContaining({ kind: 'event', body: expect.stringContaining('asked for a person') }),
    );
  });

  it('a member’s reply switches to Human, which it does not while they are off', async () => {
    for (const autoReply of [true, false]) {
      const { agent, reviewedPath } = await reviewedShop({ autoReply });
      expect(await agent.get(reviewedPath)).toMatchObject({ handler: autoReply ? 'human' : 'ai' });
    }
  });
});

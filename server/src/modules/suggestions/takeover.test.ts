/** What happens to a draft when things change while it is being made. */
import { describe, expect, it, vi } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop } from '../../testing/assistant';
import * as autoReply from './autoReply';

const server = useServer();
const QUESTION = 'Can I return an item?';
const { mayReplyAlone } = autoReply;

/** A customer asks a reviewed question, and `meanwhile` runs once its draft is written but not yet stored. */
async function interrupt(settings, meanwhile) {
  const shop = await assistedShop(await server.team(), settings);
  await (await shop.ask(QUESTION)).send();
  vi.spyOn(autoReply, 'mayReplyAlone').mockImplementationOnce(async (...given) => {
    const verdict = await mayReplyAlone(...given);
    await meanwhile(shop, `/conversations/${(await shop.agent.get('/conversations')).items[0].id}`);
    return verdict;
  });
  const { suggestion, received } = await shop.ask(QUESTION);
  const kinds = (await received()).map(({ kind }) => kind);
  return { suggestion, received: kinds, cost: (await shop.creditsUsed()) - 1 };
}

describe('with automatic replies on, a draft under way', () => {
  const on = { autoReply: true };

  it('goes out when nothing changes', async () => {
    expect(await interrupt(on, () => undefined)).toEqual({ received: ['ai_reply'], cost: 1 });
  });

  it('acceptance check 7: sends nothing and costs nothing after a switch to Human', async () => {
    const outcome = await interrupt(on, ({ agent }, path) => agent.patch(path, { handler: 'human' }));
    expect(outcome).toEqual({ received: [], cost: 0 });
  });

  it('gives way to a member’s reply', async () => {
    const reply = { kind: 'reply', body: 'I will take this' };
    const outcome = await interrupt(on, ({ agent }, path) => agent.post(`${path}/messages`, reply));
    expect(outcome).toEqual({ received: ['reply'], cost: 0 });
  });

  it('waits for review once they are turned off', async () => {
    const outcome = await interrupt(on, (shop) =>
      shop.manager.patch(shop.assistantPath, { autoReply: false }),
    );
    expect(outcome).toMatchObject({ suggestion: { state: 'pending' }, received: [], cost: 1 });
  });

  it('is made again when its source is deleted', async () => {
    const outcome = await interrupt(on, (shop) =>
      shop.manager.delete(`/knowledge-sources/${shop.sources[0].id}`),
    );
    expect(outcome).toMatchObject({ suggestion: { citations: [] }, received: [], cost: 1 });
  });
});

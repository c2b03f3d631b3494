import { describe, expect, it } from 'vitest';
import { countConversations } from '../modules/conversations';
import { useServer } from '../testing';
import { addSampleChannel, addSampleConversations } from './inbox';
import { sampleShop } from './shop';
import { SAMPLE_THREADS } from './threads';

const server = useServer();

describe("the sample shop's inbox", () => {
  it.each([
    ['a whole team', ['owner', 'manager', 'agent']],
    ['an owner alone', ['owner']],
  ])('fills every chip for %s, with nothing in the future', async (_, roles) => {
    const team = await server.team();
    const members = roles.map((role) => team[role].member);
    const shop = sampleShop(team.scope, members);

    await addSampleConversations(shop, await addSampleChannel(shop));

    expect(Object.values(await countConversations(team.scope, members.at(-1).id))).not.toContain(0);
    const { items } = await team.owner.get('/conversations');
    expect(items).toHaveLength(SAMPLE_THREADS.length);
    expect(Date.parse(items[0].lastMessageAt)).toBeLessThan(Date.now());
  });
});

import { beforeAll, describe, expect, it } from 'vitest';
import { useServer, type Team } from '../../testing';
import { connectWebChat } from '../../testing/webChat';
import { addMessage, openConversation } from '../conversations';
import { createCustomer } from '../customers';
import { SEARCH_PLAN, searchConversations } from './search';

const server = useServer();

/** With these, a handful of conversations takes each way through the search that a million would. */
const PLANS = {
  'reading the list': { ...SEARCH_PLAN, commonHits: 1 },
  'the index': { ...SEARCH_PLAN, commonHits: 1e6 },
  'a read, then the index': { commonHits: 1e6, fewHits: 0, manyHits: 1, readLength: 4 },
};

function write({ run }: Team, body: string) {
  return run(async (tx) => {
    const { id } = await openConversation(tx, { customer: await createCustomer(tx, {}), channel: null });
    await addMessage(tx, id, { kind: 'customer', body });
  });
}

describe.each(Object.entries(PLANS))('search by %s', (_name, plan) => {
  const TEXTS = {
    french: 'Où est ma CRÈME brûlée ?',
    german: 'Die Straße heißt Grünweg',
    greek: 'Η παραγγελία άργησε',
    russian: 'Где мой Заказ?',
    arabic: 'أين طَلَبي',
    hindi: 'मेरा पौधा कहाँ है',
    chinese: '我的iPhone订单还没有发货',
    shuffled: '没有，还没。发票',
    japanese: 'モンステラを返品したいです',
    thai: 'ฉันต้องการคืนสินค้าชิ้นนี้',
    korean: '화분이 깨졌어요',
    symbols: 'Order #1042 is 100% "perfect" 🌿❤️',
    long: `${'x'.repeat(3000)} end`,
  };
  let team: Team;
  beforeAll(async () => {
    team = await server.team();
    for (const text of Object.values(TEXTS)) await write(team, text);
    await write(await server.team(), 'creme brulee in another shop');
  });

  it.each([
    ['brulee creme', 'french'],
    ['crème bru', 'french'],
    ['STRASSE', 'german'],
    ['παραγγελια', 'greek'],
    ['заказ', 'russian'],
    ['طلبي', 'arabic'],
    ['पौधा', 'hindi'],
    ['订单', 'chinese'],
    ['还没有', 'chinese'],
    ['货', 'chinese'],
    ['iphone订', 'chinese'],
    ['返品', 'japanese'],
    ['ﾓﾝｽﾃﾗ', 'japanese'],
    ['คืนสินค้า', 'thai'],
    ['화분', 'korean'],
    ['#1042', 'symbols'],
    ['"perfect" 100%', 'symbols'],
    ['❤', 'symbols'],
  ])('finds %s', async (q, name) => {
    const { items } = await searchConversations(team.scope, { q }, plan);
    expect(items.map(({ preview }) => preview)).toEqual([TEXTS[name]]);
  });

  it.each(['rulee', 'cre brulee', 'creme strasse', '%', '_', 'creme" OR *', "a' | 'b", 'NOT NEAR(', '\\'])(
    'finds nothing for %s',
    async (q) => {
      expect(await searchConversations(team.scope, { q }, plan)).toEqual({ items: [], nextCursor: null });
    },
  );

  it('pages in the order of the list, with no gap or repeat', async () => {
    const shop = await server.team();
    for (let n = 1; n <= 14; n++) await write(shop, `${n % 3 ? 'fern' : 'palm'} ${n}`);
    const { items } = await shop.agent.get('/conversations');

    const found = [];
    let cursor;
    do {
      const page = await searchConversations(shop.scope, { q: 'fern', limit: 2, cursor }, plan);
      found.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(found).toHaveLength(10);
    expect(found).toEqual(items.filter(({ preview }) => preview.startsWith('fern')).map(({ id }) => id));
  });

  it("follows a change to the customer's details", async () => {
    const shop = await server.team();
    await (await connectWebChat(shop)).ask('Hello', { name: 'Inês Duarte', email: 'ines.d@example.com' });
    await write(shop, 'Newer');
    const find = async (q) => (await searchConversations(shop.scope, { q }, plan)).items;
    const [{ customerId, match }] = await find('ines duarte');
    expect(match).toBeUndefined();

    await shop.agent.patch(`/customers/${customerId}`, { name: 'Ana', phone: '+1 (555) 010-0199' });

    const counts = ['duarte', 'ana', 'INES.D@example.com', '555 010', '15550100199'].map(find);
    expect((await Promise.all(counts)).map(({ length }) => length)).toEqual([0, 1, 1, 1, 1]);
  });
});

describe('a search result', () => {
  it('shows the part of the newest message or note that matched', async () => {
    const team = await server.team();
    const { agent } = team;
    const { path } = await (await connectWebChat(team)).ask('Which courier do you use?');
    const body = `${'Nothing to see here. '.repeat(20)}I rang the Courier about it.`;
    await agent.post(`${path}/messages`, { kind: 'note', body });
    await agent.post(`${path}/messages`, { kind: 'reply', body: 'One moment' });

    const { items } = await agent.get('/conversations', { q: 'courier' });

    expect(items).toMatchObject([{ match: { kind: 'note', excerpt: '…I rang the Courier about it.' } }]);
  });

  it("keeps to the other filters, and ignores the thread's own lines", async () => {
    const team = await server.team();
    const { ask } = await connectWebChat(team);
    const [open, done] = [await ask('A fern'), await ask('Another fern')];
    await team.manager.patch(done.path, { status: 'resolved' });
    const find = async (filter) => (await team.agent.get('/conversations', filter)).items.map(({ id }) => id);

    expect(await find({ q: 'fern' })).toEqual([done.id, open.id]);
    expect(await find({ q: 'fern', status: 'resolved' })).toEqual([done.id]);
    expect(await find({ q: 'fern', assignee: 'none' })).toEqual([open.id]);
    expect(await find({ q: 'resolved' })).toEqual([]);
  });
});

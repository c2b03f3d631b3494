import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop } from '../../testing/assistant';
import { shopOf } from '../../testing/shop';
import { createChannel, getChannelRow } from '../channels';
import { addMessage, openConversation } from '../conversations';
import { createCustomer } from '../customers';

const server = useServer();
const INES = 'ines@customer.example';
const FACTS = 'Your order #1001 has shipped. The tracking number is ZX81.';

async function arrange(settings?) {
  const team = await server.team();
  const shop = await assistedShop(team, settings);
  const { addProduct, orderOnline } = shopOf(team);
  const { id } = await orderOnline(await addProduct(), 1, {
    customerEmail: INES,
    shippingAddress: '9 Elm Row',
  });
  await team.manager.patch(`/orders/${id}`, { fulfillment: 'packed' });
  await team.manager.patch(`/orders/${id}`, { fulfillment: 'shipped', trackingNo: 'ZX81' });
  const mailbox = await team.run((tx) => createChannel(tx, { type: 'email', label: 'Help' }));
  await team.manager.patch(shop.assistantPath, { channelIds: [shop.chat.channelId, mailbox.id] });

  async function mail(recipient, body) {
    const { conversationId } = await team.run(async (tx) => {
      const customer = await createCustomer(tx, { email: INES });
      const channel = await getChannelRow(tx, mailbox.id);
      return addMessage(tx, (await openConversation(tx, { customer, channel, recipient })).id, {
        kind: 'customer',
        body,
      });
    });
    return shop.suggestionAt(`/conversations/${conversationId}`);
  }
  return { ...shop, mail };
}

function expectNoFacts({ body, order }) {
  expect(order).toBeNull();
  expect(body).not.toMatch(/ZX81|shipped/);
}

describe('"Where is my order?"', () => {
  it('gets the number, state and tracking when replies go to the order’s own address', async () => {
    const { mail } = await arrange();
    expect(await mail(INES, 'Where is my order?')).toMatchObject({
      body: `Hi,\n\n${FACTS}`,
      order: { number: '1001', isVerified: true },
    });
  });

  it('gets nothing when replies go elsewhere, whatever the customer’s details say', async () => {
    const { mail } = await arrange();
    expectNoFacts(await mail('stranger@customer.example', 'Where is my order #1001?'));
  });

  it('gets nothing in chat for an address alone or a number alone', async () => {
    const { ask } = await arrange();
    expectNoFacts((await ask('Where is my order?', { email: INES })).suggestion);
    expectNoFacts((await ask(`Where is my order? I am ${INES}`)).suggestion);
    expectNoFacts((await ask('Where is my order #1001?')).suggestion);
  });

  it('is answered in chat for both, marked unverified and with no address', async () => {
    const { ask } = await arrange();
    const { send, sayMore } = await ask('Where is my order?');
    await send();

    expect(await sayMore('It is 1001, and Ines@Customer.example')).toMatchObject({
      body: `Hi,\n\n${FACTS}`,
      order: { number: '1001', isVerified: false },
    });
  });

  it.each([
    [2, FACTS],
    [3, 'write to us from the e-mail address you ordered with'],
  ])('after %i misses, answers the right number with "%s"', async (misses, answer) => {
    const { ask } = await arrange();
    const { sayMore } = await ask('Where is my order?', { email: INES });
    for (let miss = 0; miss < misses; miss += 1) expectNoFacts(await sayMore(`Order #${2000 + miss}`));

    expect((await sayMore('Order #1001')).body).toContain(answer);
  });

  it('is never answered automatically, however often its draft was sent', async () => {
    const { ask } = await arrange({ autoReply: true });
    const question = `Where is my order #1001? I am ${INES}. Can I return an item?`;
    await (await ask(question)).send();

    const { suggestion, received } = await ask(question);

    expect(suggestion).toMatchObject({ order: { number: '1001' }, citations: [{ title: 'Returns policy' }] });
    expect(await received()).toEqual([]);
  });
});

import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_KNOWLEDGE } from '../../sample/knowledge';
import { useServer } from '../../testing';
import { assistedShop, SHIPPING } from '../../testing/assistant';

const server = useServer();

describe('the sample shop’s assistant', () => {
  let draftFor;
  beforeAll(async () => {
    const { manager, assistantPath } = await assistedShop(await server.team(), {}, SAMPLE_KNOWLEDGE);
    draftFor = (question) => manager.post(`${assistantPath}/trials`, { question });
  });

  it.each([
    ['Can I return a pot I bought last week?', 'within 30 days of delivery'],
    ['Hi! The ceramic pot I ordered is too big for my shelf. Can I still return it?', 'prepaid return label'],
    ['Can I retrun a plant?', 'within 30 days of delivery'],
    ['When do I get my money back?', 'within 5 working days'],
    ['My monstera arrived with a broken stem :(', 'send us a photo'],
    ['I got the wrong plant', 'ship the right item'],
    ['Can I change the address on my order?', 'until it has shipped'],
    ['how long does shipping take', '3–5 working days'],
    ['Do you ship to Canada?', 'cannot ship abroad'],
    ['How often should I water a pothos?', 'top inch of soil'],
    ['The leaves on my fern are turning yellow, help!', 'too much water'],
    ['is a snake plant safe for my cat', 'toxic if chewed'],
    ['wat r ur opning hours', 'Monday to Friday'],
    ['Can I pay with PayPal?', 'PayPal'],
    ['We want 25 plants for our office, any discount?', '15% off'],
  ])('answers "%s" in the source’s own words', async (question, point) => {
    const { body, citations } = await draftFor(question);
    expect(body).toContain(point);
    expect(SAMPLE_KNOWLEDGE[citations[0].title]).toContain(body.replace('Hi,\n\n', ''));
  });

  it.each(['Do you sell lawn mowers?', 'Are you hiring?', 'What’s the wifi password', '?', '🌿'])(
    'asks for details, and says that no source matched "%s"',
    async (question) => {
      expect(await draftFor(question)).toMatchObject({
        body: expect.stringContaining('more details'),
        citations: [],
        remark: 'No source matched',
      });
    },
  );
});

describe('a draft', () => {
  it('comes from a saved reply too, with the name filled in', async () => {
    const { agent, ask } = await assistedShop(await server.team());
    await agent.post('/saved-replies', {
      title: 'Gift wrap',
      body: 'Hi {customer_name}, we wrap gifts for $2.',
    });

    expect((await ask('Can you gift wrap it?', { name: 'A$&B' })).suggestion).toMatchObject({
      body: 'Hi A$&B, we wrap gifts for $2.',
      citations: [{ sourceKind: 'savedReply' }],
    });
  });

  it('is found when a saved reply says the same as a source', async () => {
    const { agent, ask } = await assistedShop(await server.team());
    await agent.post('/saved-replies', { title: 'Shipping', body: SHIPPING });

    expect((await ask('How long does shipping take?')).suggestion.body).toContain(SHIPPING);
  });

  it('uses only the sources that are linked to the assistant', async () => {
    const { manager, assistantPath, sources, ask } = await assistedShop(await server.team());
    expect((await ask('Can I return a pot?')).suggestion.citations).toHaveLength(1);

    await manager.patch(assistantPath, { sourceIds: sources.slice(1).map(({ id }) => id) });
    expect((await ask('Can I return a pot?')).suggestion.citations).toEqual([]);
  });

  it.each([
    [
      'Was kostet der Versand?',
      'Hallo,\n\nDer Versand kostet 5 Euro und dauert drei Tage.',
      {
        Versand: 'Der Versand kostet 5 Euro und dauert drei Tage.',
        Rückgabe: 'Sie können die Ware innerhalb von 30 Tagen an uns zurückgeben.',
      },
    ],
    [
      '返品できますか',
      '返品は三十日以内にできます。',
      { 返品: '返品は三十日以内にできます。', 送料: '送料は五百円です。' },
    ],
    [
      'Сколько стоит доставка?',
      'Доставка стоит 300 рублей.',
      { Доставка: 'Доставка стоит 300 рублей.', Возврат: 'Товар можно вернуть в течение месяца.' },
    ],
  ])('answers "%s" from sources in that language', async (question, body, pages) => {
    const { ask } = await assistedShop(await server.team(), {}, pages);
    expect((await ask(question)).suggestion.body).toBe(body);
  });
});

import { describe, expect, it } from 'vitest';
import { splitIntoPassages } from './split';

const split = async (text) => (await splitIntoPassages(text)).map(({ heading, text }) => [heading, text]);

describe('a source’s text', () => {
  it('is split under its headings, and a list stays with its introduction', async () => {
    const text =
      '# Returns\nWithin 30 days.\n\n## Labels\nYou need:\n\n- the number\n- the box\n\n# Hours\nWe close at 6.';
    expect(await split(text)).toEqual([
      ['Returns', 'Within 30 days.'],
      ['Returns › Labels', 'You need:\n- the number\n- the box'],
      ['Hours', 'We close at 6.'],
    ]);
  });

  it.each([
    ['on lines of their own', 'Do you ship abroad?\nNo.\nCan I collect?\nYes, at the shop.'],
    ['on one line each', 'Do you ship abroad? No.\nCan I collect? Yes, at the shop.'],
    ['labelled', 'Q: Do you ship abroad?\nA: No.\n\nQ: Can I collect?\nA: Yes, at the shop.'],
    ['numbered', '1. Do you ship abroad?\n\nNo.\n\n2. Can I collect?\n\nYes, at the shop.'],
    [
      'saved on Windows',
      '\uFEFFDo you ship abroad? \r\nNo.\r\n\r\nCan I collect?\r\nYes,\u00a0at the shop.\r\n',
    ],
  ])('gives one passage a question, when questions and answers are %s', async (_how, text) => {
    expect(await split(text)).toEqual([
      ['Do you ship abroad?', 'No.'],
      ['Can I collect?', 'Yes, at the shop.'],
    ]);
  });

  it('loses no word of a paragraph that is too long for one passage', async () => {
    const text = Array.from({ length: 300 }, (_, number) => `This is sentence ${number} of many.`).join(' ');
    const passages = await splitIntoPassages(text);
    expect(passages.length).toBeGreaterThan(5);
    expect(passages.map((passage) => passage.text).join(' ')).toBe(text);
  });

  it('keeps a passage’s key through an edit of the text around and in it', async () => {
    const [before] = await splitIntoPassages('# Returns\nWithin 30 days.');
    const [, after] = await splitIntoPassages('# Hours\nWe close at 6.\n# Returns\nWithin 60 days.');
    expect(after.key).toBe(before.key);
  });
});

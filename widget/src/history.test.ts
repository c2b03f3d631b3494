import { describe, expect, it } from 'vitest';
import { NO_HISTORY, withEarlierPage, withMessages, withNewestPage } from './history';

const numbered = (...seqs: number[]) => seqs.map((seq) => ({ id: `m${seq}`, seq }));
const page = (nextCursor: string | null, ...seqs: number[]) => ({ items: numbered(...seqs), nextCursor });
const known = withEarlierPage(withNewestPage(NO_HISTORY, page('3', 4, 3)), page(null, 2, 1));

describe("a visitor's history", () => {
  it('holds each message once and in order, however often and late it comes', () => {
    expect(withMessages(known, numbered(6, 4, 5, 6)).messages).toEqual(numbered(1, 2, 3, 4, 5, 6));
  });

  it('keeps the earlier pages when a fresh one joins up with them', () => {
    expect(withNewestPage(known, page('4', 5, 4))).toEqual({
      messages: numbered(1, 2, 3, 4, 5),
      cursor: null,
    });
  });

  it('starts again from a fresh page that leaves a gap, keeping what came live meanwhile', () => {
    const history = withNewestPage(withMessages(known, numbered(10)), page('8', 9, 8));

    expect(history).toEqual({ messages: numbered(8, 9, 10), cursor: '8' });
  });
});

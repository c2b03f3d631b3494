import { describe, expect, it } from 'vitest';
import { withRecord } from '../contract/collection';
import { conversations, filterOfChip } from './conversation';

const row = (id: string, minute: number, more = {}) => ({
  id,
  version: 1,
  status: 'open',
  assigneeId: null,
  lastMessageAt: `2026-01-01T10:0${minute}:00.000Z`,
  ...more,
});
const [a, b, c] = [row('a', 7), row('b', 5), row('c', 3)];
const pages = [
  { items: [a, b], nextCursor: 'b' },
  { items: [c], nextCursor: 'c' },
];
const idsAfter = (record, filter = {}) =>
  withRecord(conversations, filter, pages, record).flatMap(({ items }) => items.map(({ id }) => id));

describe('a cached inbox, given a changed conversation', () => {
  it('moves it to the top on a new message, and keeps the other rows as they are', () => {
    const changed = row('c', 9, { version: 2 });

    expect(idsAfter(changed)).toEqual(['c', 'a', 'b']);
    expect(withRecord(conversations, {}, pages, changed)[0].items[1]).toBe(a);
  });

  it('ignores a copy that is not newer', () => {
    expect(withRecord(conversations, {}, pages, row('c', 9))).toBe(pages);
  });

  it('drops it from Unassigned once it is assigned or resolved, but not when pending', () => {
    const after = (change) => idsAfter({ ...b, version: 2, ...change }, filterOfChip('unassigned', 'me'));

    expect(after({ assigneeId: 'me' })).toEqual(['a', 'c']);
    expect(after({ status: 'resolved' })).toEqual(['a', 'c']);
    expect(after({ status: 'pending' })).toEqual(['a', 'b', 'c']);
  });

  it('adds one within the loaded pages, and leaves an older one to the next page', () => {
    expect(idsAfter(row('d', 4))).toEqual(['a', 'b', 'd', 'c']);
    expect(idsAfter(row('d', 1))).toEqual(['a', 'b', 'c']);
  });

  it('updates a search result, but never guesses at a new one', () => {
    expect(idsAfter(row('b', 9, { version: 2 }), { q: 'fern' })).toEqual(['b', 'a', 'c']);
    expect(idsAfter(row('d', 9), { q: 'fern' })).toEqual(['a', 'b', 'c']);
  });
});

import { describe, expect, it } from 'vitest';
import { excerpt, foldText } from './text';

describe('foldText', () => {
  it.each([
    ['Crème BRÛLÉE', 'creme brulee'],
    ['Straße', 'STRASSE'],
    ['Łódź Søren', 'lodz soren'],
    ['İSTANBUL ılık', 'istanbul ilik'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['ＡＢＣ１２３', 'abc123'],
    ['ﾊﾟｷﾗ', 'パキラ'],
    ['طَلَب', 'طلب'],
  ])('makes %s equal to %s', (one, other) => {
    expect(foldText(one)).toBe(foldText(other));
  });

  it.each([
    ['パン', 'ハン'],
    ['काम', 'कम'],
  ])('keeps %s apart from %s, whose marks make another word', (one, other) => {
    expect(foldText(one)).not.toBe(foldText(other));
  });
});

describe('excerpt', () => {
  it('gives one line, and never cuts a character in half', () => {
    expect(excerpt(' a\n\n b ', 10)).toBe('a b');
    expect(excerpt('🌿🌿🌿🌿', 3)).toBe('🌿🌿…');
  });
});

import { describe, expect, it } from 'vitest';
import { createScanFilter, manualCode } from './codes';

describe('a manual code', () => {
  it.each([
    [' 12345678 ', '12345678'],
    ['ab12', 'ab12'],
    ['１２３４', '1234'],
    ['9'.repeat(32), '9'.repeat(32)],
  ])('%j is %s', (typed, code) => expect(manualCode.validateSync(typed)).toBe(code));

  it.each(['', '123', '9'.repeat(33), '12 34', 'AB-12'])('%j is refused', (typed) => {
    expect(() => manualCode.validateSync(typed)).toThrow('A code is 4 to 32 digits or letters');
  });
});

describe('the camera', () => {
  const scansOf = (sightings) => {
    const isNew = createScanFilter();
    return sightings.filter(([code, at]) => isNew(code, at)).map(([code]) => code);
  };
  const held = (code, from, frames) =>
    Array.from({ length: frames }, (_, frame) => [code, from + frame * 300]);

  it('counts a code that is held before it once, and again after it was out of sight', () => {
    expect(scansOf([...held('A', 0, 30), ...held('A', 12_000, 30)])).toEqual(['A', 'A']);
  });

  it('counts each of two codes in view once, whichever way a UPC-A is read', () => {
    const sightings = [
      ...held('A', 0, 30),
      ...held('036000291452', 100, 2),
      ...held('0036000291452', 700, 28),
    ];
    expect(scansOf(sightings.sort((a, b) => a[1] - b[1]))).toEqual(['A', '036000291452']);
  });
});

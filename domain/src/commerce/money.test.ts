import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney, MAX_CENTS, moneyText, readMoney } from './money';

describe('a typed amount', () => {
  it.each([
    ['12.5', 'USD', 1250],
    ['12,50', 'USD', 1250],
    ['1,234.50', 'USD', 123_450],
    ['1.234,50', 'EUR', 123_450],
    [' 12 ', 'USD', 1200],
    ['19.99', 'USD', 1999],
    ['.5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['0', 'USD', 0],
    ['$ 4.35', 'USD', 435],
    ['4,35 eur', 'EUR', 435],
    ['1\u202f234,5', 'EUR', 123_450],
    ['1 234', 'EUR', 123_400],
    ['1’234.50', 'CHF', 123_450],
    ['1,234,567', 'USD', 123_456_700],
    ['12,34,567.80', 'INR', 123_456_780],
    ['１２．５', 'USD', 1250],
    ['١٢٫٥', 'EGP', 1250],
    ['1,234', 'JPY', 1234],
    ['1000', 'JPY', 1000],
    ['1.234', 'KWD', 1234],
    ['1,234.5', 'KWD', 1_234_500],
  ])('%j in %s is %i', (typed, currency, cents) => {
    expect(readMoney(typed, currency)).toEqual({ cents });
  });

  it.each([
    ['1,234', 'USD', 'Do you mean 1234 or 1.23? Type it that way.'],
    ['12.500', 'EUR', 'Do you mean 12500 or 12.50? Type it that way.'],
    ['0.125', 'USD', 'USD has only 2 decimals'],
    ['12.5', 'JPY', 'JPY has no decimals'],
    ['99999999999', 'USD', 'That amount is too large'],
    ...['-5', '1e3', 'twelve', '.', '1,2,3', '1.234.50', '1 2', '9'.repeat(100_000)].map((typed) => [
      typed,
      'USD',
      'Type an amount such as 12.50',
    ]),
  ])('is refused with its cause (%#)', (typed, currency, problem) => {
    expect(readMoney(typed, currency)).toEqual({ problem });
  });
});

describe('a shown amount', () => {
  it.each([
    [1000, 'JPY', 'en-US', '¥1,000'],
    [123_450, 'USD', 'en-US', '$1,234.50'],
    [5, 'USD', 'en-US', '$0.05'],
    [123_405, 'EUR', 'de-DE', '1.234,05\u00a0€'],
    [1005, 'KWD', 'en-US', 'KWD\u00a01.005'],
    [MAX_CENTS, 'USD', 'en-US', '$9,999,999,999.99'],
  ])('%i %s in %s is %s', (cents, currency, locale, shown) => {
    expect(formatMoney(cents, currency, locale)).toBe(shown);
  });

  it("has the locale's own digits throughout", () => {
    expect(formatMoney(1205, 'EGP', 'ar-EG')).toContain('١٢٫٠٥');
  });

  it('reads back as the same amount, from a field or as it is shown', () => {
    const amounts = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_CENTS }));
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom('EUR', 'JPY', 'KWD'),
        fc.constantFrom('en-US', 'de-DE'),
        (cents, currency, locale) => {
          expect(readMoney(moneyText(cents, currency), currency)).toEqual({ cents });
          expect(readMoney(formatMoney(cents, currency, locale), currency)).toEqual({ cents });
        },
      ),
      { seed: 5, numRuns: 1000 },
    );
  });
});

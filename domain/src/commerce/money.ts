/** Money is a whole number of the currency's minor unit. It meets text as digits, never as a fraction. */
import { number } from 'yup';
import { wholeNumber } from '../inputs';
import { plainDigits } from './digits';

export const MAX_CENTS = 999_999_999_999;

/** ISO 4217's exceptions to two decimals. `Intl` differs between devices, and stored amounts must not. */
const UNUSUAL_DECIMALS = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
] as const;

export function decimalsOf(currency: string): number {
  return UNUSUAL_DECIMALS.find(([, codes]) => codes.includes(currency))?.[0] ?? 2;
}

/** An amount as a text field holds it, such as `12.50`. */
export function moneyText(cents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(cents).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

function createFormatter(currency: string, locale?: string): (cents: number) => string {
  const decimals = decimalsOf(currency);
  const wholes = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  if (decimals === 0) return (cents) => wholes.format(cents);

  // Hermes formats no decimal strings and has no `formatToParts` on iOS. So the whole units are
  // formatted, and the zeros after their decimal mark are replaced.
  const fractions = new Intl.NumberFormat(locale, { minimumIntegerDigits: decimals, useGrouping: false });
  return (cents) => {
    const [whole, fraction] = moneyText(cents, currency).split('.');
    return wholes.format(Number(whole)).replace(/\p{Nd}+(?=\P{Nd}*$)/u, fractions.format(Number(fraction)));
  };
}

const formatters = new Map<string, (cents: number) => string>();

/** An amount of zero or more as people read it, such as `$1,234.50`. The locale is the device's by default. */
export function formatMoney(cents: number, currency: string, locale?: string): string {
  const key = `${currency} ${locale}`;
  const format = formatters.get(key) ?? createFormatter(currency, locale);
  formatters.set(key, format);
  return format(cents);
}

export type MoneyReading = { cents: number; problem?: undefined } | { cents?: undefined; problem: string };

const MAX_TYPED_LENGTH = 40;
/** Digits in threes, or in India's twos, then perhaps a different mark and decimals. */
const GROUPED = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?=.*\d)(\d*)()(?:[.,](\d*))?$/;

/** Reads an amount as people type it, with a decimal point or comma and any usual grouping. */
export function readMoney(typed: string, currency: string): MoneyReading {
  const decimals = decimalsOf(currency);
  const unreadable = { problem: `Type an amount such as ${moneyText(1250, currency)}` };
  if (typed.trim().length > MAX_TYPED_LENGTH) return unreadable;

  const amount = plainDigits(typed)
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/u, '')
    .replace(/[’\u066c]/g, "'")
    .replace('\u066b', '.')
    .trim();
  const grouped = GROUPED.exec(amount);
  const ungrouped = UNGROUPED.exec(amount);
  if (grouped && ungrouped && decimals === 2) {
    const [, whole = '', , fraction = ''] = ungrouped;
    const small = `${whole}.${fraction.slice(0, 2)}`;
    return { problem: `Do you mean ${whole}${fraction} or ${small}? Type it that way.` };
  }

  const match = decimals === 0 ? (grouped ?? ungrouped) : (ungrouped ?? grouped);
  if (!match) return unreadable;
  const [, whole = '', , fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `${currency} has ${decimals === 0 ? 'no' : `only ${decimals}`} decimals` };
  }
  const cents = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return cents > MAX_CENTS ? { problem: 'That amount is too large' } : { cents };
}

/** The rule for an amount in a request. */
export const minorUnits = (label: string) => wholeNumber(label, 0, MAX_CENTS);

/** The rule for an amount in a text field. It gives minor units. */
export function typedMoney(currency: string) {
  return number()
    .transform((_cast: unknown, typed: unknown) => {
      if (typeof typed !== 'string') return typed;
      return typed.trim() === '' ? undefined : (readMoney(typed, currency).cents ?? NaN);
    })
    .typeError(({ originalValue }) => readMoney(String(originalValue), currency).problem);
}

/** A workspace's currency and time zone. Only the server and the web use these: Hermes lacks parts of `Intl`. */
import { requiredText } from '../inputs';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = requiredText('Time zone', 64).test(
  'timeZone',
  'Time zone must be a name such as Europe/Berlin',
  (value) => !value || isTimeZone(value),
);

export const currencyField = requiredText('Currency', 16)
  .transform((value: unknown) => (typeof value === 'string' ? value.toUpperCase() : value))
  .test(
    'currency',
    'Currency must be a code such as EUR',
    (value) => !value || Intl.supportedValuesOf('currency').includes(value),
  );

export function currencyChoices() {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return Intl.supportedValuesOf('currency').map((value) => ({
    value,
    label: `${value}, ${names.of(value)}`,
  }));
}

/** A zone can have several names and `Intl` lists one, so the name in use is added. */
export function timeZoneChoices(current: string) {
  return [...new Set([current, 'UTC', ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

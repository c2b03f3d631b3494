import { TZDate } from '@date-fns/tz/date';

/** When a date begins in `timeZone`, and when the next one does. A change of the clocks makes that 23 or 25 hours. */
export function dayBounds(day: string, timeZone: string): { start: string; end: string } {
  const date = new Date(day);
  const midnight = (daysOn: number) => {
    const zoned = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + daysOn, timeZone);
    return new Date(zoned.getTime()).toISOString();
  };
  return { start: midnight(0), end: midnight(1) };
}

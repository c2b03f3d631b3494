import { tzOffset } from '@date-fns/tz/tzOffset';
import { dayOf } from '@support/domain';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The clocks may change around midnight, so the offsets of the days before and after are both tried.
 * `TZDate` is no help: it works through the machine's own zone, and errs when those clocks change too.
 */
function firstMoment(utcMidnight: number, timeZone: string): string {
  const day = dayOf(utcMidnight, 'UTC');
  const candidates = [-DAY_MS, DAY_MS]
    .map((shift) => utcMidnight - tzOffset(timeZone, new Date(utcMidnight + shift)) * 60_000)
    .filter((moment) => dayOf(moment, timeZone) >= day);
  return new Date(Math.min(...candidates)).toISOString();
}

/** When a date begins in `timeZone`, and when the next one does: 23 or 25 hours later if the clocks change. */
export function dayBounds(day: string, timeZone: string): { start: string; end: string } {
  const utcMidnight = Date.parse(day);
  return { start: firstMoment(utcMidnight, timeZone), end: firstMoment(utcMidnight + DAY_MS, timeZone) };
}

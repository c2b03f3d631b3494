import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const formatter = (options: Intl.DateTimeFormatOptions) => {
  let format: Intl.DateTimeFormat | undefined;
  return (at: string): string =>
    (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(at));
};

export const formatClock = formatter({ hour: 'numeric', minute: '2-digit' });
export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatWeekday = formatter({ weekday: 'long' });
const formatShortWeekday = formatter({ weekday: 'short' });
const formatDayOfYear = formatter({ day: 'numeric', month: 'short' });

const daysAgo = (at: string) => differenceInCalendarDays(Date.now(), at);

/** "Today", "Yesterday", "Monday" or a date. */
export function formatDay(at: string): string {
  const days = daysAgo(at);
  if (days <= 1) return days <= 0 ? 'Today' : 'Yesterday';
  return days < 7 ? formatWeekday(at) : formatDate(at);
}

export const formatMoment = (at: string): string => `${formatDay(at)}, ${formatClock(at)}`;

/** As short as a list row needs: the time today, otherwise the day. */
export function formatRowTime(at: string): string {
  const days = daysAgo(at);
  if (days <= 0) return formatClock(at);
  if (days < 7) return formatShortWeekday(at);
  return days < 300 ? formatDayOfYear(at) : formatDate(at);
}

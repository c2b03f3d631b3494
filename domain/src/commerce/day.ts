import { text } from '../inputs';

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The date, as `2027-01-31`, on which a moment falls in `timeZone`. */
export function dayOf(moment: string | number, timeZone: string): string {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  calendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

const isDate = (day: string) => /^2\d{3}-\d\d-\d\d$/.test(day) && new Date(day).toJSON()?.startsWith(day);

export const calendarDay = (label: string) =>
  text(label, 10).test(
    'date',
    `${label} must be a date such as 2027-01-31`,
    (day) => day === undefined || Boolean(isDate(day)),
  );

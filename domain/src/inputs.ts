/**
 * The base rules that every input is built from. Left alone, yup turns 123 into a string, takes 1e30
 * as an integer and lets through NUL, which PostgreSQL rejects.
 */
import { array, boolean, number, object, string, type ISchema, type ObjectShape } from 'yup';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
const MAX_INTEGER = 2_000_000_000;

const grouped = (value: number) => value.toLocaleString('en-US');
const uncast = (_cast: unknown, original: unknown) => original;

export function form<Shape extends ObjectShape>(shape: Shape) {
  return object(shape).typeError('Send the fields as a JSON object');
}

/** Text exactly as typed, such as a password. `max` counts characters, not UTF-16 units. */
export function rawText(label: string, max: number) {
  return string()
    .transform(uncast)
    .typeError(`${label} must be text`)
    .nonNullable(`${label} must be text`)
    .test('characters', `${label} holds a character that cannot be stored`, (value) => !value?.includes('\0'))
    .test({
      name: 'max',
      params: { max },
      message: `${label} can be at most ${grouped(max)} characters`,
      test: (value) => !value || value.length <= max || (value.length <= 2 * max && [...value].length <= max),
    });
}

/** Text with the stray spaces around it removed. */
export function text(label: string, max: number) {
  return rawText(label, max).transform((value: unknown) =>
    typeof value === 'string' ? value.trim() : value,
  );
}

/** In a `.partial()` form it may be left out, but still not blanked, which yup's `required` would allow. */
export function requiredText(label: string, max: number) {
  const message = `${label} is required`;
  return text(label, max).defined(message).nonNullable(message).min(1, message);
}

/** Text that may be left out or cleared: blank becomes null. */
export function optionalText(label: string, max: number) {
  return text(label, max)
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable();
}

export function emailAddress(label = 'E-mail') {
  return optionalText(label, 254)
    .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
    .matches(/^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/u, `${label} must look like name@example.com`);
}

export function recordId(label: string) {
  return text(label, 64);
}

export function choice<const Value extends string>(label: string, values: readonly Value[]) {
  const message = `${label} must be one of: ${values.join(', ')}`;
  return string().transform(uncast).typeError(message).nonNullable(message).oneOf(values, message);
}

/** Also takes the digits as text, which is how a query string and a text field hold them. */
export function wholeNumber(label: string, min = 0, max = MAX_INTEGER) {
  const message = `${label} must be a whole number from ${grouped(min)} to ${grouped(max)}`;
  return number()
    .transform((_cast: unknown, original: unknown) => {
      if (typeof original !== 'string') return original;
      const typed = original.normalize('NFKC').trim();
      if (typed === '') return undefined;
      return /^[+-]?\d+$/.test(typed) ? Number(typed) : NaN;
    })
    .typeError(message)
    .nonNullable(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function flag(label: string) {
  return boolean().typeError(`${label} must be true or false`).nonNullable(`${label} must be true or false`);
}

export function listOf<Item>(label: string, item: ISchema<Item>, max: number) {
  return (
    array(item)
      // Cut before the items are checked, so that an enormous list is refused quickly.
      .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
      .typeError(`${label} must be a list`)
      .max(max, `${label} can hold at most ${grouped(max)}`)
  );
}

export const pageFields = { cursor: text('Cursor', 200), limit: wholeNumber('Limit', 1, MAX_PAGE_SIZE) };
export const searchFields = { ...pageFields, q: text('Search', 200) };
export const pageQuery = form(pageFields);
export const searchQuery = form(searchFields);

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

import { expect, it } from 'vitest';
import { internationalNumber, readContact } from './contact';

it.each([
  ['Ines@Example.com', 'ines@example.com', null],
  ['Ines Duarte <ines@example.com>', 'ines@example.com', null],
  ['mailto:ines@example.com', 'ines@example.com', null],
  ['Write to her (ines@example.com).', 'ines@example.com', null],
  ['12345678@example.com, +351 912 345 678', '12345678@example.com', '+351 912 345 678'],
  ['Tel. (202) 555-0143', null, '(202) 555-0143'],
  ['＋８１ ９０ １２３４ ５６７８', null, '+81 90 1234 5678'],
  ['@cafealder on Instagram', null, null],
])('reads the contact %s', (contact, email, phone) => {
  expect(readContact(contact)).toEqual({ email, phone });
});

it.each([
  ['+1 (202) 555–0143', '+12025550143'],
  ['(+351) 912.345.678', '+351912345678'],
  ['0044 (0)20 7946 0000', '+442079460000'],
  ['020 7946 0000', null],
  ['+12', null],
])('dials %s as %s', (phone, number) => {
  expect(internationalNumber(phone)).toBe(number);
});

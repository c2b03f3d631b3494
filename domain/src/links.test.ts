import { expect, it } from 'vitest';
import { splitLinks } from './links';

it.each([
  ['See https://shop.example/a?b=1.', ['https://shop.example/a?b=1']],
  ['(HTTP://shop.example/fern_(plant)), then', ['HTTP://shop.example/fern_(plant)']],
  ['請看https://shop.example/蕨。謝謝', ['https://shop.example/蕨']],
  ['javascript:alert(1) ftp://shop.example www.shop.example', []],
])('finds the links in %s and loses no text', (text, links) => {
  const parts = splitLinks(text);
  expect(parts.filter((part) => part.isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

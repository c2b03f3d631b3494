import type { Part } from './part';

export const pages: Part = { name: 'pages', description: 'pages', inputs: [], build() {} };

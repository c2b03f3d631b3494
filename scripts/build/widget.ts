import type { Part } from './part';

export const widget: Part = { name: 'widget', description: 'widget', inputs: [], build() {} };

import type { Module } from '../../module';

export const suggestionsModule: Module = {};

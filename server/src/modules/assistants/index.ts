import type { Module } from '../../module';

export const assistantsModule: Module = {};

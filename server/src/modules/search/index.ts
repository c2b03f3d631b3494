import type { Module } from '../../module';

export const searchModule: Module = {};

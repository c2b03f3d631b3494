import type { Module } from '../../module';

export const apiKeysModule: Module = {};

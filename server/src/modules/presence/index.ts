import type { Module } from '../../module';

export const presenceModule: Module = {};

import type { Module } from '../../module';

export const overviewModule: Module = {};

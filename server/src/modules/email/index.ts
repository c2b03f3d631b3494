import type { Module } from '../../module';

export const emailModule: Module = {};

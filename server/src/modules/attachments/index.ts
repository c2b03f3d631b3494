import type { Module } from '../../module';

export const attachmentsModule: Module = {};

import type { Module } from '../../module';

export const leadsModule: Module = {};

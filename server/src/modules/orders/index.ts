import type { Module } from '../../module';

export const ordersModule: Module = {};

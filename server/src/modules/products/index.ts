import type { Module } from '../../module';

export const productsModule: Module = {};

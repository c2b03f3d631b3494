import type { Module } from '../../module';

export const deliveryModule: Module = {};

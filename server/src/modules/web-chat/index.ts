import type { Module } from '../../module';

export const webChatModule: Module = {};

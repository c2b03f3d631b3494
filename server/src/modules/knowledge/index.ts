import type { Module } from '../../module';

export const knowledgeModule: Module = {};

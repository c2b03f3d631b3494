import type { Module } from '../../module';

export const onboardingModule: Module = {};

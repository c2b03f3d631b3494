import type { Module } from '../../module';
import { relayPresence } from './relay';

export const presenceModule: Module = { onMemberSocket: relayPresence };

import type { Module } from '../../module';

export { createChannel } from './commands';
export { getChannelRow, type ChannelRow } from './queries';

export const channelsModule: Module = {};

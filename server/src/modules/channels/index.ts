import type { Module } from '../../module';
import { routes } from './routes';

export { channelSaved, createChannel, lockChannel, reportHealth } from './commands';
export { addDriver, driverOf, SendFailure, type ChannelDriver, type Parcel } from './drivers';
export { findChannelAnywhere, getChannelRow, listEnabledChannels, type ChannelRow } from './queries';
export { hasReceipt, takeReceipt } from './receipts';
export { findSettings, getCredentials, getSettings, saveSettings } from './settings';

export const channelsModule: Module = { routes };

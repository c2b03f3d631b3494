import type { Screens } from '../../navigation/params';

export type ChannelParams = Record<never, never>;

export const channelScreens: Screens<ChannelParams> = {};

import type { Screens } from '../../navigation/params';
import { ChannelScreen } from './ChannelScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { webScreens } from './webRoutes';
import type { WebChannelParams } from './webParams';

type EverywhereParams = {
  Channels: undefined;
  Channel: { id: string };
};

export type ChannelParams = EverywhereParams & WebChannelParams;

const permission = 'channels.manage';

export const channelScreens: Screens<EverywhereParams> = {
  Channels: {
    path: 'channels',
    title: 'Channels',
    component: ChannelsScreen,
    permission,
    menu: { group: 'Support', icon: 'git-network-outline' },
  },
  Channel: { path: 'channels/:id', title: 'Channel', component: ChannelScreen, permission },
  ...webScreens,
};

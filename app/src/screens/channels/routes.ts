import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';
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
    component: secondary('ChannelsScreen'),
    permission,
    menu: { group: 'Support', icon: 'git-network-outline' },
  },
  Channel: { path: 'channels/:id', title: 'Channel', component: secondary('ChannelScreen'), permission },
  ...webScreens,
};

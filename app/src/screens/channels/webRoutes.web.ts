import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary.web';
import { CONNECT_PATH, settingsPath, type WebChannelParams } from './webParams';

const permission = 'channels.manage';

export const webScreens: Screens<WebChannelParams> = {
  ConnectChannel: {
    path: CONNECT_PATH,
    title: 'Connect a channel',
    component: secondary('ConnectChannelScreen'),
    permission,
  },
  ChannelSettings: {
    path: settingsPath(':id'),
    title: 'Channel settings',
    component: secondary('ChannelSettingsScreen'),
    permission,
  },
};

import type { Screens } from '../../navigation/params';
import { ChannelSettingsScreen } from './ChannelSettingsScreen';
import { ConnectChannelScreen } from './ConnectChannelScreen';
import { CONNECT_PATH, settingsPath, type WebChannelParams } from './webParams';

const permission = 'channels.manage';

export const webScreens: Screens<WebChannelParams> = {
  ConnectChannel: {
    path: CONNECT_PATH,
    title: 'Connect a channel',
    component: ConnectChannelScreen,
    permission,
  },
  ChannelSettings: {
    path: settingsPath(':id'),
    title: 'Channel settings',
    component: ChannelSettingsScreen,
    permission,
  },
};

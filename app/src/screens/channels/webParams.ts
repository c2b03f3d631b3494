/** The screens that only the web build has. */
export type WebChannelParams = {
  ConnectChannel: undefined;
  ChannelSettings: { id: string };
};

export const CONNECT_PATH = 'channels/connect';
export const settingsPath = (id: string) => `channels/${id}/settings`;

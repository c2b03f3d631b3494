export { ChannelSettingsScreen } from './channels/ChannelSettingsScreen';
export { ConnectChannelScreen } from './channels/ConnectChannelScreen';
export { ApiKeysScreen } from './orders/ApiKeysScreen';
export * from './secondaryScreens';
export { InviteScreen } from './workspace/InviteScreen';
export { MemberScreen } from './workspace/MemberScreen';
export { NewWorkspaceScreen } from './workspace/NewWorkspaceScreen';
export { WorkspaceSettingsScreen } from './workspace/WorkspaceSettingsScreen';

import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';
import { MEMBERS_PATH, type WebWorkspaceParams } from './webParams';
import { webWorkspaceScreens } from './webRoutes';

export type WorkspaceParams = WebWorkspaceParams & {
  Activity: undefined;
  Members: undefined;
  Billing: undefined;
  Settings: undefined;
  Password: undefined;
};

const group = 'Workspace';

export const workspaceScreens: Screens<WorkspaceParams> = {
  Activity: {
    path: 'activity',
    title: 'Activity',
    component: secondary('ActivityScreen'),
    permission: 'activity.read',
    menu: { group, icon: 'pulse-outline' },
  },
  Members: {
    path: MEMBERS_PATH,
    title: 'Members',
    component: secondary('MembersScreen'),
    permission: 'members.view',
    menu: { group, icon: 'people-outline' },
  },
  ...webWorkspaceScreens,
  Billing: {
    path: 'billing',
    title: 'Billing status',
    component: secondary('BillingScreen'),
    permission: 'billing.read',
    menu: { group, icon: 'card-outline' },
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    component: secondary('SettingsScreen'),
    permission: 'workspace.read',
    menu: { group, icon: 'settings-outline' },
  },
  Password: {
    path: 'settings/password',
    title: 'Change password',
    component: secondary('PasswordScreen'),
    permission: 'workspace.read',
  },
};

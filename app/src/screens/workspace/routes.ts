import type { Screens } from '../../navigation/params';
import { ActivityScreen } from './ActivityScreen';
import { BillingScreen } from './BillingScreen';
import { MembersScreen } from './MembersScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';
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
    component: ActivityScreen,
    permission: 'activity.read',
    menu: { group, icon: 'pulse-outline' },
  },
  Members: {
    path: MEMBERS_PATH,
    title: 'Members',
    component: MembersScreen,
    permission: 'members.view',
    menu: { group, icon: 'people-outline' },
  },
  ...webWorkspaceScreens,
  Billing: {
    path: 'billing',
    title: 'Billing status',
    component: BillingScreen,
    permission: 'billing.read',
    menu: { group, icon: 'card-outline' },
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    component: SettingsScreen,
    permission: 'workspace.read',
    menu: { group, icon: 'settings-outline' },
  },
  Password: {
    path: 'settings/password',
    title: 'Change password',
    component: PasswordScreen,
    permission: 'workspace.read',
  },
};

import type { Screens } from '../../navigation/params';
import { ActivityScreen } from './ActivityScreen';
import { BillingScreen } from './BillingScreen';
import { MembersScreen } from './MembersScreen';
import { SettingsScreen } from './SettingsScreen';

export type WorkspaceParams = {
  Activity: undefined;
  Members: undefined;
  Billing: undefined;
  Settings: undefined;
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
    path: 'members',
    title: 'Members',
    component: MembersScreen,
    permission: 'activity.read',
    menu: { group, icon: 'people-outline' },
  },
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
};

import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary.web';
import { MEMBERS_PATH, WORKSPACE_SETTINGS_PATH, type WebWorkspaceParams } from './webParams';

const permission = 'workspace.manage';

export const webWorkspaceScreens: Screens<WebWorkspaceParams> = {
  WorkspaceSettings: {
    path: WORKSPACE_SETTINGS_PATH,
    title: 'Manage workspace',
    component: secondary('WorkspaceSettingsScreen'),
    permission,
    menu: { group: 'Workspace', icon: 'storefront-outline' },
  },
  NewWorkspace: {
    path: 'new-workspace',
    title: 'New workspace',
    component: secondary('NewWorkspaceScreen'),
    permission,
  },
  Invite: {
    path: `${MEMBERS_PATH}/invite`,
    title: 'Invite a member',
    component: secondary('InviteScreen'),
    permission,
  },
  Member: { path: `${MEMBERS_PATH}/:id`, title: 'Member', component: secondary('MemberScreen'), permission },
};

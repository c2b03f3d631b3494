import type { Screens } from '../../navigation/params';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';
import { NewWorkspaceScreen } from './NewWorkspaceScreen';
import { MEMBERS_PATH, WORKSPACE_SETTINGS_PATH, type WebWorkspaceParams } from './webParams';
import { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen';

const permission = 'workspace.manage';

export const webWorkspaceScreens: Screens<WebWorkspaceParams> = {
  WorkspaceSettings: {
    path: WORKSPACE_SETTINGS_PATH,
    title: 'Manage workspace',
    component: WorkspaceSettingsScreen,
    permission,
    menu: { group: 'Workspace', icon: 'storefront-outline' },
  },
  NewWorkspace: { path: 'new-workspace', title: 'New workspace', component: NewWorkspaceScreen, permission },
  Invite: { path: `${MEMBERS_PATH}/invite`, title: 'Invite a member', component: InviteScreen, permission },
  Member: { path: `${MEMBERS_PATH}/:id`, title: 'Member', component: MemberScreen, permission },
};

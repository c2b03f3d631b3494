/** The screens that only the web build has. */
export type WebWorkspaceParams = {
  WorkspaceSettings: undefined;
  NewWorkspace: undefined;
  Invite: undefined;
  Member: { id: string };
};

export const WORKSPACE_SETTINGS_PATH = 'workspace';
export const MEMBERS_PATH = 'members';

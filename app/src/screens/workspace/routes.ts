import type { Screens } from '../../navigation/params';

export type WorkspaceParams = Record<never, never>;

export const workspaceScreens: Screens<WorkspaceParams> = {};

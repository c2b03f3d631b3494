import type { Screens } from '../../navigation/params';
import type { WebWorkspaceParams } from './webParams';

/** A workspace is managed on the web, so a phone has none of those screens. */
export const webWorkspaceScreens = {} as Screens<WebWorkspaceParams>;

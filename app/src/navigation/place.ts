import type { InitialState } from '@react-navigation/native';

const OVERVIEW: InitialState = { routes: [{ name: 'Tabs' }] };

let last: { owner: string; state: InitialState | undefined } | undefined;

/** `owner` names the user and the workspace. */
export function rememberPlace(owner: string, state: InitialState | undefined): void {
  last = { owner, state };
}

/**
 * Where the navigator opens: at the app's link the first time, back on the same screen after a session
 * expired, and on Overview for another user or workspace.
 */
export function startingState(owner: string): InitialState | undefined {
  if (!last) return undefined;
  return last.owner === owner ? last.state : OVERVIEW;
}

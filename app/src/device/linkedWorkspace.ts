/** The workspace that the app's link names. Only links to the web workspace name one. */
export function linkedWorkspaceId(): string | null {
  return null;
}

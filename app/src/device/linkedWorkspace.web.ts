export function linkedWorkspaceId(): string | null {
  return new URLSearchParams(location.search).get('workspace');
}

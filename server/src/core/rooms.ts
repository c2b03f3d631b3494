import type { Permission } from '@support/domain';

/** Names of the Socket.IO rooms that a member's socket is in. */
export const rooms = {
  audience: (workspaceId: string, permission: Permission) => `${workspaceId}:${permission}`,
  workspace: (workspaceId: string) => `workspace:${workspaceId}`,
  member: (memberId: string) => `member:${memberId}`,
  session: (sessionId: string) => `session:${sessionId}`,
};

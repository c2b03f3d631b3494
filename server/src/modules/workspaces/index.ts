import { workspaceApi, type Role } from '@support/domain';
import { command, query, userRoute } from '../../http';
import { periodically } from '../../jobs';
import type { Module } from '../../module';
import { updateWorkspace } from './commands';
import { renewDueCredits } from './credits';
import { listMemberships } from './queries';

export { createWorkspace, workspaceChanged } from './commands';
export { spendCredit } from './credits';
export { admitMember, getWorkspace, listMemberships } from './queries';

export const workspacesModule: Module = {
  routes: [
    userRoute(workspaceApi.list, listMemberships),
    query(workspaceApi.get, ({ workspace, actor, standing }) =>
      Promise.resolve({ ...workspace, memberId: actor.id, role: standing.role as Role }),
    ),
    command(workspaceApi.update, (tx, { body }) => updateWorkspace(tx, body)),
  ],
  start: periodically(60_000, renewDueCredits),
};

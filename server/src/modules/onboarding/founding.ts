import { workspaceApi, type BodyOf, type Member, type Workspace } from '@support/domain';
import { forbidden, runCommand, scopeOf, type Tx } from '../../core';
import { newId } from '../../db';
import { once, userRoute } from '../../http';
import { addMember } from '../members';
import { createWorkspace, listMemberships } from '../workspaces';

export async function foundWorkspace(
  tx: Tx,
  userId: string,
  input: BodyOf<typeof workspaceApi.create>,
): Promise<{ workspace: Workspace; owner: Member }> {
  const workspace = await createWorkspace(tx, input);
  return { workspace, owner: await addMember(tx, userId, 'owner') };
}

/** Only for owners, since an owner can invite anyone onto the server. */
export const createWorkspaceRoute = userRoute(workspaceApi.create, async (caller, { body, request }) => {
  const { items } = await listMemberships(caller);
  if (!items.some(({ role }) => role === 'owner')) throw forbidden('Only an owner can create a workspace');

  const attempt = { endpoint: workspaceApi.create, request, callerId: caller.user.id };
  return runCommand(scopeOf(caller, newId()), (tx) =>
    once(tx, attempt, async () => {
      const { workspace, owner } = await foundWorkspace(tx, caller.user.id, body);
      return { ...workspace, memberId: owner.id, role: owner.role };
    }),
  );
});

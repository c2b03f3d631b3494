import type { Member, Role, Workspace } from '@support/domain';
import { runCommand, scopeOf, type Scope, type Tx } from '../core';
import { newId } from '../db';
import { createUser, openSession } from '../modules/auth';
import { addMember } from '../modules/members';
import { createWorkspace } from '../modules/workspaces';
import type { RunningServer } from '../server';
import { listen, TestClient } from './client';

/** A signed-in member. Paths are below their workspace; `root` reaches the others. */
export class TestMember extends TestClient {
  readonly root: TestClient;

  constructor(
    origin: string,
    token: string,
    readonly member: Member,
  ) {
    super(`${origin}/workspaces/${member.workspaceId}`, token);
    this.root = new TestClient(origin, token);
  }

  listen() {
    return listen(this.root.baseUrl, { token: this.token, workspaceId: this.member.workspaceId });
  }
}

export interface Team extends Record<Role, TestMember> {
  workspaceId: string;
  scope: Scope;
  /** Runs a command as the system, to arrange what no route does. */
  run<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

export type TeamSettings = Partial<Pick<Workspace, 'name' | 'currency' | 'timeZone'>>;

export async function createTeam(server: RunningServer, settings: TeamSettings = {}): Promise<Team> {
  const scope = scopeOf(server, newId());
  const { workspaceId } = scope;

  return runCommand(scope, async (tx) => {
    await createWorkspace(tx, { name: 'Test shop', currency: 'USD', timeZone: 'UTC', ...settings });
    const join = async (name: string, role: Role) => {
      const user = await createUser(tx, { name, email: `${role}@${workspaceId}.example` });
      return new TestMember(server.url, await openSession(tx, user.id), await addMember(tx, user.id, role));
    };
    return {
      workspaceId,
      scope,
      run: (work) => runCommand(scope, work),
      owner: await join('Olive', 'owner'),
      manager: await join('Milo', 'manager'),
      agent: await join('Ada', 'agent'),
    };
  });
}

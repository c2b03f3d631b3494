import type { Member } from '@support/domain';
import { runCommand, scopeOf, type Scope, type Tx } from '../core';

/** Fern & Field sells house plants, pots and plant care. Its people and addresses are made up. */
export interface SampleShop {
  scope: Scope;
  /** The owner first. A newly set-up workspace has no one else. */
  team: Member[];
  /** Runs a command as if `member`, or else the system, had given it some minutes ago. */
  at<Result>(minutesAgo: number, work: (tx: Tx) => Promise<Result>, member?: Member): Promise<Result>;
}

export function sampleShop(scope: Scope, team: Member[]): SampleShop {
  const start = Date.now();
  return {
    scope,
    team,
    at: (minutesAgo, work, member) =>
      runCommand(
        scopeOf(scope, scope.workspaceId, member && { kind: 'member', id: member.id, name: member.name }),
        work,
        new Date(start - minutesAgo * 60_000).toISOString(),
      ),
  };
}

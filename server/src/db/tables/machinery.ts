import type { Json, WorkspaceRow } from './columns';

export interface MachineryTables {
  /** While a job is claimed, `runAt` is when its lease ends. */
  jobs: WorkspaceRow & {
    kind: string;
    payload: Json<unknown>;
    runAt: string;
    attempts: number;
    isClaimed: boolean;
  };
  idempotencyKeys: { id: string; fingerprint: string; result: string | null; expiresAt: string };
  files: WorkspaceRow & { mimeType: string; bytes: Buffer };
}

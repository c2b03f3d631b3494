import type { Generated } from 'kysely';
import type { ActivityEvent, Feature, Role, User, Workspace } from '@support/domain';
import type { Json, RecordRow } from './columns';

export interface AccountTables {
  /** A user with no password, such as the stand-in's, cannot use the sign-in page. */
  users: User & { passwordHash: string | null };
  sessions: { id: string; userId: string; tokenHash: string; pushToken: string | null; expiresAt: string };
  workspaces: Omit<Workspace, 'version' | 'enabledFeatures'> & {
    version: Generated<number>;
    enabledFeatures: Json<Feature[]>;
  };
  members: RecordRow<{ userId: string; role: Role; notifyNewOrders: boolean }>;
  activity: RecordRow<ActivityEvent>;
}

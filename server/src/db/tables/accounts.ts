import type { Generated } from 'kysely';
import type { ActivityEvent, Feature, Invitation, Role, User, Workspace } from '@support/domain';
import type { Json, RecordRow } from './columns';

export interface AccountTables {
  /** A user with no password, such as the stand-in's, cannot use the sign-in page. */
  users: User & { passwordHash: string | null };
  sessions: { id: string; userId: string; tokenHash: string; pushToken: string | null; expiresAt: string };
  /** `id` is the code's hash. */
  oneTimeCodes: {
    id: string;
    purpose: 'setUp' | 'welcome' | 'signIn';
    userId: string | null;
    codeChallenge: string | null;
    expiresAt: string;
  };
  /** `id` is a keyed hash of the account or network address whose wrong passwords are counted. */
  passwordAttempts: { id: string; count: number; expiresAt: string };
  workspaces: Omit<Workspace, 'version' | 'enabledFeatures'> & {
    version: Generated<number>;
    enabledFeatures: Json<Feature[]>;
  };
  members: RecordRow<{ userId: string; role: Role; notifyNewOrders: boolean }>;
  invitations: RecordRow<Invitation & { inviterId: string; tokenHash: string }>;
  activity: RecordRow<ActivityEvent>;
}

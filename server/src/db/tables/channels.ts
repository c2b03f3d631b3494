import type { Json, WorkspaceRow } from './columns';

export interface ChannelTables {
  /** `id` is the channel's. The secret is a mailbox's password or a gateway's signing secret. */
  channelSettings: WorkspaceRow & { settings: Json<object>; sealedSecret: string };
  /** Replies that wait for their channel. `id` is the message's. */
  outbox: WorkspaceRow & {
    channelId: string;
    conversationId: string;
    seq: number;
    /** Behind another reply of its conversation, ready for a free lane, or under way as a job. */
    stage: 'behind' | 'ready' | 'underWay';
  };
  /** What a channel has already brought in. `id` is a hash of the channel's id and the item's own. */
  receipts: { id: string; channelId: string };
  /** How far a mailbox has been read, and by which server. `id` is the channel's. */
  mailboxes: WorkspaceRow & {
    /** New whenever a member changes the channel, which ends the reading under way. */
    revision: string;
    /** Mail that arrived before this is never looked at. */
    since: string;
    uidValidity: string;
    lastUid: number;
    heldBy: string | null;
    heldUntil: string | null;
  };
  /** The Message-ID and References of a message that was a mail. `id` is the message's. */
  mailHeaders: WorkspaceRow & {
    conversationId: string;
    seq: number;
    mailId: string;
    subject: string | null;
    ancestors: Json<string[]>;
    isOurs: boolean;
  };
}

import type { Generated } from 'kysely';
import type { Attachment, Channel, Conversation, Customer, Message, SavedReply } from '@support/domain';
import type { Json, RecordRow, WorkspaceRow } from './columns';

export interface InboxTables {
  /** `assistantId` is the channel's one enabled assistant. */
  channels: RecordRow<Pick<Channel, 'type' | 'label' | 'status' | 'statusReason'>> & {
    assistantId: string | null;
  };
  customers: RecordRow<Customer>;
  conversations: RecordRow<Omit<Conversation, 'customer' | 'match'>> & {
    /** Where replies go, fixed when the conversation opens: editing the customer never redirects them. */
    recipient: string | null;
    lastSeq: number;
  };
  /** A bucket's count is the sum of its rows. */
  conversationTallies: WorkspaceRow & { bucket: string; total: number };
  messages: RecordRow<Omit<Message, 'attachments'>> & {
    attachments: Json<Attachment[]>;
    original: string | null;
  };
  /** One for each message or note, and one with `seq` 0 for the customer's details and the subject. */
  searchEntries: { id: Generated<number>; conversationId: string; seq: number; terms: string };
  attachments: WorkspaceRow & {
    conversationId: string;
    /** Null until a message carries it. */
    messageId: string | null;
    uploaderId: string;
    details: Json<Attachment>;
    fileId: string;
    thumbnailId: string | null;
    createdAt: string;
  };
  visitors: WorkspaceRow & {
    channelId: string;
    tokenHash: string;
    name: string | null;
    email: string | null;
    /** Reserved at once, so that a socket or an upload can come before the first message. */
    conversationId: string;
    hasWritten: boolean;
    burstStartedAt: string;
    burstSize: number;
  };
  savedReplies: RecordRow<SavedReply> & { searchText: string };
}

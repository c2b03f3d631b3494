import type { Attachment, Channel, Conversation, Customer, Message, SavedReply } from '@support/domain';
import type { Json, RecordRow } from './columns';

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
  messages: RecordRow<Omit<Message, 'attachments'>> & {
    attachments: Json<Attachment[]>;
    original: string | null;
  };
  savedReplies: RecordRow<SavedReply> & { searchText: string };
}

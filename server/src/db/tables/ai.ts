import type {
  AiSuggestion,
  Assistant,
  Citation,
  CitedOrder,
  Drafting,
  KnowledgeSource,
} from '@support/domain';
import type { Json, RecordRow, WorkspaceRow } from './columns';

export interface AiTables {
  knowledgeSources: RecordRow<KnowledgeSource>;
  /** A source's bulk, kept apart so that lists never read it. `id` is the source's. */
  knowledgeTexts: WorkspaceRow & {
    content: string;
    passages: Json<{ key: string; heading: string | null; text: string }[]>;
  };
  assistants: RecordRow<Omit<Assistant, 'sourceIds' | 'channelIds'>> & {
    sourceIds: Json<string[]>;
    channelIds: Json<string[]>;
  };
  suggestions: RecordRow<Omit<AiSuggestion, 'citations' | 'order'>> & {
    citations: Json<Citation[]>;
    order: Json<CitedOrder | null>;
    assistantId: string;
    /** What the customer asked. */
    question: string;
    /** The part of `body` that a reply must keep to count as the same answer. */
    answer: string;
    /** What a member did with it. Null while it waits, and when it was only retired. */
    review: 'used' | 'discarded' | null;
  };
  /** What the drafter keeps about one conversation. `id` is the conversation's. */
  draftings: RecordRow<Drafting> & {
    /** The customer's latest message. A draft for an earlier one is dropped. */
    messageId: string | null;
    /** When each unrequested draft of the last hour was charged. */
    chargedAt: Json<string[]>;
    /** The pairs of order number and address that found no order. */
    orderMisses: Json<string[]>;
  };
  /** A reviewed question. `id` is its suggestion's. */
  examples: WorkspaceRow & {
    assistantId: string;
    sourceId: string;
    passageId: string;
    question: string;
    outcome: 'sentUnedited' | 'sentEdited' | 'discarded';
  };
}

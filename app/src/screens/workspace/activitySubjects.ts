import type { ActivityEvent, ActivitySubject } from '@support/domain';
import type { IconName } from '../../components/ui';
import type { StackParams } from '../../navigation/params';

interface Subject {
  icon: IconName;
  screen: keyof StackParams;
  /** The screen shows all of them, and takes no id. */
  isList?: boolean;
}

const SUBJECTS: Record<ActivitySubject, Subject> = {
  conversation: { icon: 'chatbubble-outline', screen: 'Conversation' },
  savedReply: { icon: 'flash-outline', screen: 'SavedReply' },
  product: { icon: 'pricetag-outline', screen: 'Product' },
  order: { icon: 'receipt-outline', screen: 'Order' },
  lead: { icon: 'person-add-outline', screen: 'Lead' },
  knowledgeSource: { icon: 'book-outline', screen: 'KnowledgeSource' },
  assistant: { icon: 'sparkles-outline', screen: 'Assistant' },
  channel: { icon: 'git-network-outline', screen: 'Channel' },
  member: { icon: 'people-outline', screen: 'Members', isList: true },
  apiKey: { icon: 'key-outline', screen: 'ApiKeys', isList: true },
  workspace: { icon: 'storefront-outline', screen: 'WorkspaceSettings', isList: true },
};

/** An entry's icon and the screen behind it. One from a newer server, or about a deleted record, has no screen. */
export function describeEntry({ type, targetId }: ActivityEvent) {
  const [name, happened] = type.split('.');
  const subject: Subject | undefined = SUBJECTS[name as ActivitySubject];
  const target =
    subject && happened !== 'deleted'
      ? { screen: subject.screen, params: subject.isList ? undefined : { id: targetId } }
      : undefined;
  return { icon: subject?.icon ?? 'pulse-outline', target };
}

import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';
import { ConversationScreen } from './ConversationScreen';

export type InboxParams = {
  Conversation: { id: string };
  Customer: { conversationId: string };
};

const inInbox = { permission: 'conversations.work', area: 'Inbox' } as const;

export const inboxScreens: Screens<InboxParams> = {
  Conversation: {
    path: 'conversations/:id',
    title: 'Conversation',
    component: ConversationScreen,
    ...inInbox,
  },
  Customer: {
    path: 'conversations/:conversationId/customer',
    title: 'Customer',
    component: secondary('CustomerScreen'),
    ...inInbox,
  },
};

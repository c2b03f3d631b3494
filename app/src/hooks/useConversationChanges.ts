import { useEffect, useEffectEvent, useState } from 'react';
import { conversationApi, conversations, type Conversation, type ConversationChange } from '@support/domain';
import { showToast } from '../stores/feedback';
import { useCommand } from './useCommand';
import { useIsOnline } from './useConnection';

/** Changes a conversation, showing each change at once and taking it back if the server refuses. */
export function useConversationChanges(conversation: Conversation, isInView: boolean) {
  const update = useCommand(conversationApi.update, conversations);
  const isOnline = useIsOnline();
  const [unconfirmed, setUnconfirmed] = useState<ConversationChange[]>([]);
  const params = { id: conversation.id };

  async function change(body: ConversationChange): Promise<boolean> {
    const { status } = conversation;
    setUnconfirmed((changes) => [...changes, body]);
    const isDone = (await update.attempt({ params, body })) !== undefined;
    setUnconfirmed((changes) => changes.filter((other) => other !== body));

    if (isDone && body.status === 'resolved') {
      showToast({
        text: 'Conversation resolved',
        action: { label: 'Undo', onPress: () => void change({ status }) },
      });
    }
    return isDone;
  }

  // On opening and on each new message, but not on the mark itself, which a member may set on purpose.
  const markRead = useEffectEvent(() => {
    if (conversation.unread) update.run({ params, body: { unread: false } }).catch(() => undefined);
  });
  useEffect(() => {
    if (isInView && isOnline) markRead();
  }, [isInView, isOnline, conversation.lastMessageAt]);

  return {
    shown: unconfirmed.reduce<Conversation>((shown, patch) => ({ ...shown, ...patch }), conversation),
    change,
  };
}

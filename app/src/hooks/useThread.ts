import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { messages, type Message } from '@support/domain';
import type { ListState } from '../components/ui';
import { dropOutgoing, useOutbox, useSendingIds, type Outgoing } from '../stores/outbox';
import { useAccount } from '../stores/session';
import { useMembership } from './useMembership';
import { useList } from './useServerData';

/** A message from the outbox has no place in the server's sequence yet. */
const UNSTORED = 0;

function asMessage(
  outgoing: Outgoing,
  isSending: boolean,
  author: Pick<Message, 'authorId' | 'authorName'>,
): Message {
  return {
    ...outgoing,
    ...author,
    version: 0,
    seq: UNSTORED,
    sendState: isSending ? 'sending' : 'failed',
    failureReason: isSending ? null : (outgoing.failureReason ?? 'Sending was interrupted'),
    isAutomatic: false,
    hasOriginal: false,
  };
}

/** A conversation's messages, newest first, with those of this device that the server does not have yet. */
export function useThread(conversationId: string): ListState<Message> {
  const stored = useList(messages, { conversationId });
  const outgoing = useOutbox(
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );
  const sendingIds = useSendingIds();
  const authorId = useMembership((membership) => membership.memberId);
  const authorName = useAccount(({ user }) => user?.name ?? null);

  // The server may have stored a message whose answer was lost.
  useEffect(() => {
    for (const { id } of outgoing) if (stored.data?.some((message) => message.id === id)) dropOutgoing(id);
  }, [outgoing, stored.data]);

  const data = useMemo(() => {
    const unstored = outgoing
      .filter(({ id }) => !stored.data?.some((message) => message.id === id))
      .map((item) => asMessage(item, sendingIds.includes(item.id), { authorId, authorName }));
    return unstored.length === 0 ? stored.data : [...unstored.reverse(), ...(stored.data ?? [])];
  }, [outgoing, stored.data, sendingIds, authorId, authorName]);

  return { ...stored, data };
}

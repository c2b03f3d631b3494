import { create } from 'zustand';
import { messageApi, messages, type Attachment, type ComposerMode } from '@support/domain';
import { isRefusal, messageOf } from '../api/errors';
import type { Connection } from './connection';
import { deviceStore } from './deviceStore';

/** A message that the server is not yet known to have. Its id stays the same through every try. */
export interface Outgoing {
  id: string;
  conversationId: string;
  kind: ComposerMode;
  body: string;
  attachments: Attachment[];
  suggestionId?: string;
  createdAt: string;
  failureReason?: string;
}

export const useOutbox = deviceStore<{ items: Outgoing[] }>('outbox', { items: [] });

/** Not stored: after a restart, whatever is still in the outbox has failed, and waits for Retry. */
export const useSendingIds = create<string[]>(() => []);

/** The latest send of each conversation. The next waits for it, so that they arrive in order. */
const latestSends = new Map<string, Promise<void>>();

function editOutbox(edit: (items: Outgoing[]) => Outgoing[]): void {
  useOutbox.setState(({ items }) => ({ items: edit(items) }));
}

export function dropOutgoing(id: string): void {
  const isListed = useOutbox.getState().items.some((item) => item.id === id);
  if (isListed) editOutbox((items) => items.filter((item) => item.id !== id));
}

async function deliver({ client, cache, refresh }: Connection, outgoing: Outgoing): Promise<void> {
  const { id, conversationId, kind, body, suggestionId } = outgoing;
  const attachmentIds = outgoing.attachments.map((attachment) => attachment.id);
  try {
    const args = { params: { conversationId }, body: { id, kind, body, attachmentIds, suggestionId } };
    cache.put(messages, await client.call(messageApi.create, args, id));
    dropOutgoing(id);
  } catch (error) {
    const failed = { ...outgoing, failureReason: messageOf(error) };
    editOutbox((items) => items.map((item) => (item.id === id ? failed : item)));
    if (isRefusal(error) && error.status === 403) void refresh();
  } finally {
    useSendingIds.setState((ids) => ids.filter((sending) => sending !== id), true);
  }
}

/** Sends a new message, or tries one from the outbox again. */
export function sendOutgoing(connection: Connection, outgoing: Outgoing): void {
  const { id, conversationId } = outgoing;
  if (useSendingIds.getState().includes(id)) return;

  useSendingIds.setState((ids) => [...ids, id], true);
  editOutbox((items) => (items.some((item) => item.id === id) ? items : [...items, outgoing]));
  const previous = latestSends.get(conversationId) ?? Promise.resolve();
  latestSends.set(
    conversationId,
    previous.then(() => deliver(connection, outgoing)),
  );
}

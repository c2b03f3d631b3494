import { useEffect, useRef, useState } from 'preact/hooks';
import { v4 as newId } from 'uuid';
import type { CustomerMessage } from '@support/domain';
import { api, type ChatError } from '../api';
import { useStored } from './useStored';

export interface Unsent extends Pick<CustomerMessage, 'id' | 'body' | 'attachments'> {
  failure?: string;
}

/** Messages that the server has not confirmed. Each keeps its id, so a Retry never makes a second copy. */
export function useOutbox(stored: CustomerMessage[], onSent: (message: CustomerMessage) => void) {
  const [outbox, updateOutbox] = useStored<Unsent[]>('outbox', []);
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const queueRef = useRef(Promise.resolve());
  const remove = (id: string) => updateOutbox((all) => all.filter((unsent) => unsent.id !== id));

  async function deliver({ id, body, attachments }: Unsent, token: Promise<string>): Promise<void> {
    try {
      onSent(await api.send(await token, { id, body, attachmentIds: attachments.map((file) => file.id) }));
    } catch (error) {
      const failure = (error as ChatError).message;
      updateOutbox((all) => all.map((unsent) => (unsent.id === id ? { ...unsent, failure } : unsent)));
    }
    setSendingIds((ids) => ids.filter((other) => other !== id));
  }

  function send(unsent: Unsent, token: Promise<string>): void {
    setSendingIds((ids) => [...ids, unsent.id]);
    // One at a time, so that they arrive in the order they were written.
    queueRef.current = queueRef.current.then(() => deliver(unsent, token));
  }

  function add(content: Omit<Unsent, 'id'>, token: string): void {
    const unsent = { ...content, id: newId() };
    updateOutbox((all) => [...all, unsent]);
    send(unsent, Promise.resolve(token));
  }

  // A message whose answer was lost shows up in the history all the same.
  const unconfirmed = outbox.filter(({ id }) => !stored.some((message) => message.id === id));
  useEffect(() => {
    for (const unsent of outbox) if (!unconfirmed.includes(unsent)) remove(unsent.id);
  });

  return { unconfirmed, sendingIds, add, send, remove };
}

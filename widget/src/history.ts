import type { CustomerMessage, Page } from '@support/domain';

/** An unbroken stretch of the conversation up to its newest message, oldest first. */
export interface History {
  messages: CustomerMessage[];
  /** Where the stretch before it can be fetched. */
  cursor: string | null;
}

export const NO_HISTORY: History = { messages: [], cursor: null };

export function withMessages(history: History, added: CustomerMessage[]): History {
  const byId = new Map([...history.messages, ...added].map((message) => [message.id, message]));
  return { ...history, messages: [...byId.values()].sort((a, b) => a.seq - b.seq) };
}

export function withEarlierPage(history: History, { items, nextCursor }: Page<CustomerMessage>): History {
  return withMessages({ ...history, cursor: nextCursor }, items);
}

/** After a long time offline the newest page may not reach back to what is known. The older part then goes. */
export function withNewestPage(history: History, page: Page<CustomerMessage>): History {
  const oldestSeq = page.items.at(-1)?.seq ?? 0;
  const joinsUp = history.messages.findIndex(({ seq }) => seq === oldestSeq) > 0;
  if (joinsUp) return withMessages(history, page.items);
  return withEarlierPage(
    { ...history, messages: history.messages.filter(({ seq }) => seq >= oldestSeq) },
    page,
  );
}

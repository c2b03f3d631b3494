/** The launcher opens the chat with this at the end of its address. */
export const EMBEDDED = '#embedded';

/** What the chat remembers of a visitor, by name. */
export type Memory = Record<string, unknown>;

/** What the chat in its frame tells the launcher on the shop's page. */
export type ToLauncher =
  { type: 'unread'; count: number } | { type: 'remember'; name: string; value: unknown } | { type: 'close' };

export type ToChat = { type: 'shown'; isShown: boolean } | { type: 'memory'; memory: Memory };

/** What the chat in its frame tells the launcher on the shop's page. It never holds a message's text. */
export type ToLauncher = { type: 'status'; unread: number; hasStarted: boolean } | { type: 'close' };

export interface ToChat {
  isShown: boolean;
}

import type { Page } from '@playwright/test';
import { apiAs, EMPTY_SHOP, visitorOf } from './api';
import { signIn } from './fixtures';

/** The stand-in's empty workspace with a web chat, so that a test knows every conversation in it. */
export async function quietShop(url: string) {
  const manager = await apiAs(url, 'manager', EMPTY_SHOP);
  const channel = await manager.post('/channels', { type: 'web_chat' });

  async function customerWrites(
    body: string,
    details: { name?: string; email?: string } = { name: 'Lena Hart' },
  ) {
    const visitor = await visitorOf(url, channel.id, details);
    const { conversationId: id } = await visitor.post('/messages', { body });
    return {
      id,
      path: `conversations/${id}`,
      visitor,
      /** What the customer can read, oldest first. */
      seen: async (): Promise<string[]> =>
        (await visitor.get('/messages')).items.map((message: { body: string }) => message.body).reverse(),
      colleague: (kind: string, text: string) =>
        manager.post(`/conversations/${id}/messages`, { kind, body: text }),
    };
  }
  return { manager, channel, customerWrites };
}

export const enterQuietShop = (page: Page, path: string, role: 'agent' | 'manager' | 'owner' = 'agent') =>
  signIn(page, role, { path, workspace: EMPTY_SHOP });

export function composerOf(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  return {
    button,
    reply: page.getByRole('textbox', { name: 'Reply' }),
    note: page.getByRole('textbox', { name: 'Note' }),
    send: button('Send reply'),
    thread: page.getByRole('region', { name: 'Messages' }),
    switchTo: (mode: 'Reply' | 'Note') => page.getByRole('radio', { name: mode }).click(),
  };
}

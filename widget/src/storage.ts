/** This page's own storage. A browser may refuse it, and the chat then lasts as long as the page does. */
import type { Memory } from './frameProtocol';

export function storageFor(chatUrl: string) {
  const key = `chat:${chatUrl}`;

  function read(): Memory {
    try {
      return JSON.parse(localStorage.getItem(key) ?? '{}') as Memory;
    } catch {
      return {};
    }
  }

  function write(name: string, value: unknown): void {
    try {
      localStorage.setItem(key, JSON.stringify({ ...read(), [name]: value }));
    } catch {
      // See above.
    }
  }

  /** For changes that the visitor's other tabs make. */
  function watch(listener: (memory: Memory) => void): void {
    addEventListener('storage', (event) => event.key === key && listener(read()));
  }
  return { read, write, watch };
}

/**
 * Browsers refuse or soon clear the storage of another site's frame, so an embedded chat leaves its memory
 * with the shop's page. It then never reads its own storage: a site learns only of chats held on that site.
 */
import type { Memory } from './frameProtocol';
import { hearLauncher, isEmbedded, tellLauncher } from './launcherLink';
import { storageFor } from './storage';

const storage = storageFor(location.origin + location.pathname);
const listeners = new Set<() => void>();
let memory: Memory = {};

/** `onReady` is called once the memory is known, and again whenever another tab has changed it. */
export function openMemory(onReady: () => void): void {
  function take(known: Memory): void {
    memory = known;
    onReady();
    for (const listener of listeners) listener();
  }
  if (isEmbedded) return void hearLauncher((news) => news.type === 'memory' && take(news.memory));
  storage.watch(take);
  take(storage.read());
}

export const recall = <Value>(name: string, fallback: Value) => (memory[name] ?? fallback) as Value;

export function remember(name: string, value: unknown): void {
  memory[name] = value;
  if (isEmbedded) tellLauncher({ type: 'remember', name, value });
  else storage.write(name, value);
}

export function onChangedElsewhere(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

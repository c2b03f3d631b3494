import { EMBEDDED, type ToChat, type ToLauncher } from './frameProtocol';

export const isEmbedded = parent !== window && location.hash === EMBEDDED;

export function tellLauncher(news: ToLauncher): void {
  if (isEmbedded) parent.postMessage(news, '*');
}

/** Listens until the returned function is called. */
export function hearLauncher(listener: (news: ToChat) => void): () => void {
  const listen = ({ source, data }: MessageEvent<ToChat>) =>
    isEmbedded && source === parent && listener(data);
  addEventListener('message', listen);
  return () => removeEventListener('message', listen);
}

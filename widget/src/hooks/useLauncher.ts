import { useEffect, useState } from 'preact/hooks';
import type { CustomerMessage } from '@support/domain';
import type { ToChat, ToLauncher } from '../frameProtocol';
import { useStored } from './useStored';

const isFramed = parent !== window;

const tell = (news: ToLauncher) => parent.postMessage(news, '*');
const close = () => tell({ type: 'close' });

/** Keeps the launcher's unread mark right. `close` is missing when the chat is a page of its own. */
export function useLauncher(messages: CustomerMessage[], hasStarted: boolean) {
  const [launcher, setLauncher] = useState<ToChat>();
  const [readSeq, updateReadSeq] = useStored('read', 0);
  const isShown = launcher?.isShown ?? !isFramed;
  const newestSeq = messages.at(-1)?.seq;
  const unread = isShown
    ? 0
    : messages.filter(({ kind, seq }) => kind !== 'customer' && seq > readSeq).length;

  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<ToChat>) =>
      isFramed && source === parent && setLauncher(data);
    const closeOnEscape = ({ key, isComposing }: KeyboardEvent) =>
      key === 'Escape' && !isComposing && close();
    addEventListener('message', listen);
    addEventListener('keydown', closeOnEscape);
    return () => {
      removeEventListener('message', listen);
      removeEventListener('keydown', closeOnEscape);
    };
  }, []);

  useEffect(() => {
    if (isShown && newestSeq) updateReadSeq(() => newestSeq);
  }, [isShown, newestSeq, updateReadSeq]);

  useEffect(() => tell({ type: 'status', unread, hasStarted }), [unread, hasStarted]);

  return { close: launcher && close };
}

import { useEffect, useState } from 'preact/hooks';
import type { CustomerMessage } from '@support/domain';
import { hearLauncher, isEmbedded, tellLauncher } from '../launcherLink';
import { useStored } from './useStored';

const close = () => tellLauncher({ type: 'close' });

/** Keeps the launcher's unread mark right. `close` is missing when the chat is a page of its own. */
export function useLauncher(messages: CustomerMessage[]) {
  const [isShown, setIsShown] = useState(!isEmbedded);
  const [readSeq, updateReadSeq] = useStored('read', 0);
  const newestSeq = messages.at(-1)?.seq;
  const count = isShown ? 0 : messages.filter(({ kind, seq }) => kind !== 'customer' && seq > readSeq).length;

  useEffect(() => hearLauncher((news) => news.type === 'shown' && setIsShown(news.isShown)), []);

  useEffect(() => {
    const closeOnEscape = ({ key, isComposing }: KeyboardEvent) =>
      key === 'Escape' && !isComposing && close();
    addEventListener('keydown', closeOnEscape);
    return () => removeEventListener('keydown', closeOnEscape);
  }, []);

  useEffect(() => {
    if (isShown && newestSeq) updateReadSeq(() => newestSeq);
  }, [isShown, newestSeq, updateReadSeq]);

  // The launcher answers with whether the chat is shown.
  useEffect(() => tellLauncher({ type: 'unread', count }), [count]);

  return { close: isEmbedded ? close : undefined };
}

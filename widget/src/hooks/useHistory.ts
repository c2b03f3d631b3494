import { useCallback, useEffect, useState } from 'preact/hooks';
import { io } from 'socket.io-client';
import { CHAT_MESSAGE, CHAT_NAMESPACE, type CustomerMessage } from '@support/domain';
import { api, channelId, type ChatError } from '../api';
import { NO_HISTORY, withEarlierPage, withMessages, withNewestPage } from '../history';

const RETRY_MS = 5000;

/** The visitor's conversation, kept current. `onUnknown` is called when the server no longer knows the token. */
export function useHistory(token: string, onUnknown: () => void) {
  const [history, setHistory] = useState(NO_HISTORY);
  const [trouble, setTrouble] = useState<string>();
  const [loadedFor, setLoadedFor] = useState('');
  const add = useCallback(
    (message: CustomerMessage) => setHistory((known) => withMessages(known, [message])),
    [],
  );

  useEffect(() => {
    if (!token) return;
    const socket = io(CHAT_NAMESPACE, { auth: { channelId, token }, transports: ['websocket'] });
    let isCaughtUp = false;

    async function catchUp(): Promise<void> {
      const isListening = socket.connected;
      try {
        const page = await api.list(token);
        setHistory((known) => withNewestPage(known, page));
        setLoadedFor(token);
        setTrouble(undefined);
        isCaughtUp ||= isListening && socket.connected;
      } catch (error) {
        const { refusal } = error as ChatError;
        if (refusal?.code === 'unauthorized') onUnknown();
        else setTrouble(refusal?.message ?? 'Reconnecting…');
      }
    }

    socket.on(CHAT_MESSAGE, add);
    socket.on('connect', catchUp);
    socket.on('disconnect', () => (isCaughtUp = false));
    // Socket.IO does not try again after a refusal, and some networks never let a socket through.
    const timer = setInterval(() => {
      if (!socket.active) socket.connect();
      if (!isCaughtUp) void catchUp();
    }, RETRY_MS);
    void catchUp();

    return () => {
      clearInterval(timer);
      socket.close();
      setHistory(NO_HISTORY);
      setTrouble(undefined);
    };
  }, [token, add, onUnknown]);

  async function loadEarlier(cursor: string): Promise<void> {
    try {
      const page = await api.list(token, cursor);
      setHistory((known) => (known.cursor === cursor ? withEarlierPage(known, page) : known));
      setTrouble(undefined);
    } catch (error) {
      setTrouble((error as ChatError).message);
    }
  }

  return { ...history, isLoaded: !token || loadedFor === token, trouble, add, loadEarlier };
}

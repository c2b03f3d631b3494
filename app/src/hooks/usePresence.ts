import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import {
  PRESENCE_BEAT_MS,
  PRESENCE_REPORT,
  presenceUpdated,
  type ComposerMode,
  type Presence,
  type PresenceReport,
} from '@support/domain';
import { useConnection } from './useConnection';
import { useMembership } from './useMembership';

const TYPING_PAUSE_MS = 4000;
/** Someone who has missed two beats has lost their connection. */
const SILENCE_MS = 2.5 * PRESENCE_BEAT_MS;

type Heard = Presence & { at: number };

/** Who else has this conversation open, and a way to tell them that this member is typing. */
export function usePresence(conversationId: string, isInView: boolean) {
  const connection = useConnection();
  const isLive = useStore(connection.status, (status) => status.isLive);
  const ownId = useMembership((membership) => membership.memberId);
  const [others, setOthers] = useState<Heard[]>([]);
  const onTyping = useRef<(mode: ComposerMode | null) => void>(undefined);

  useEffect(() => {
    if (!isLive || !isInView) return;
    let doing: PresenceReport['doing'] = 'viewing';
    let pause: ReturnType<typeof setTimeout> | undefined;
    const report = (what = doing) => connection.send(PRESENCE_REPORT, { conversationId, doing: what });

    function setTyping(mode: ComposerMode | null): void {
      clearTimeout(pause);
      if (mode) pause = setTimeout(() => setTyping(null), TYPING_PAUSE_MS);
      if (doing === (mode ?? 'viewing')) return;
      doing = mode ?? 'viewing';
      report();
    }

    const stopListening = connection.on(presenceUpdated, (presence) => {
      if (presence.conversationId !== conversationId || presence.memberId === ownId) return;
      if (presence.doing === 'arrived') report();
      const heard = presence.doing === 'left' ? [] : [{ ...presence, at: Date.now() }];
      setOthers((known) => [...known.filter(({ memberId }) => memberId !== presence.memberId), ...heard]);
    });
    const beat = setInterval(() => {
      report();
      setOthers((known) => known.filter(({ at }) => Date.now() - at < SILENCE_MS));
    }, PRESENCE_BEAT_MS);
    onTyping.current = setTyping;
    report('arrived');

    return () => {
      onTyping.current = undefined;
      stopListening();
      clearInterval(beat);
      clearTimeout(pause);
      report('left');
      setOthers([]);
    };
  }, [connection, conversationId, ownId, isLive, isInView]);

  return { others, reportTyping: (mode: ComposerMode | null) => onTyping.current?.(mode) };
}

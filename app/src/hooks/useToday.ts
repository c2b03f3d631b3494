import { useSyncExternalStore } from 'react';
import { dayOf } from '@support/domain';

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, 60_000);
  return () => clearInterval(timer);
}

/** The date in `timeZone`, which moves on at its midnight. */
export function useToday(timeZone: string): string {
  return useSyncExternalStore(everyMinute, () => dayOf(Date.now(), timeZone));
}

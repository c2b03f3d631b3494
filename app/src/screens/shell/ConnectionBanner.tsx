import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { OFFLINE } from '../../api/errors';
import { Notice } from '../../components/ui';
import { useConnection, useIsOnline } from '../../hooks/useConnection';

/** A socket that is back sooner than this is not worth a banner. */
const PATIENCE_MS = 4000;

function PausedNotice() {
  const { refresh } = useConnection();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const action = { label: 'Refresh', onPress: () => void refresh() };
  return isOverdue && <Notice isBanner icon="sync-outline" text="Live updates are paused" action={action} />;
}

export function ConnectionBanner() {
  const isOnline = useIsOnline();
  const isLive = useStore(useConnection().status, (status) => status.isLive);
  if (!isOnline) return <Notice isBanner tone="amber" icon="cloud-offline-outline" text={OFFLINE} />;
  return !isLive && <PausedNotice />;
}

import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  /** Why the last fetch failed. There may still be earlier data to show. */
  problem: string | null;
  /** The server says that it does not exist, which no network error can mean. */
  isGone: boolean;
  refresh(): Promise<unknown>;
}

interface LoadedProps<Data> {
  from: Loadable<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows its children once there is data; before that, a skeleton or the problem with a retry. */
export function Loaded<Data>({ from, skeleton = <Skeleton />, children }: LoadedProps<Data>) {
  const { data, problem, isGone, refresh } = from;
  const retry = { label: 'Retry', onPress: () => void refresh() };

  if (data !== undefined) {
    return (
      <>
        {problem && <Notice isBanner tone="rust" text={problem} action={retry} />}
        {children(data)}
      </>
    );
  }
  if (!problem) return skeleton;
  if (isGone) return <EmptyState icon="search-outline" title={problem} hint="It may have been deleted." />;
  return <EmptyState icon="cloud-offline-outline" title="Not loaded" hint={problem} action={retry} />;
}

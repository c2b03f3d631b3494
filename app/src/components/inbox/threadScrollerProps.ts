import type { ReactElement, Ref } from 'react';
import type { ThreadRow } from '../../utils/threadRows';

/** Within this distance of the end, the thread follows new messages. */
export const NEAR_END = 120;

export interface ThreadScrollerHandle {
  scrollToEnd(): void;
}

export interface ThreadScrollerProps {
  /** Newest first. */
  rows: ThreadRow[];
  renderRow(row: ThreadRow): ReactElement;
  /** Shown above the oldest row. */
  top: ReactElement | null;
  onNearTop(): void;
  onNearEndChange(isNearEnd: boolean): void;
  ref: Ref<ThreadScrollerHandle>;
}

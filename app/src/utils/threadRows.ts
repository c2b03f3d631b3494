import type { Message } from '@support/domain';
import { formatDay } from './time';

export interface ThreadRow {
  message: Message;
  /** Set on the first message of a day. */
  day: string | undefined;
  /** A run is one author's messages of one kind, close in time. It has one label. */
  startsRun: boolean;
  endsRun: boolean;
}

const RUN_GAP_MS = 5 * 60_000;

const dayOf = (message: Message | undefined) => message && new Date(message.createdAt).toDateString();

function isOneRun(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || earlier.kind !== later.kind || earlier.authorId !== later.authorId) return false;
  return (
    dayOf(earlier) === dayOf(later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < RUN_GAP_MS
  );
}

/** Both `messages` and the rows are newest first. */
export function toThreadRows(messages: Message[], hasOlder: boolean): ThreadRow[] {
  return messages.map((message, index) => {
    const older = messages[index + 1];
    // What precedes the oldest loaded message is unknown, and a heading that later went would shift the thread.
    const startsDay = older ? dayOf(older) !== dayOf(message) : !hasOlder;
    return {
      message,
      day: startsDay ? formatDay(message.createdAt) : undefined,
      startsRun: startsDay || (older !== undefined && !isOneRun(older, message)),
      endsRun: !isOneRun(message, messages[index - 1]),
    };
  });
}

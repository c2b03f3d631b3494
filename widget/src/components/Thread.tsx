import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { CustomerMessage } from '@support/domain';
import { AttachmentButton } from './AttachmentButton';
import { MessageBody } from './MessageBody';

interface ThreadProps {
  messages: CustomerMessage[];
  cursor: string | null;
  isLoading: boolean;
  token: string;
  /** The unsent messages, and how many they are. */
  children: ComponentChildren;
  unsentCount: number;
  onLoadEarlier(cursor: string): void;
}

const RUN_MS = 5 * 60_000;

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const timeFormat = new Intl.DateTimeFormat(undefined, TIME);
const dateFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric', ...TIME });

function formatMoment(at: string): string {
  const date = new Date(at);
  return (date.toDateString() === new Date().toDateString() ? timeFormat : dateFormat).format(date);
}

function authorOf({ kind, authorName }: CustomerMessage): string {
  if (kind === 'customer') return 'You';
  return kind === 'ai_reply' ? `${authorName ?? 'Assistant'} (AI)` : (authorName ?? 'Support');
}

function startsRun(message: CustomerMessage, previous: CustomerMessage | undefined): boolean {
  if (!previous || authorOf(previous) !== authorOf(message)) return true;
  return Date.parse(message.createdAt) - Date.parse(previous.createdAt) > RUN_MS;
}

export function Thread({
  messages,
  cursor,
  isLoading,
  token,
  children,
  unsentCount,
  onLoadEarlier,
}: ThreadProps) {
  const scroller = useRef<HTMLDivElement>(null);

  // The scroller is laid out from the bottom, so 0 is its end, and it stays there as replies come.
  useLayoutEffect(() => {
    if (unsentCount > 0) scroller.current?.scrollTo(0, 0);
  }, [unsentCount]);

  return (
    <div
      ref={scroller}
      className="thread"
      role="log"
      aria-label="Conversation"
      aria-busy={isLoading}
      tabIndex={0}
    >
      <div>
        {isLoading && messages.length + unsentCount === 0 && <p className="hint">Loading…</p>}
        {cursor && (
          <button type="button" className="plain" onClick={() => onLoadEarlier(cursor)}>
            Show earlier messages
          </button>
        )}
        {messages.map((message, index) => (
          <div key={message.id} className={message.kind === 'customer' ? 'message own' : 'message'}>
            {startsRun(message, messages[index - 1]) && (
              <p className="meta author">
                <bdi>{authorOf(message)}</bdi>{' '}
                <time dateTime={message.createdAt}>{formatMoment(message.createdAt)}</time>
              </p>
            )}
            <MessageBody text={message.body} />
            {message.attachments.map((attachment) => (
              <AttachmentButton key={attachment.id} attachment={attachment} token={token} />
            ))}
          </div>
        ))}
        {children}
      </div>
    </div>
  );
}

import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { excerpt, type Message } from '@support/domain';
import { radius, space, themedStyles, useColors } from '../../theme';
import { toThreadRows } from '../../utils/threadRows';
import { Announcer, Button, EmptyState } from '../ui';
import { MessageRow, type MessageActions } from './MessageRow';
import { ThreadScroller } from './ThreadScroller';
import type { ThreadScrollerHandle } from './threadScrollerProps';

interface ThreadProps {
  /** Newest first. */
  messages: Message[];
  ownId: string;
  customerName: string;
  actions: MessageActions;
  hasOlder: boolean;
  onLoadOlder(): void;
}

export function Thread({ messages, ownId, customerName, actions, hasOlder, onLoadOlder }: ThreadProps) {
  const styles = useStyles();
  const colors = useColors();
  const scroller = useRef<ThreadScrollerHandle>(null);
  const rows = useMemo(() => toThreadRows(messages, hasOlder), [messages, hasOlder]);
  const [newest] = messages;
  const [openedAtId] = useState(newest?.id);
  /** Set while the member reads further up: the newest message when they left the end. */
  const [away, setAway] = useState<{ lastSeenId: string | undefined } | null>(null);

  const follow = useEffectEvent(() => {
    if (!away || (newest?.authorId === ownId && newest.kind !== 'event')) scroller.current?.scrollToEnd();
  });
  useEffect(() => follow(), [newest?.id]);

  if (!newest)
    return (
      <EmptyState icon="chatbubble-outline" title="No messages yet" hint="Write a reply or a note below." />
    );

  const arrival = messages.find(
    ({ id, authorId, kind }) => id === openedAtId || (authorId !== ownId && kind !== 'event'),
  );
  const isNews = arrival && arrival.id !== openedAtId;
  return (
    <View style={styles.thread}>
      <ThreadScroller
        ref={scroller}
        rows={rows}
        renderRow={(row) => <MessageRow {...row} customerName={customerName} actions={actions} />}
        top={
          hasOlder ? <ActivityIndicator aria-label="Loading earlier messages" color={colors.muted} /> : null
        }
        onNearTop={onLoadOlder}
        onNearEndChange={(isNearEnd) => setAway(isNearEnd ? null : (away ?? { lastSeenId: newest.id }))}
      />
      {away && (
        <Button
          isCompact
          icon="arrow-down"
          variant={away.lastSeenId === newest.id ? 'outline' : 'filled'}
          label={away.lastSeenId === newest.id ? 'Latest' : 'New messages'}
          onPress={() => scroller.current?.scrollToEnd()}
          style={[styles.jump, away.lastSeenId === newest.id && styles.quiet]}
        />
      )}
      <Announcer
        text={
          isNews
            ? `New message from ${arrival.authorName ?? customerName}: ${excerpt(arrival.body, 200)}`
            : ''
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  thread: { flex: 1 },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center', borderRadius: radius.pill },
  quiet: { backgroundColor: colors.page },
}));

import { memo } from 'react';
import { View } from 'react-native';
import type { Attachment, Message } from '@support/domain';
import type { FileSource } from '../../api/client';
import { radius, space, themedStyles, type ColorName } from '../../theme';
import type { ThreadRow } from '../../utils/threadRows';
import { formatClock } from '../../utils/time';
import { Badge, Icon, IconButton, Text } from '../ui';
import { AttachmentTile } from './AttachmentTile';
import { MessageLink, MessageText } from './MessageText';
import { SendState } from './SendState';

export interface MessageActions {
  isOnline: boolean;
  thumbnailOf(attachmentId: string): FileSource;
  onOpenAttachment(attachment: Attachment): void;
  onShowOriginal(message: Message): void;
  onCopy(message: Message): void;
  onRetry(message: Message): void;
  onEdit(message: Message): void;
}

interface MessageRowProps extends ThreadRow {
  customerName: string;
  actions: MessageActions;
}

function Content({ message, actions, color = 'ink' }: MessageRowProps & { color?: ColorName }) {
  const { body, attachments, hasOriginal } = message;
  return (
    <>
      {body !== '' && <MessageText text={body} color={color} />}
      {attachments.map((attachment) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          thumbnailOf={actions.thumbnailOf}
          onOpen={actions.onOpenAttachment}
        />
      ))}
      {hasOriginal && (
        <MessageLink
          label="Show the whole mail"
          color="muted"
          onPress={() => actions.onShowOriginal(message)}
        />
      )}
    </>
  );
}

function Copy({ message, actions }: MessageRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.copy}>
      {message.body !== '' && (
        <IconButton
          icon="copy-outline"
          label="Copy message"
          size={14}
          color="edge"
          onPress={() => actions.onCopy(message)}
        />
      )}
    </View>
  );
}

function CustomerMessage(row: MessageRowProps) {
  const styles = useStyles();
  const { createdAt, isAutomatic } = row.message;
  return (
    <>
      {(row.startsRun || isAutomatic) && (
        <View style={styles.label}>
          <Text variant="label" numberOfLines={1} style={styles.shrinks}>
            {row.customerName}
          </Text>
          <Text variant="meta" color="muted">
            {formatClock(createdAt)}
          </Text>
          {isAutomatic && <Badge label="Automatic" />}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.content}>
          <Content {...row} />
        </View>
        <Copy {...row} />
      </View>
    </>
  );
}

function Reply(row: MessageRowProps) {
  const styles = useStyles();
  const { message, actions, endsRun } = row;
  const isAi = message.kind === 'ai_reply';
  return (
    <>
      <View style={[styles.line, styles.ours]}>
        <Copy {...row} />
        <View style={[styles.bubble, isAi && styles.aiBubble]}>
          <Content {...row} color={isAi ? 'ink' : 'page'} />
        </View>
      </View>
      {(endsRun || message.sendState !== 'sent') && <SendState message={message} {...actions} />}
    </>
  );
}

function Note(row: MessageRowProps) {
  const styles = useStyles();
  const { message, actions } = row;
  return (
    <>
      <View style={[styles.line, styles.note]}>
        <View style={styles.content}>
          <View style={styles.label}>
            <Icon name="lock-closed" size={12} color="amber" />
            <Text variant="badge" color="amber">
              Team only
            </Text>
            <Text variant="meta" color="muted" numberOfLines={1} style={styles.shrinks}>
              {`${message.authorName} · ${formatClock(message.createdAt)}`}
            </Text>
          </View>
          <Content {...row} />
        </View>
        <Copy {...row} />
      </View>
      {message.sendState !== 'sent' && <SendState message={message} {...actions} />}
    </>
  );
}

function EventLine({ message }: MessageRowProps) {
  return (
    <Text variant="meta" color="muted" style={useStyles().centered}>
      {`${message.body} · ${formatClock(message.createdAt)}`}
    </Text>
  );
}

const BY_KIND = { customer: CustomerMessage, reply: Reply, ai_reply: Reply, note: Note, event: EventLine };

export const MessageRow = memo(function MessageRow(row: MessageRowProps) {
  const styles = useStyles();
  const Kind = BY_KIND[row.message.kind];
  return (
    <View testID={`message-${row.message.kind}`} style={[styles.row, row.startsRun && styles.runStart]}>
      {row.day && (
        <View style={styles.day}>
          <View style={styles.rule} />
          <Text variant="badge" color="muted">
            {row.day}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <Kind {...row} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: 6 },
  runStart: { paddingTop: space.gutter },
  day: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  ours: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  content: { flex: 1, gap: 6 },
  // The target is larger than the line of text beside it, and must not make that line taller.
  copy: { width: 36, height: 24, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderBottomEndRadius: 6,
    backgroundColor: colors.ink,
  },
  aiBubble: { backgroundColor: colors.sageWash },
  note: {
    paddingStart: space.md,
    paddingVertical: 10,
    borderRadius: radius.sm,
    borderStartWidth: 3,
    borderColor: colors.brand,
    backgroundColor: colors.amberWash,
  },
}));

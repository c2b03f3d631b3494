import { View } from 'react-native';
import { CHANNEL_NAMES, customerLabel, type Conversation, type MessageKind } from '@support/domain';
import { space, themedStyles, type ColorName } from '../../theme';
import { formatRowTime } from '../../utils/time';
import { Avatar, Badge, Text, Touchable } from '../ui';
import { CHANNEL_ICONS, STATUS_NAMES } from './labels';

interface Lead {
  word: string;
  color: ColorName;
}

const LEADS = {
  note: { word: 'Note', color: 'amber' },
  reply: { word: 'Reply', color: 'muted' },
  ai_reply: { word: 'AI', color: 'sage' },
  draft: { word: 'Draft', color: 'ink' },
  unsent: { word: 'Not sent', color: 'rust' },
  customer: undefined,
  event: undefined,
} satisfies Record<MessageKind | 'draft' | 'unsent', Lead | undefined>;

export interface ConversationRowProps {
  conversation: Conversation;
  /** What waits on this device for the member to finish. It takes the place of the last message. */
  waiting?: { kind: 'draft' | 'unsent'; text: string };
  /** For a list that mixes statuses. */
  hasStatus?: boolean;
  isSelected?: boolean;
  onOpen(id: string): void;
}

export function ConversationRow({
  conversation,
  waiting,
  hasStatus,
  isSelected,
  onOpen,
}: ConversationRowProps) {
  const styles = useStyles();
  const { id, customer, channelType, handler, unread, match, status } = conversation;
  const { kind, text } = (match && { kind: match.kind, text: match.excerpt }) ??
    waiting ?? {
      kind: conversation.lastMessageKind ?? 'event',
      text: conversation.preview || 'No messages yet',
    };
  const lead = LEADS[kind];
  const name = customerLabel(customer);
  const time = [hasStatus && STATUS_NAMES[status], formatRowTime(conversation.lastMessageAt)]
    .filter(Boolean)
    .join(' · ');
  const handlerName = handler === 'ai' ? 'AI' : 'Human';
  const channel = channelType && CHANNEL_NAMES[channelType];
  const label = [name, unread && 'unread', lead ? `${lead.word}: ${text}` : text, time, channel, handlerName];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Avatar name={customer.name} mark={channelType ? CHANNEL_ICONS[channelType] : undefined} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant={unread ? 'button' : 'rowTitle'} numberOfLines={1} style={styles.grows}>
            {name}
          </Text>
          {unread && <View style={styles.dot} />}
          <Text variant="meta" color="muted">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color={unread ? 'ink' : 'muted'} numberOfLines={1} style={styles.grows}>
            {lead && <Text variant="label" color={lead.color}>{`${lead.word}: `}</Text>}
            {text}
          </Text>
          <Badge label={handlerName} tone={handler === 'ai' ? 'sage' : 'neutral'} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.pressed },
  lines: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grows: { flex: 1, textAlign: 'left' },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand },
}));

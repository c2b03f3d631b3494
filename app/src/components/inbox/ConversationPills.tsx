import { ScrollView, View } from 'react-native';
import {
  CONVERSATION_STATUSES,
  UNASSIGNED,
  type Conversation,
  type ConversationChange,
  type Member,
} from '@support/domain';
import { layout, radius, space, themedStyles } from '../../theme';
import { Icon, Select, Text, Touchable, type IconName } from '../ui';
import { STATUS_NAMES } from './labels';

const STATUSES = CONVERSATION_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));

function Pill({
  label,
  icon,
  isPicker,
  isAi,
}: {
  label: string;
  icon?: IconName;
  isPicker?: boolean;
  isAi?: boolean;
}) {
  const styles = useStyles();
  const color = isAi ? 'sage' : 'ink';
  return (
    <View style={[styles.pill, isAi && styles.ai]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {isPicker && <Icon name="chevron-down" size={14} color="muted" />}
    </View>
  );
}

interface ConversationPillsProps {
  conversation: Conversation;
  members: Member[];
  canAssign: boolean;
  hasAi: boolean;
  isDisabled: boolean;
  onChange(change: ConversationChange): void;
}

export function ConversationPills({
  conversation,
  members,
  canAssign,
  hasAi,
  isDisabled,
  onChange,
}: ConversationPillsProps) {
  const styles = useStyles();
  const { assigneeId, status, handler } = conversation;
  const isAi = handler === 'ai';
  const assignee = assigneeId
    ? (members.find(({ id }) => id === assigneeId)?.name ?? 'Assigned')
    : 'Unassigned';
  const assigneePill = <Pill icon="person-outline" label={assignee} isPicker={canAssign} />;
  const assignees = [
    { value: UNASSIGNED, label: 'Unassigned' },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {canAssign ? (
        <Select
          label="Assignee"
          choices={assignees}
          value={assigneeId ?? UNASSIGNED}
          isDisabled={isDisabled}
          onChange={(id) => onChange({ assigneeId: id === UNASSIGNED ? null : id })}
          style={styles.target}
        >
          {assigneePill}
        </Select>
      ) : (
        <View style={styles.target}>{assigneePill}</View>
      )}
      <Select
        label="Status"
        choices={STATUSES}
        value={status}
        isDisabled={isDisabled}
        onChange={(next) => onChange({ status: next })}
        style={styles.target}
      >
        <Pill label={STATUS_NAMES[status]} isPicker />
      </Select>
      {hasAi && (
        <Touchable
          role="switch"
          aria-label="AI handling"
          aria-checked={isAi}
          feedback="fade"
          isDisabled={isDisabled}
          onPress={() => onChange({ handler: isAi ? 'human' : 'ai' })}
          style={styles.target}
        >
          <Pill icon={isAi ? 'sparkles' : 'swap-horizontal'} label={isAi ? 'AI' : 'Human'} isAi={isAi} />
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.divider },
  pills: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: 2 },
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  ai: { backgroundColor: colors.sageWash },
  label: { maxWidth: 140 },
}));

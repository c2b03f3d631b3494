import { StyleSheet, View } from 'react-native';
import { CHANNEL_NAMES, customerLabel, type Conversation } from '@support/domain';
import { layout, radius, space } from '../../theme';
import { Icon, IconButton, Text, Touchable } from '../ui';

interface ConversationHeaderProps {
  conversation: Conversation;
  isDisabled: boolean;
  /** Missing beside the list, where there is nothing to go back to. */
  onBack?(): void;
  onOpenCustomer(): void;
  onMarkUnread(): void;
  onResolve(): void;
}

export function ConversationHeader({ conversation, isDisabled, onBack, ...on }: ConversationHeaderProps) {
  const { customer, channelType, subject, status } = conversation;
  const name = customerLabel(customer);
  const channel = channelType ? CHANNEL_NAMES[channelType] : 'No channel';
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <Touchable
        aria-label={`${name}, customer details`}
        onPress={on.onOpenCustomer}
        style={[styles.customer, !onBack && styles.first]}
      >
        <View style={styles.name}>
          <Text variant="heading" numberOfLines={1} style={styles.shrinks}>
            {name}
          </Text>
          <Icon name="chevron-forward" size={14} color="faint" />
        </View>
        <Text variant="meta" color="muted" numberOfLines={1}>
          {[channel, subject ?? customer.email].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        icon="mail-unread-outline"
        label="Mark unread"
        isDisabled={isDisabled}
        onPress={on.onMarkUnread}
      />
      <IconButton
        icon="checkmark-circle-outline"
        label="Resolve"
        isDisabled={isDisabled || status === 'resolved'}
        onPress={on.onResolve}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  customer: {
    flex: 1,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  first: { paddingStart: space.md },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
});

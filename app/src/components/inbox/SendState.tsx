import { StyleSheet, View } from 'react-native';
import type { Message } from '@support/domain';
import { space } from '../../theme';
import { formatClock } from '../../utils/time';
import { Icon, Text } from '../ui';
import { MessageLink } from './MessageText';

interface SendStateProps {
  message: Message;
  isOnline: boolean;
  onRetry(message: Message): void;
  onEdit(message: Message): void;
}

/** The line under a message of ours: who sent it and when, or why it failed. */
export function SendState({ message, isOnline, onRetry, onEdit }: SendStateProps) {
  const { kind, authorName, createdAt, sendState, failureReason } = message;
  if (sendState !== 'failed') {
    const isAi = kind === 'ai_reply';
    return (
      <View style={styles.line}>
        {isAi && <Icon name="sparkles" size={12} color="sage" />}
        <Text variant="meta" color={isAi ? 'sage' : 'muted'} style={styles.text}>
          {`${authorName} · ${formatClock(createdAt)} · ${sendState === 'sent' ? 'Sent' : 'Sending…'}`}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.failed]}>
      <Icon name="alert-circle" size={16} color="rust" />
      <Text role="alert" variant="meta" color="rust" style={styles.text}>
        {`Not sent. ${failureReason}`}
      </Text>
      <MessageLink label="Retry" isDisabled={!isOnline} onPress={() => onRetry(message)} />
      <MessageLink label="Edit" onPress={() => onEdit(message)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  failed: { gap: space.sm },
  text: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { excerpt, type Assistant } from '@support/domain';
import { space } from '../../theme';
import { Card, Row, SwitchRow } from '../ui';

interface AssistantCardProps {
  assistant: Assistant;
  sourceTitles: string[];
  channelLabels: string[];
  isDisabled: boolean;
  onOpen(): void;
  onToggle(isEnabled: boolean): void;
}

const listed = (names: string[]) => excerpt(names.join(', '), 120) || 'none';

export function AssistantCard({
  assistant,
  sourceTitles,
  channelLabels,
  isDisabled,
  onOpen,
  onToggle,
}: AssistantCardProps) {
  const { name, instructions, enabled, autoReply } = assistant;
  const lines = [
    excerpt(instructions, 120),
    `Knowledge: ${listed(sourceTitles)}`,
    `Channels: ${listed(channelLabels)}`,
  ];
  return (
    <Card style={styles.card}>
      <Row title={name} detail={lines.filter(Boolean).join('\n')} detailLines={0} onPress={onOpen} />
      <SwitchRow
        title="Enabled"
        detail={autoReply ? 'Sends some replies by itself' : 'Every draft waits for review'}
        isOn={enabled}
        isDisabled={isDisabled}
        onChange={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', marginHorizontal: space.gutter, marginTop: space.md },
});

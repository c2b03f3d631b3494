import { View } from 'react-native';
import type { Lead } from '@support/domain';
import { Avatar, Badge, Row } from '../ui';
import { STAGE_NAMES } from './stages';

interface LeadRowProps {
  lead: Lead;
  onPress(): void;
}

export function LeadRow({ lead: { name, contact, stage, conversationId }, onPress }: LeadRowProps) {
  return (
    <Row
      title={name}
      detail={contact}
      leading={<Avatar name={name} mark={conversationId ? 'chatbubble-outline' : undefined} />}
      trailing={
        <View>
          <Badge label={STAGE_NAMES[stage]} tone={stage === 'won' ? 'sage' : 'neutral'} />
        </View>
      }
      onPress={onPress}
    />
  );
}

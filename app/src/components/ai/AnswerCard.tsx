import { citationLabel, type OtherAnswer } from '@support/domain';
import { Card, Text } from '../ui';

interface AnswerCardProps {
  answer: OtherAnswer;
  onUse(): void;
}

export function AnswerCard({ answer, onUse }: AnswerCardProps) {
  return (
    <Card label={`Use ${citationLabel(answer)}: ${answer.quotation}`} onPress={onUse}>
      <Text variant="label" color="sage">
        {citationLabel(answer)}
      </Text>
      <Text variant="secondary">{answer.quotation}</Text>
    </Card>
  );
}

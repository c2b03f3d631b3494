import type { Question } from '../../stores/feedback';
import { Button, Section, Sheet, Text } from '../ui';

interface QuestionSheetProps extends Question {
  answer(isConfirmed: boolean): void;
}

export function QuestionSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  answer,
}: QuestionSheetProps) {
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Section>
        <Text color="muted">{message}</Text>
        <Button label={confirmLabel} onPress={() => answer(true)} />
        <Button variant="outline" label={cancelLabel} onPress={() => answer(false)} />
      </Section>
    </Sheet>
  );
}

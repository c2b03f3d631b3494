import { useState } from 'react';
import { assistantApi, type DraftedReply } from '@support/domain';
import { DraftGrounds } from '../../components/ai/DraftGrounds';
import { Button, Card, Section, Text, TextField } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useDraftGrounds } from './useDraftGrounds';

export function TryQuestion({ assistantId }: { assistantId: string }) {
  const trial = useCommand(assistantApi.tryQuestion);
  const { handlers, sheet } = useDraftGrounds();
  const [question, setQuestion] = useState('');
  const [draft, setDraft] = useState<DraftedReply>();
  const isDisabled = trial.isBlocked || !question.trim();

  async function handleTry(): Promise<void> {
    if (!isDisabled) setDraft(await trial.attempt({ params: { id: assistantId }, body: { question } }));
  }

  return (
    <Section>
      <TextField
        label="Try a question"
        hint="It costs no credit, and nothing is sent."
        placeholder="What a customer might ask"
        enterKeyHint="go"
        value={question}
        onChangeText={setQuestion}
        onSubmitEditing={() => void handleTry()}
      />
      <Button
        label="Show the draft"
        isPending={trial.isPending}
        isDisabled={isDisabled}
        onPress={() => void handleTry()}
      />
      {draft && (
        <Card>
          <Text selectable aria-live="polite">
            {draft.body}
          </Text>
          <DraftGrounds draft={draft} {...handlers} />
        </Card>
      )}
      {sheet}
    </Section>
  );
}

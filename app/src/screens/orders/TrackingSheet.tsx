import { useState } from 'react';
import { messageOf } from '../../api/errors';
import { Button, Section, Sheet, TextField } from '../../components/ui';

interface TrackingSheetProps {
  initial: string | null;
  /** Saving also marks the order shipped. */
  isShipping: boolean;
  isBlocked: boolean;
  onSave(trackingNo: string): Promise<unknown>;
  onClose(): void;
}

export function TrackingSheet({ initial, isShipping, isBlocked, onSave, onClose }: TrackingSheetProps) {
  const [text, setText] = useState(initial ?? '');
  const [error, setError] = useState<string>();

  function save(): void {
    if (!isBlocked) onSave(text).then(onClose, (thrown: unknown) => setError(messageOf(thrown)));
  }

  return (
    <Sheet title={isShipping ? 'Ship the order' : 'Tracking'} onClose={onClose}>
      <Section>
        <TextField
          autoFocus
          label="Tracking number"
          hint={isShipping ? 'Optional. You can add it later.' : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={save}
        />
        <Button label={isShipping ? 'Ship order' : 'Save'} isDisabled={isBlocked} onPress={save} />
      </Section>
    </Sheet>
  );
}

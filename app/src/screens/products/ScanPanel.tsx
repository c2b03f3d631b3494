import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ValidationError } from 'yup';
import { createScanFilter, excerpt, manualCode, type Product } from '@support/domain';
import { Camera } from '../../components/products/Camera';
import { Button, Notice, Section, TextField } from '../../components/ui';
import { openSystemSettings } from '../../device/systemSettings';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { useCan } from '../../hooks/useMembership';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useIsWide } from '../../theme';

/** A hardware scanner types a code and Enter, so the field empties and keeps the focus for the next. */
function ManualEntry({ onCode }: { onCode(code: string): void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submit(typed: string): void {
    try {
      onCode(manualCode.validateSync(typed));
      setText('');
      setError(undefined);
    } catch (thrown) {
      if (!ValidationError.isError(thrown)) throw thrown;
      setError(thrown.message);
    }
  }

  return (
    <>
      <TextField
        label="Code"
        placeholder="Type a barcode or SKU"
        // On a phone the keyboard would cover the camera.
        autoFocus={useIsWide()}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      <Button variant="outline" label="Look up" onPress={() => submit(text)} />
    </>
  );
}

interface ScanPanelProps {
  onProduct(product: Product): void;
  onCreate(barcode: string): void;
}

/** The camera and the manual field, with what to do about a code that finds nothing. */
export function ScanPanel({ onProduct, onCreate }: ScanPanelProps) {
  const { miss, lookUp, forget } = useCodeLookup(onProduct);
  const canCreate = useCan()('products.manage');
  const isFocused = useIsFocused();
  const [isNewScan] = useState(createScanFilter);
  const handleSighting = useStableCallback(
    (code: string) => void (isNewScan(code, Date.now()) && lookUp(code)),
  );

  return (
    <Section>
      {isFocused && <Camera onCode={handleSighting} onOpenSettings={openSystemSettings} />}
      {miss?.problem && (
        <Notice
          tone="rust"
          text={miss.problem}
          action={{ label: 'Retry', onPress: () => lookUp(miss.code) }}
        />
      )}
      {miss && !miss.problem && (
        <>
          <Notice tone="amber" text={`No product has the code ${excerpt(miss.code, 60)}`} />
          {canCreate && (
            <Button
              label="Create product with this code"
              onPress={() => {
                forget();
                onCreate(miss.code);
              }}
            />
          )}
        </>
      )}
      <ManualEntry onCode={lookUp} />
    </Section>
  );
}

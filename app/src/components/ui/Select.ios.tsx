import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useColors } from '../../theme';
import { Button } from './Button';
import { Section } from './Section';
import type { SelectProps } from './selectProps';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** iOS's picker is a wheel, so it opens in a sheet, and nothing changes until Done. */
export function Select<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isDisabled,
  style,
  children,
}: SelectProps<Value>) {
  const colors = useColors();
  const [turnedTo, setTurnedTo] = useState<Value | null>(null);
  const current = choices.find((choice) => choice.value === value);

  function handleDone(picked: Value): void {
    setTurnedTo(null);
    if (picked !== value) onChange(picked);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={current?.label}
        feedback="fade"
        isDisabled={isDisabled}
        onPress={() => setTurnedTo(value)}
        style={style}
      >
        {children}
      </Touchable>
      {turnedTo !== null && (
        <Sheet title={label} onClose={() => setTurnedTo(null)}>
          <Picker selectedValue={turnedTo} onValueChange={setTurnedTo} itemStyle={{ color: colors.ink }}>
            {choices.map((choice) => (
              <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
            ))}
          </Picker>
          <Section>
            <Button label="Done" onPress={() => handleDone(turnedTo)} />
          </Section>
        </Sheet>
      )}
    </>
  );
}

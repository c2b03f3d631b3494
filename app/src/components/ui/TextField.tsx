import { useContext, useState } from 'react';
import { useColors } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { InputContext, type InputProps } from './inputContext';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, onFocus, onBlur, style, ...input }: TextFieldProps) {
  const { Input } = useContext(InputContext);
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.faint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          isFocused && styles.focused,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

import { useContext, useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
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

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A text field bound to one value of a form. */
export function FormField<Values extends FieldValues>({ control, name, ...rest }: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

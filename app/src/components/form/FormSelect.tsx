import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { SelectField, type Choice, type FieldProps } from '../ui';

interface FormSelectProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
  choices: readonly Choice<string>[];
}

/** A picker bound to one value of a form. */
export function FormSelect<Values extends FieldValues>({ control, name, ...rest }: FormSelectProps<Values>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <SelectField value={value} onChange={onChange} error={fieldState.error?.message} {...rest} />;
}

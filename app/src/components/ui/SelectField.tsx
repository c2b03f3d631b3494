import { StyleSheet, View } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Select } from './Select';
import type { SelectProps } from './selectProps';
import { Text } from './Text';

type SelectFieldProps<Value extends string> = FieldProps & Omit<SelectProps<Value>, 'children' | 'style'>;

export function SelectField<Value extends string>({ hint, error, ...select }: SelectFieldProps<Value>) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={select.label} hint={hint} error={error}>
      <Select {...select}>
        <View style={[fieldStyles.box, styles.box]}>
          <Text style={styles.value}>
            {select.choices.find((choice) => choice.value === select.value)?.label}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </View>
      </Select>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center' }, value: { flex: 1 } });

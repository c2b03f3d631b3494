import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../theme';
import type { SelectProps } from './selectProps';

/** The platform's own picker, lying unseen over the children so that a tap on them opens it. */
export function Select<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isDisabled,
  style,
  children,
}: SelectProps<Value>) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[style, (isDisabled && styles.disabled) || (isFocused && styles.focused)]}>
      <View aria-hidden>{children}</View>
      <View style={styles.cover}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!isDisabled}
          selectedValue={value}
          onValueChange={(picked) => picked !== value && onChange(picked)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.picker}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, opacity: 0, overflow: 'hidden' },
  picker: { width: '100%', height: '100%', fontSize: 16 },
  focused: { borderRadius: 12, backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));

import { useContext, useState } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles, typeScale, useColors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputContext, type InputProps } from './inputContext';

interface SearchFieldProps extends Pick<InputProps, 'autoFocus' | 'onSubmitEditing' | 'submitBehavior'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** The search pill, with its own gutter. */
export function SearchField({ label, ...input }: SearchFieldProps) {
  const { Input } = useContext(InputContext);
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingStart: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.ink },
  input: { ...typeScale.body, flex: 1, minWidth: 0, minHeight: layout.touchTarget, color: colors.ink },
}));

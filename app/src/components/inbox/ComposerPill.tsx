import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import type { ComposerMode } from '@support/domain';
import { layout, radius, themedStyles, typeScale, useColors } from '../../theme';
import { Icon, IconButton, Touchable } from '../ui';
import type { InputProps } from '../ui/inputContext';
import { MODE_NAMES } from './labels';

const WORDS = {
  reply: { placeholder: 'Write a reply', send: 'Send reply' },
  note: { placeholder: 'Write a note for the team', send: 'Add note' },
};

interface ComposerPillProps {
  mode: ComposerMode;
  input: Pick<InputProps, 'ref' | 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  canSend: boolean;
  canAttach: boolean;
  onSend(): void;
  onAttach(): void;
  onFocusChange(isFocused: boolean): void;
  /** The draft's files. */
  children: ReactNode;
}

export function ComposerPill({
  mode,
  input,
  canSend,
  canAttach,
  onSend,
  onAttach,
  onFocusChange,
  children,
}: ComposerPillProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isNote = mode === 'note';

  function handleFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <View style={[styles.pill, isFocused && styles.focused, isNote && styles.note]}>
      {children}
      <View style={styles.line}>
        <IconButton
          icon="attach"
          label="Attach a photo or file"
          color="muted"
          isDisabled={!canAttach}
          onPress={onAttach}
        />
        <TextInput
          {...input}
          multiline
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          aria-label={MODE_NAMES[mode]}
          placeholder={WORDS[mode].placeholder}
          placeholderTextColor={colors.faint}
          onFocus={() => handleFocus(true)}
          onBlur={() => handleFocus(false)}
          onKeyPress={handleKeyPress}
          style={styles.input}
        />
        <Touchable
          aria-label={WORDS[mode].send}
          feedback="fade"
          isDisabled={!canSend}
          onPress={onSend}
          style={styles.sendTarget}
        >
          <View style={[styles.send, canSend && (isNote ? styles.sendNote : styles.sendReply)]}>
            <Icon name="arrow-up" size={20} color={!canSend ? 'muted' : isNote ? 'onBrand' : 'page'} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  pill: {
    padding: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.ink },
  note: { borderColor: colors.amber, backgroundColor: colors.amberWash },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    maxHeight: 164,
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.ink,
  },
  sendTarget: { ...centered, width: layout.touchTarget, height: layout.touchTarget },
  send: { ...centered, width: 34, height: 34, borderRadius: 17 },
  sendReply: { backgroundColor: colors.ink },
  sendNote: { backgroundColor: colors.brand },
}));

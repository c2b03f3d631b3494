import { View } from 'react-native';
import { COMPOSER_MODES, type ComposerMode } from '@support/domain';
import { layout, radius, space, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { MODE_NAMES } from './labels';

interface ModeSwitchProps {
  mode: ComposerMode;
  /** The mode that is not in view holds a draft. */
  hasOtherDraft: boolean;
  onChange(mode: ComposerMode): void;
}

export function ModeSwitch({ mode, hasOtherDraft, onChange }: ModeSwitchProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Kind of message" style={styles.group}>
      {COMPOSER_MODES.map((option) => {
        const isChosen = option === mode;
        const hasDraft = !isChosen && hasOtherDraft;
        const color = !isChosen ? 'muted' : option === 'note' ? 'amber' : 'ink';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            aria-label={hasDraft ? `${MODE_NAMES[option]}, has a draft` : MODE_NAMES[option]}
            feedback="fade"
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.option, isChosen && styles[option]]}>
              {option === 'note' && <Icon name="lock-closed" size={12} color={color} />}
              <Text variant="label" color={color}>
                {MODE_NAMES[option]}
              </Text>
              {hasDraft && <Icon name="pencil" size={12} color={color} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row' },
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  option: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  reply: { backgroundColor: colors.raised },
  note: { backgroundColor: colors.amberWash },
}));

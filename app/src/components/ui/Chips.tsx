import { ScrollView, View } from 'react-native';
import { layout, radius, space, themedStyles, useIsWide } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

interface ChipsProps<Value extends string> {
  label: string;
  choices: readonly (Choice<Value> & { count?: number })[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Wraps within a form, rather than scrolling from edge to edge above a list. */
  isInline?: boolean;
}

/** A single choice among pills. */
export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isInline,
}: ChipsProps<Value>) {
  const styles = useStyles();
  // A mouse has no easy way to scroll sideways.
  const wraps = useIsWide() || isInline;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wraps && styles.wrapping, !isInline && styles.band]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.count === undefined ? choice.label : `${choice.label}, ${choice.count}`}
            feedback="fade"
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text variant="label" color={isChosen ? 'page' : 'ink'}>
                {choice.label}
              </Text>
              {choice.count !== undefined && (
                <Text variant="secondary" color={isChosen ? 'page' : 'muted'}>
                  {choice.count.toLocaleString()}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: space.sm },
  band: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  wrapping: { flexWrap: 'wrap' },
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.ink },
}));

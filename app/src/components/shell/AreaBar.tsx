import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

export interface Area<Name extends string> {
  name: Name;
  icon: IconName;
  activeIcon: IconName;
  unread?: number;
}

interface AreaBarProps<Name extends string> {
  areas: Area<Name>[];
  active: Name | undefined;
  /** Down the left side of a wide window, rather than along the bottom. */
  isRail?: boolean;
  onPress(name: Name): void;
}

export function AreaBar<Name extends string>({ areas, active, isRail, onPress }: AreaBarProps<Name>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={isRail ? [styles.rail, { paddingTop: top + space.sm }] : [styles.bar, { paddingBottom: bottom }]}
    >
      {areas.map(({ name, icon, activeIcon, unread = 0 }) => {
        const isActive = name === active;
        const color = isActive ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
            onPress={() => onPress(name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View>
              <Icon name={isActive ? activeIcon : icon} color={color} />
              {unread > 0 && (
                <View style={styles.count}>
                  <Text variant="tab" color="onBrand" allowFontScaling={false}>
                    {unread > 99 ? '99+' : unread}
                  </Text>
                </View>
              )}
            </View>
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.page },
  rail: {
    width: 88,
    gap: space.xs,
    padding: space.sm,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, minHeight: 56 },
  railTab: { minHeight: 64, borderRadius: radius.md },
  count: {
    position: 'absolute',
    top: -4,
    start: 15,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 9,
    backgroundColor: colors.brand,
  },
}));

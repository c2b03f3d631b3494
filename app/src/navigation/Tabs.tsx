import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { AreaBar } from '../components/shell/AreaBar';
import { useCan } from '../hooks/useMembership';
import { useOverview } from '../hooks/useOverview';
import { useIsWide } from '../theme';
import { guardScreen } from './guardScreen';
import { navigationRef } from './navigationRef';
import type { TabParams } from './params';
import { tabScreens } from './tabScreens';

const Tab = createBottomTabNavigator<TabParams>();

type TabControls = Pick<BottomTabBarProps, 'state' | 'navigation'>;

/** The rail stands outside the navigators, to stay in view beside every screen. It steers the tabs through this. */
const useTabControls = create<TabControls | null>(() => null);

function Areas({ state, navigation, isRail }: TabControls & { isRail?: boolean }) {
  const unread = useOverview().data?.conversations?.unread;
  const areas = tabScreens
    .filter(({ name }) => state.routeNames.includes(name))
    .map((area) => (area.name === 'Inbox' ? { ...area, unread } : area));

  function handlePress(name: keyof TabParams): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Each tab's list hears this, and goes to its top when the tab is already the one in view.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!navigation.isFocused()) navigationRef.dispatch(StackActions.popToTop());
    navigation.navigate(name, route?.params);
  }

  const active = state.routes[state.index]?.name as keyof TabParams | undefined;
  return <AreaBar areas={areas} active={active} isRail={isRail} onPress={handlePress} />;
}

function TabBar({ state, navigation }: TabControls) {
  useEffect(() => {
    useTabControls.setState({ state, navigation }, true);
    return () => useTabControls.setState(null, true);
  }, [state, navigation]);
  return useIsWide() ? null : <Areas state={state} navigation={navigation} />;
}

export function Rail() {
  const controls = useTabControls();
  return useIsWide() && controls ? <Areas {...controls} isRail /> : null;
}

export function Tabs() {
  const can = useCan();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      {tabScreens
        .filter(({ permission }) => can(permission))
        .map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component as ComponentType} />
        ))}
    </Tab.Navigator>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PRODUCT_NAME } from '../config';
import { useConnection } from '../hooks/useConnection';
import { useCan } from '../hooks/useMembership';
import { OrderAlerts } from '../screens/orders/OrderAlerts';
import { useAccount } from '../stores/session';
import { useColors, useScheme } from '../theme';
import { guardScreen } from './guardScreen';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import type { RootParams } from './params';
import { startingState, rememberPlace } from './place';
import { loadSecondaryScreens } from './secondary';
import { stackScreens } from './stackScreens';
import { Rail, Tabs } from './Tabs';

const Stack = createStackNavigator<RootParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // On the web a detached list measures as empty, mounts every row and loses its scroll position.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

export function RootNavigator() {
  const can = useCan();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: colors.page } }),
    [base, colors],
  );
  const { workspaceId, status, cache } = useConnection();
  const [owner] = useState(() => `${useAccount.getState().user?.id} ${workspaceId}`);
  const [initialState] = useState(() => startingState(owner));

  useEffect(loadSecondaryScreens, []);

  function remember(): void {
    rememberPlace(owner, navigationRef.getRootState());
  }

  function handleStateChange(): void {
    remember();
    if (!status.getState().isLive) void cache.refetch();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options, route) => `${String(options?.title ?? route?.name)} · ${PRODUCT_NAME}`,
      }}
      onReady={remember}
      onStateChange={handleStateChange}
    >
      <View style={styles.window}>
        <Rail />
        <View style={styles.screens}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {stackScreens
              .filter(({ permission }) => can(permission))
              .map(({ name, title, component }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component as ComponentType}
                  options={{ title }}
                />
              ))}
          </Stack.Navigator>
        </View>
      </View>
      <OrderAlerts />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: 'row' }, screens: { flex: 1 } });

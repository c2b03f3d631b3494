import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { WEB_BASE_PATH } from '../config';
import type { RootParams } from './params';
import { stackScreens } from './stackScreens';
import { tabScreens } from './tabScreens';

export const linking: LinkingOptions<RootParams> = {
  prefixes: Platform.OS === 'web' ? [] : [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? WEB_BASE_PATH : undefined,
    // So that a link followed while the app is open adds a screen, and keeps those beneath.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabScreens.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    },
  },
  /** Puts a screen's own area beneath it, for Back to go to. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const top = state?.routes.at(-1);
    const screen = stackScreens.find(({ name }) => name === top?.name);
    if (!top || !screen) return state;
    return {
      index: 1,
      routes: [{ name: 'Tabs', state: { routes: [{ name: screen.area ?? 'More' }] } }, top],
    };
  },
};

import type { LinkingOptions } from '@react-navigation/native';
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
    // So that Back has somewhere to go from a screen that was opened by its link.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabScreens.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    },
  },
};

/** Stand-ins for what only a phone has. The server is not mocked: see `app.js`. */

jest.mock('@react-native-async-storage/async-storage', () => require('./phone').asyncStorage);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('expo-linking', () => ({ createURL: (path) => `support-workspace://${path.replace(/^\//, '')}` }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('../src/device/downloads');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(76),
  };
});

function mute(level, phrase) {
  const log = console[level];
  console[level] = (message, ...rest) => String(message).includes(phrase) || log(message, ...rest);
}

// Answers and events arrive from a real server, outside any act().
mute('error', 'not wrapped in act');
// From React Navigation's stack, at every launch.
mute('warn', 'InteractionManager has been deprecated');
mute('info', 'Order alerts are registered');

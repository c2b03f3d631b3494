const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
  'react-error-boundary',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  // Its Node build, so that requests really reach the stand-in.
  moduleNameMapper: { '^axios$': require.resolve('axios/dist/node/axios.cjs') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  // In a fresh clone the first test compiles the whole app, which takes a minute or two.
  testTimeout: 300_000,
  maxWorkers: 2,
};

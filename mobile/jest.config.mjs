import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SOURCE = '\\.[jt]sx?$';

/** Prefixes of the packages that ship Flow, JSX or only ES modules. */
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@tamagui',
  'p-timeout',
  'supercluster',
  'kdbush',
  'rbush',
  'quickselect',
];

export default {
  // On a cold cache, a first render also compiles the parts of React Native that it needs.
  testTimeout: 300_000,
  // Workers would each compile the same modules, and miss their half second to exit on a busy machine.
  maxWorkers: 1,
  projects: [android, ios].map(({ watchPlugins, ...preset }) => ({
    ...preset,
    testMatch: ['<rootDir>/**/*.jest.{ts,tsx}'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE] },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/device/native/__fixtures__/nativeModules.ts'],
    clearMocks: true,
  })),
};

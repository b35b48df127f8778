const path = require('node:path');

const BABEL_TRANSFORM = [
  'babel-jest',
  { configFile: path.join(__dirname, 'mobile/babel.config.js') },
];

// These packages publish ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@quidone',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'firebase',
  '@firebase',
];

const SHARED_OPTIONS = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/jest/NodeFirebaseEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '^.+\\.(js|ts|tsx)$': BABEL_TRANSFORM, '^.+\\.mjs$': BABEL_TRANSFORM },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // Selects the source that Metro uses, not the CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  modulePathIgnorePatterns: [
    '<rootDir>/functions/(emulator/)?dist',
    '<rootDir>/(artifacts|\\.data)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};

const SET_UP_LIBRARIES = '<rootDir>/test/support/jest/setUpLibraries.ts';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'components',
      testMatch: ['<rootDir>/mobile/src/**/*.test.tsx'],
      setupFilesAfterEnv: [SET_UP_LIBRARIES],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
      setupFilesAfterEnv: [SET_UP_LIBRARIES, '<rootDir>/test/support/jest/setUpAcceptance.ts'],
    },
  ],
};

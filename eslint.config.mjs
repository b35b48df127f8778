import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@dev-amirzubair/react-native-voice',
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];

// The shared tsconfig declares these for the preview and the server.
const NON_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'Intl',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'window',
];
const HERMES_MESSAGE = 'Missing or incomplete in Hermes and React Native.';

/** Matches a relative import that leaves its directory for one of `directories`. */
function forbidDirectories(directories, message) {
  return { regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`, message };
}

const VIEW_DIRECTORIES = ['screens', 'components', 'navigation', 'ui', 'hooks'];
const DIRECTION_MESSAGE = 'Imports point one way: screens, store, sync and services, packages.';

const noDevelopmentCode = forbidDirectories(
  ['dev', 'test', 'bench'],
  'Shipped code cannot import development or test code.',
);
const noIconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index adds every icon to the bundle.',
};
const noNativeCode = {
  regex: `^((${NATIVE_ONLY_LIBRARIES.join('|')})|(\\.\\.?/)+native)(/|$)`,
  message: 'Only mobile/src/native imports native-only code. Use an interface in services/.',
};
const noServerCode = {
  regex: '^(firebase-admin|firebase-functions|@cuelight/parser|(\\.\\./)+functions)(/|$)',
  message: 'The app reaches the server through callables only.',
};
const noPlatformCode = {
  regex: '^(react|react-native|firebase|firebase-admin|firebase-functions)(/|$)',
  message: 'Packages are independent of React Native and Firebase.',
};

const SHIPPED_PATTERNS = [noDevelopmentCode, noIconIndex];
const APP_PATTERNS = [...SHIPPED_PATTERNS, noNativeCode, noServerCode];

/** A later entry replaces the patterns of an earlier one for the files that both match. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default typescript.config(
  { ignores: ['**/dist/', '.data/', 'artifacts/', 'mobile/ios/', 'mobile/android/'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'packages/{domain,theme}/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NON_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'AbortSignal', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['mobile/**'], [...SHIPPED_PATTERNS, noServerCode]),
  restrictImports(['mobile/src/**'], APP_PATTERNS),
  restrictImports(
    ['mobile/src/{components,ui,hooks}/**'],
    [...APP_PATTERNS, forbidDirectories(['screens'], DIRECTION_MESSAGE)],
  ),
  restrictImports(
    ['mobile/src/store/**'],
    [...APP_PATTERNS, forbidDirectories(VIEW_DIRECTORIES, DIRECTION_MESSAGE)],
  ),
  restrictImports(
    ['mobile/src/{sync,services}/**'],
    [...APP_PATTERNS, forbidDirectories([...VIEW_DIRECTORIES, 'store'], DIRECTION_MESSAGE)],
  ),
  restrictImports(['mobile/src/native/**'], [...SHIPPED_PATTERNS, noServerCode]),
  restrictImports(
    ['functions/**'],
    [noDevelopmentCode, forbidDirectories(['mobile'], DIRECTION_MESSAGE)],
  ),
  restrictImports(
    ['packages/**'],
    [
      noDevelopmentCode,
      noPlatformCode,
      forbidDirectories(['mobile', 'functions'], DIRECTION_MESSAGE),
    ],
  ),
);

import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, which warn in development.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    printWarning(message, ...details);
  }
};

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

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, and looks for native views.
const BOTTOM_SHEET_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!BOTTOM_SHEET_WARNING_PATTERN.test(String(message))) printWarning(message, ...details);
};

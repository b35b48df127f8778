import '../../../dev/backend/emulatorEnvironment';
import { configure } from '@testing-library/react-native';
import { runCleanups } from '../cleanups';

configure({ asyncUtilTimeout: 15_000 });

// Snapshots arrive from the emulators at any time, so React cannot expect every update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(runCleanups);

import '../../../dev/backend/emulatorEnvironment';
import { configure } from '@testing-library/react-native';
import { runCleanups } from '../cleanups';

// Long enough for the app to replace a stalled Firestore connection on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Snapshots arrive from the emulators at any time, so React cannot expect every update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(runCleanups);

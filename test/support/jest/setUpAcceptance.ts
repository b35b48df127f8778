import '../../../dev/backend/emulatorEnvironment';
import { configure } from '@testing-library/react-native';
import { runCleanups } from '../cleanups';

// Long enough for the app to replace a stalled Firestore connection on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Under load the Firestore emulator sometimes aborts a transaction or corrupts a stream.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Snapshots arrive from the emulators at any time, so React cannot expect every update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(runCleanups);

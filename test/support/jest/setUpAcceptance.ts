import '../../../dev/backend/emulatorEnvironment';
import { configure } from '@testing-library/react-native';
import { runCleanups } from '../cleanups';
import { waitUntil } from '../waitUntil';

// Long enough for the app to replace a stalled Firestore connection on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Under load the Firestore emulator sometimes aborts a transaction or corrupts a stream.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Snapshots arrive from the emulators at any time, so React cannot expect every update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(runCleanups);

function hasOpenSocket(): boolean {
  return process.getActiveResourcesInfo().includes('TCPSocketWrap');
}

// `terminate` and `deleteApp` resolve before the emulators have ended Firestore's streams and
// answered the calls in flight. Until then, their sockets would keep Jest from exiting.
afterAll(() => waitUntil(() => !hasOpenSocket()));

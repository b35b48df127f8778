import { expect, it, vi } from 'vitest';
import { createLifecycleService } from './createLifecycleService';

const addEventListener = vi.hoisted(() => vi.fn());
vi.mock('react-native', () => ({ AppState: { addEventListener } }));
vi.mock('react-native-bootsplash', () => ({ default: {} }));

it.each([
  ['onForeground', 'active', 1],
  ['onBackground', 'background', 1],
  ['onBackground', 'inactive', 0],
] as const)('%s reports the state %s %i times', (method, state, expectedCount) => {
  const listener = vi.fn();
  createLifecycleService()[method](listener);
  addEventListener.mock.lastCall?.[1](state);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

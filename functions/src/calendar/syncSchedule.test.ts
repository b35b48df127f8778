import { MINUTE_MS } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { getNextSyncAt } from './syncSchedule';

describe('getNextSyncAt', () => {
  it.each([
    [0, 180],
    [1, 15],
    [3, 60],
    [2000, 1440],
  ])(
    'after %i failures waits %i minutes and up to a fifth more',
    (failureCount, expectedMinutes) => {
      const minutes = getNextSyncAt(failureCount, 0) / MINUTE_MS;
      expect(minutes).toBeGreaterThanOrEqual(expectedMinutes);
      expect(minutes).toBeLessThanOrEqual(expectedMinutes * 1.2);
    },
  );
});

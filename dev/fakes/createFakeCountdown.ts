import type { CountdownSegment } from '@cuelight/domain';
import type { CountdownService } from '../../mobile/src/services/CountdownService';

export interface FakeCountdown extends CountdownService {
  getSegments(): readonly CountdownSegment[];
  /** Makes `show` reject with `error` until it is set to `null`. */
  setFailure(error: Error | null): void;
}

export function createFakeCountdown(): FakeCountdown {
  let shownSegments: readonly CountdownSegment[] = [];
  let failure: Error | null = null;
  return {
    async show(segments) {
      if (failure) throw failure;
      shownSegments = segments;
    },
    getSegments: () => shownSegments,
    setFailure(error) {
      failure = error;
    },
  };
}

import type { CountdownSegment } from '@cuelight/domain';
import type { CountdownService } from '../../mobile/src/services/CountdownService';

export interface FakeCountdown extends CountdownService {
  getSegments(): readonly CountdownSegment[];
}

export function createFakeCountdown(): FakeCountdown {
  let shownSegments: readonly CountdownSegment[] = [];
  return {
    async show(segments) {
      shownSegments = segments;
    },
    getSegments: () => shownSegments,
  };
}

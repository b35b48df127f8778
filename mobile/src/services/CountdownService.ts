import type { CountdownSegment } from '@cuelight/domain';

/** The Lock Screen, the Dynamic Island and the home widgets. */
export interface CountdownService {
  /** Replaces what they display. `segments` are ordered and disjoint; an empty list clears them. */
  show(segments: readonly CountdownSegment[]): Promise<void>;
}

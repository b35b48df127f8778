import { z } from 'zod';
import { SECOND_MS } from '../time';

export const frameRateSchema = z.enum(['23.976', '24', '25', '29.97', '30', '50', '59.94']);
export type FrameRate = z.infer<typeof frameRateSchema>;

/** In ascending order. The schema's own `options` lists the integer rates first. */
export const FRAME_RATES: readonly FrameRate[] = [...frameRateSchema.options].sort(
  (first, second) => Number(first) - Number(second),
);

export interface FrameTiming {
  /** A frame lasts `frameTicks / ticksPerSecond` seconds, in the terms that Final Cut writes. */
  frameTicks: number;
  ticksPerSecond: number;
  /** The frames in one timecode second. */
  timebase: number;
  /** The labels that drop-frame timecode skips each minute, or 0 if the rate has no such mode. */
  droppedLabelCount: number;
}

export const FRAME_TIMINGS: Record<FrameRate, FrameTiming> = {
  '23.976': { frameTicks: 1001, ticksPerSecond: 24_000, timebase: 24, droppedLabelCount: 0 },
  '24': { frameTicks: 100, ticksPerSecond: 2400, timebase: 24, droppedLabelCount: 0 },
  '25': { frameTicks: 1, ticksPerSecond: 25, timebase: 25, droppedLabelCount: 0 },
  '29.97': { frameTicks: 1001, ticksPerSecond: 30_000, timebase: 30, droppedLabelCount: 2 },
  '30': { frameTicks: 100, ticksPerSecond: 3000, timebase: 30, droppedLabelCount: 0 },
  '50': { frameTicks: 100, ticksPerSecond: 5000, timebase: 50, droppedLabelCount: 0 },
  '59.94': { frameTicks: 1001, ticksPerSecond: 60_000, timebase: 60, droppedLabelCount: 4 },
};

export function supportsDropFrame(frameRate: FrameRate): boolean {
  return FRAME_TIMINGS[frameRate].droppedLabelCount > 0;
}

/** Returns the index of the frame that is showing `offsetMs` after frame 0. */
export function getFrameIndex(offsetMs: number, frameRate: FrameRate): number {
  const { frameTicks, ticksPerSecond } = FRAME_TIMINGS[frameRate];
  // A cycle holds exactly `ticksPerSecond` frames. Splitting there keeps each product below 2^53.
  const cycleMs = frameTicks * SECOND_MS;
  const cycleCount = Math.floor(offsetMs / cycleMs);
  const remainingFrames = Math.floor(((offsetMs % cycleMs) * ticksPerSecond) / cycleMs);
  return cycleCount * ticksPerSecond + remainingFrames;
}

import { FRAME_TIMINGS, type FrameRate } from './frameRates';

export interface TimecodeFormat {
  frameRate: FrameRate;
  isDropFrame: boolean;
}

const TIMECODE_PATTERN = /^([01]\d|2[0-3]):([0-5]\d):([0-5]\d)[:;](\d\d)$/;

function padField(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Drop-frame timecode skips the first labels of each minute, except every tenth minute. */
function countSkippedLabels(frameIndex: number, frameRate: FrameRate): number {
  const { timebase, droppedLabelCount } = FRAME_TIMINGS[frameRate];
  const shortMinuteFrames = timebase * 60 - droppedLabelCount;
  const tenMinuteFrames = shortMinuteFrames * 10 + droppedLabelCount;
  const blockCount = Math.floor(frameIndex / tenMinuteFrames);
  const frameInBlock = Math.max(0, (frameIndex % tenMinuteFrames) - droppedLabelCount);
  return droppedLabelCount * (blockCount * 9 + Math.floor(frameInBlock / shortMinuteFrames));
}

/** `HH:MM:SS:FF`, with `;` before the frames in drop-frame mode. Hours do not wrap at 24. */
export function formatTimecode(frameIndex: number, format: TimecodeFormat): string {
  const { frameRate, isDropFrame } = format;
  const { timebase } = FRAME_TIMINGS[frameRate];
  const label = isDropFrame ? frameIndex + countSkippedLabels(frameIndex, frameRate) : frameIndex;
  const totalSeconds = Math.floor(label / timebase);
  const hours = padField(Math.floor(totalSeconds / 3600));
  const minutes = padField(Math.floor(totalSeconds / 60) % 60);
  const seconds = padField(totalSeconds % 60);
  return `${hours}:${minutes}:${seconds}${isDropFrame ? ';' : ':'}${padField(label % timebase)}`;
}

/** Returns the index of the frame labelled `00` at `minuteCount`, ignoring that minute's skip. */
export function countFramesInMinutes(minuteCount: number, format: TimecodeFormat): number {
  const { timebase, droppedLabelCount } = FRAME_TIMINGS[format.frameRate];
  const shortMinuteCount = format.isDropFrame ? minuteCount - Math.floor(minuteCount / 10) : 0;
  return minuteCount * 60 * timebase - shortMinuteCount * droppedLabelCount;
}

/** Returns the frame index of `timecode`. Throws if no frame has that label in `format`. */
export function parseTimecode(timecode: string, format: TimecodeFormat): number {
  const fields = TIMECODE_PATTERN.exec(timecode)?.slice(1).map(Number) ?? [];
  const [hours = 0, minutes = 0, seconds = 0, frames = 0] = fields;
  const frameIndex =
    countFramesInMinutes(hours * 60 + minutes, format) +
    seconds * FRAME_TIMINGS[format.frameRate].timebase +
    frames;
  // A malformed, skipped or out-of-range label does not survive the round trip.
  if (formatTimecode(frameIndex, format).replace(';', ':') !== timecode.replace(';', ':')) {
    throw new RangeError(
      `timecode "${timecode}" is not a valid HH:MM:SS:FF label at frameRate ${format.frameRate}`,
    );
  }
  return frameIndex;
}

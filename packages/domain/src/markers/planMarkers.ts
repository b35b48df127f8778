import { z } from 'zod';
import { frameRateSchema, getFrameIndex, supportsDropFrame, type FrameRate } from './frameRates';
import { cleanText } from './markerText';
import { countFramesInMinutes, parseTimecode, type TimecodeFormat } from './timecode';

export const editorSchema = z.enum(['finalCut', 'resolve', 'premiere']);
export type Editor = z.infer<typeof editorSchema>;

/** Where each editor starts a new timeline. */
export const DEFAULT_START_TIMECODES: Record<Editor, string> = {
  finalCut: '00:00:00:00',
  resolve: '01:00:00:00',
  premiere: '00:00:00:00',
};

const UNTITLED_MARKER_TEXT = 'Marked moment';
const MINUTES_PER_DAY = 24 * 60;

export interface MarkerOptions {
  editor: Editor;
  frameRate: FrameRate;
  /** The instant of the clip's first frame, in epoch milliseconds. */
  clipStart: number;
  title: string;
  notes: readonly { text: string; capturedAt: number }[];
  /** For 29.97 and 59.94 only. The default is false. */
  isDropFrame?: boolean;
  /** The timecode of the timeline's first frame. The default is the editor's own. */
  startTimecode?: string;
}

export interface Marker {
  /** Counted from the clip's first frame. */
  frameIndex: number;
  text: string;
}

export interface MarkerPlan extends TimecodeFormat {
  title: string;
  /** The frame index of the start timecode. */
  startFrame: number;
  /** In time order. */
  markers: Marker[];
  /** The notes before `clipStart`. */
  skippedCount: number;
  /** The notes that an EDL cannot hold because their timecode reaches 24:00:00:00. */
  outOfRangeCount: number;
}

function checkChoice(name: string, value: string, choices: readonly string[]): void {
  if (!choices.includes(value)) {
    throw new RangeError(`${name} "${value}" is not one of ${choices.join(', ')}`);
  }
}

function checkOptions({ editor, frameRate, isDropFrame, clipStart, notes }: MarkerOptions): void {
  checkChoice('editor', editor, editorSchema.options);
  checkChoice('frameRate', frameRate, frameRateSchema.options);
  if (isDropFrame && !supportsDropFrame(frameRate)) {
    throw new RangeError(`isDropFrame requires frameRate 29.97 or 59.94, not ${frameRate}`);
  }
  if (!Number.isFinite(clipStart)) {
    throw new RangeError(`clipStart ${clipStart} is not an epoch time in milliseconds`);
  }
  const invalidIndex = notes.findIndex(({ capturedAt }) => !Number.isFinite(capturedAt));
  if (invalidIndex >= 0) {
    throw new RangeError(`notes[${invalidIndex}].capturedAt is not an epoch time in milliseconds`);
  }
}

/** Converts the notes to markers. Throws a `RangeError` that names an invalid option. */
export function planMarkers(options: MarkerOptions): MarkerPlan {
  checkOptions(options);
  const { editor, frameRate, clipStart, notes, isDropFrame = false } = options;
  const format = { frameRate, isDropFrame };
  const startFrame = parseTimecode(
    options.startTimecode ?? DEFAULT_START_TIMECODES[editor],
    format,
  );
  // An EDL event ends one frame after its marker, and that timecode must be in range too.
  const frameLimit =
    editor === 'resolve'
      ? countFramesInMinutes(MINUTES_PER_DAY, format) - startFrame - 1
      : Infinity;

  const allMarkers = notes
    .filter(({ capturedAt }) => capturedAt >= clipStart)
    .sort((first, second) => first.capturedAt - second.capturedAt)
    .map(({ capturedAt, text }) => ({
      frameIndex: getFrameIndex(capturedAt - clipStart, frameRate),
      text: cleanText(text) || UNTITLED_MARKER_TEXT,
    }));
  const markers = allMarkers.filter(({ frameIndex }) => frameIndex < frameLimit);
  return {
    frameRate,
    isDropFrame,
    title: cleanText(options.title) || 'Cuelight',
    startFrame,
    markers,
    skippedCount: notes.length - allMarkers.length,
    outOfRangeCount: allMarkers.length - markers.length,
  };
}

import {
  findNoteContext,
  getNoteTime,
  MINUTE_MS,
  supportsDropFrame,
  type FieldNote,
  type MarkerOptions,
  type TimedItem,
} from '@cuelight/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { NoteJob } from '../../components/notes/NoteJobLoader';
import { useSession } from '../../hooks/useSession';

interface ExportOptions {
  options: Required<MarkerOptions>;
  usesMovedTimes: boolean;
  setUsesMovedTimes(value: boolean): void;
  setClipStart(instant: number): void;
}

/** The start of the first note's item, else of its minute, so that the default skips no note. */
function getDefaultClipStart(
  notes: MarkerOptions['notes'],
  timedItems: readonly TimedItem[],
): number {
  const firstTime = notes.reduce((time, { capturedAt }) => Math.min(time, capturedAt), Infinity);
  const context = findNoteContext(timedItems, firstTime);
  return context?.relation === 'during'
    ? context.timedItem.start
    : firstTime - (firstTime % MINUTE_MS);
}

/** Combines the remembered choices with the job's notes, of which there must be at least one. */
export function useExportOptions({ job, timedItems }: NoteJob, notes: FieldNote[]): ExportOptions {
  const { exportChoices } = useSession().notes;
  const choices = useStore(exportChoices);
  const [usesMovedTimes, setUsesMovedTimes] = useState(false);

  const options = useMemo(() => {
    const { editor, frameRate, prefersDropFrame, startTimecodes, lastClip } = choices;
    const markerNotes = usesMovedTimes
      ? notes.map((note) => ({ text: note.text, capturedAt: getNoteTime(note) }))
      : notes;
    return {
      editor,
      frameRate,
      isDropFrame: prefersDropFrame && supportsDropFrame(frameRate),
      startTimecode: startTimecodes[editor],
      clipStart:
        lastClip?.jobId === job.id ? lastClip.start : getDefaultClipStart(notes, timedItems),
      title: job.title,
      notes: markerNotes,
    };
  }, [choices, usesMovedTimes, notes, job.id, job.title, timedItems]);

  return {
    options,
    usesMovedTimes,
    setUsesMovedTimes,
    setClipStart: (start) => exportChoices.setState({ lastClip: { jobId: job.id, start } }),
  };
}

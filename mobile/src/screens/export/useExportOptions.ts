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

/**
 * The start of the first note's item, else of its minute, so that the default skips no note. A
 * moved note was taken before its item was shifted, so the item's start says nothing about its clip.
 */
function getDefaultClipStart(notes: FieldNote[], timedItems: readonly TimedItem[]): number {
  const { capturedAt, shiftMinutes } = notes.reduce((first, note) =>
    note.capturedAt < first.capturedAt ? note : first,
  );
  const context = shiftMinutes === 0 ? findNoteContext(timedItems, capturedAt) : null;
  return context?.relation === 'during'
    ? context.timedItem.start
    : capturedAt - (capturedAt % MINUTE_MS);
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

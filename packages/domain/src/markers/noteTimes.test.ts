import { describe, expect, it } from 'vitest';
import { buildItem, type FieldNote, type RunSheetItem } from '../schemas';
import { NO_SHIFT, type JobShift } from '../shift';
import { getScheduledItems, getTimedItems, type TimedItem } from '../timeline';
import { findNoteContext, formatNoteContext, listNoteMoves } from './noteTimes';

function parseTime(clockTime: string): number {
  return Date.parse(`2027-03-13T${clockTime}Z`);
}

function buildTimedItem(title: string, start: string, end?: string): RunSheetItem {
  const times = { originalStart: parseTime(start), originalEnd: end ? parseTime(end) : null };
  return buildItem({ id: title, jobId: 'job', title, sortKey: 0, ...times });
}

const ITEMS = [
  buildTimedItem('Ceremony', '14:00', '15:00'),
  buildTimedItem('Drone', '14:10', '14:20'),
  buildTimedItem('Photos', '16:00'),
  { ...buildTimedItem('Reception', '18:00'), isFixed: true },
];

function scheduleItems(shift: Partial<JobShift> = {}): TimedItem[] {
  const job = { startDate: '2027-03-13', timeZone: 'UTC', ...NO_SHIFT, ...shift };
  return getTimedItems(getScheduledItems(job, ITEMS));
}

function buildNote(clockTime: string, shiftMinutes = 0): FieldNote {
  return {
    id: clockTime,
    jobId: 'job',
    authorId: 'author',
    text: '',
    capturedAt: parseTime(clockTime),
    shiftedWithDay: shiftMinutes !== 0,
    shiftMinutes,
    source: 'typed',
    deleted: false,
    updatedAt: 0,
  };
}

function listTotals(notes: FieldNote[], from: Partial<JobShift>, to: Partial<JobShift>): number[] {
  return listNoteMoves(notes, scheduleItems(from), scheduleItems(to)).map(
    (move) => move.shiftMinutes,
  );
}

describe('findNoteContext', () => {
  it.each([
    ['13:59', 'Before Ceremony'],
    ['14:00', 'Ceremony'],
    ['14:15', 'Drone'],
    ['14:30', 'Ceremony'],
    ['17:59', 'Photos'],
    ['23:00', 'After Reception'],
  ])('labels a note at %s "%s"', (clockTime, label) => {
    const context = findNoteContext(scheduleItems(), parseTime(clockTime));
    expect(context && formatNoteContext(context)).toBe(label);
  });

  it('finds nothing on a run sheet without times', () => {
    expect(findNoteContext([], parseTime('14:00'))).toBeNull();
  });
});

describe('listNoteMoves', () => {
  it('moves a note as far as its item', () => {
    expect(listTotals([buildNote('14:05')], {}, { shiftMinutes: 45 })).toEqual([45]);
  });

  it('leaves a note whose item is outside the shift', () => {
    const notes = [buildNote('14:05'), buildNote('16:05')];
    expect(listTotals(notes, {}, { itemShiftMinutes: { Photos: 20 } })).toEqual([20]);
  });

  it('leaves a note in a fixed item', () => {
    expect(listTotals([buildNote('18:05')], {}, { shiftMinutes: 45 })).toEqual([]);
  });

  it('returns a moved note to its stamp on a reset', () => {
    expect(listTotals([buildNote('14:05', 45)], { shiftMinutes: 45 }, {})).toEqual([0]);
  });

  it('returns a note on a reset after its item was moved over another', () => {
    const shift = { itemShiftMinutes: { Ceremony: 75 } };
    expect(listTotals([buildNote('14:50', 75)], shift, {})).toEqual([0]);
  });

  it('limits the total to 24 hours', () => {
    const note = { ...buildNote('14:05', 60), capturedAt: parseTime('13:05') };
    expect(listTotals([note], {}, { shiftMinutes: 1440 })).toEqual([1440]);
  });
});

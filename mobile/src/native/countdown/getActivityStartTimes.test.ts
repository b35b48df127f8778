import type { CountdownSegment } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { getActivityStartTimes } from './getActivityStartTimes';

const HOUR_MS = 3_600_000;

function createSegment(startHour: number, endHour: number, hasItem: boolean): CountdownSegment {
  const interval = { startsAt: startHour * HOUR_MS, endsAt: endHour * HOUR_MS };
  const current = hasItem ? { ...interval, title: 'Item', endLabel: '' } : null;
  return { ...interval, jobId: 'job', jobTitle: 'Job', current, upcoming: [] };
}

function getStartHours(segments: CountdownSegment[], nowHour: number): number[] {
  return getActivityStartTimes(segments, nowHour * HOUR_MS).map((time) => time / HOUR_MS);
}

const eventDay = [createSegment(0, 9, false), createSegment(9, 22, true)];

it('starts an hour before the first item and again 7.5 hours later', () => {
  expect(getStartHours(eventDay, -5)).toEqual([8, 15.5]);
});

it('continues from the activity that starts now', () => {
  expect(getStartHours(eventDay, 10)).toEqual([17.5]);
});

it('returns the same times a few minutes later', () => {
  expect(getStartHours(eventDay, 10.2)).toEqual(getStartHours(eventDay, 10));
});

it('schedules nothing when the running activity outlasts the job', () => {
  expect(getStartHours(eventDay, 16)).toEqual([]);
});

it('skips the night between two days', () => {
  const twoDays = [...eventDay, createSegment(22, 34, false), createSegment(34, 36, true)];
  expect(getStartHours(twoDays, 20)).toEqual([33]);
});

it('schedules at most two activities', () => {
  expect(getStartHours([createSegment(1, 48, true)], 0)).toEqual([1, 8.5]);
});

it('does not start in an idle segment that ends long before the next entry', () => {
  const upcoming: CountdownSegment['upcoming'] = [
    { kind: 'item', title: 'Item', detail: '', startsAt: 9 * HOUR_MS, timeLabel: '' },
  ];
  const segments = [{ ...createSegment(-3, 0, false), upcoming }, ...eventDay];
  expect(getStartHours(segments, -5)).toEqual([8, 15.5]);
});

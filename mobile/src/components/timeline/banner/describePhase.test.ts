import { getTimelinePhase } from '@cuelight/domain';
import { expect, it } from 'vitest';
import {
  AT_BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
} from '../../../../../test/fixtures/alarmFixtures';
import { describePhase, type BannerContent } from './describePhase';

const { job, timedItems, legs } = buildAlarmSource([
  { title: 'Vows', start: '14:00', end: '15:00' },
  { title: 'Drone', start: '14:30', end: '14:50' },
  { title: 'Dinner', start: '18:00', end: '21:00', driveMinutes: 35, ...AT_BOATHOUSE },
  { title: 'Brunch', start: '10:00', end: '12:00', dayOffset: 1, ...AT_BOATHOUSE },
]);

function getContent(clockTime: string, dayOffset = 0): BannerContent | null {
  const now = getJobInstant(clockTime, dayOffset);
  const format = { timeZone: job.timeZone, uses24HourClock: true };
  return describePhase({
    phase: getTimelinePhase(timedItems, now, legs),
    now,
    format,
    checklists: new Map(),
  });
}

it('names the date of a job that is days away', () => {
  expect(getContent('09:00', -4)).toMatchObject({
    status: 'Saturday 13 March',
    overline: 'First · 14:00',
  });
});

it('shows the current item and counts down to the next', () => {
  expect(getContent('14:15')).toMatchObject({
    status: 'Now · Vows',
    statusDetail: 'until 15:00',
    progress: 0.25,
    timer: { target: getJobInstant('14:30') },
  });
});

it('counts the other items in progress', () => {
  expect(getContent('14:40')?.status).toBe('Now · Drone +1');
});

it('counts down to the leave time when the next item needs a drive', () => {
  expect(getContent('16:00')?.timer).toEqual({
    target: getJobInstant('17:15'),
    caption: 'until you leave',
  });
});

it('counts down to the start once it is time to leave', () => {
  expect(getContent('17:20')).toMatchObject({
    status: 'Leave now',
    timer: { target: getJobInstant('18:00') },
  });
});

it('names the weekday of a next item on another date', () => {
  expect(getContent('22:00')).toMatchObject({
    status: 'Done for today',
    overline: 'Next · Sun 10:00',
  });
});

it('is between items before an item just after midnight', () => {
  const lateJob = buildAlarmSource([
    { title: 'Send-off', start: '23:00', end: '23:30' },
    { title: 'Pack down', start: '00:10', dayOffset: 1 },
  ]);
  const now = getJobInstant('23:58');
  const content = describePhase({
    phase: getTimelinePhase(lateJob.timedItems, now, lateJob.legs),
    now,
    format: { timeZone: lateJob.job.timeZone, uses24HourClock: true },
    checklists: new Map(),
  });
  expect(content?.status).toBe('Between items');
});

it('counts down to the end of the last item', () => {
  expect(getContent('11:00', 1)?.timer).toEqual({
    target: getJobInstant('12:00', 1),
    caption: 'left',
  });
});

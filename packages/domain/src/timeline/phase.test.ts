import { describe, expect, it } from 'vitest';
import {
  AT_BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
  type ItemFixture,
} from '../../../../test/fixtures/alarmFixtures';
import { formatTimeRemaining } from './formatTimeline';
import { getTimelinePhase, type TimelinePhase } from './phase';

const WEDDING: ItemFixture[] = [
  { title: 'Vows', start: '14:00', end: '14:45' },
  { title: 'Portraits', start: '15:00' },
  { title: 'Dinner', start: '18:00', end: '21:00', driveMinutes: 35, ...AT_BOATHOUSE },
];

function getPhase(fixtures: ItemFixture[], clockTime: string, dayOffset = 0): TimelinePhase {
  const { timedItems, legs } = buildAlarmSource(fixtures);
  return getTimelinePhase(timedItems, getJobInstant(clockTime, dayOffset), legs);
}

function listCurrentTitles({ current }: TimelinePhase): string[] {
  return current.map(({ item }) => item.title);
}

describe('getTimelinePhase', () => {
  it.each([
    ['13:59', 'before'],
    ['14:00', 'inProgress'],
    ['14:45', 'gap'],
    ['17:14', 'inProgress'],
    ['17:15', 'leaveNow'],
    ['18:00', 'inProgress'],
    ['21:00', 'finished'],
  ])('at %s the phase is %s', (clockTime, expectedKind) => {
    expect(getPhase(WEDDING, clockTime).kind).toBe(expectedKind);
  });

  it('is unscheduled without a timed item', () => {
    expect(getPhase([{ title: 'Cake' }], '12:00').kind).toBe('unscheduled');
  });

  it('keeps an item from Saturday 19:20 to 01:10 current at 00:30, with 40 minutes left', () => {
    const fixture = { title: 'Reception', start: '19:20', originalEnd: getJobInstant('01:10', 1) };
    const [current] = getPhase([fixture], '00:30', 1).current;
    expect(current?.currentUntil).toBe(getJobInstant('00:30', 1) + 40 * 60_000);
  });

  it('makes overlapping items both current, latest start first', () => {
    const fixtures = [
      { title: 'Dinner', start: '18:00', end: '21:00' },
      { title: 'Speeches', start: '19:00', end: '19:30' },
    ];
    expect(listCurrentTitles(getPhase(fixtures, '19:10'))).toEqual(['Speeches', 'Dinner']);
  });

  it('runs two items with one start and no end until the next later start', () => {
    const fixtures = [
      { title: 'Bride prep', start: '10:00' },
      { title: 'Groom prep', start: '10:00' },
      { title: 'Vows', start: '14:00' },
    ];
    expect(listCurrentTitles(getPhase(fixtures, '13:59'))).toEqual(['Bride prep', 'Groom prep']);
  });

  it('does not run an item without an end through the night', () => {
    const fixtures = [
      { title: 'Dance', start: '21:00' },
      { title: 'Brunch', start: '10:00', dayOffset: 1 },
    ];
    expect(getPhase(fixtures, '22:00').kind).toBe('gap');
  });

  it('keeps a last item without an end current after its start', () => {
    expect(listCurrentTitles(getPhase([{ title: 'Exit', start: '22:00' }], '22:59'))).toEqual([
      'Exit',
    ]);
  });
});

describe('formatTimeRemaining', () => {
  const target = getJobInstant('16:00');

  it.each([
    [getJobInstant('15:22') + 48_000, '37:12'],
    [target - 1, '0:01'],
    [target + 5000, '0:00'],
    [getJobInstant('15:00'), '1:00:00'],
    [getJobInstant('09:00', -1), '1 day'],
    [getJobInstant('23:00', -4), '4 days'],
  ])('formats the time from %d as %s', (now, expectedText) => {
    expect(formatTimeRemaining(now, target, 'Australia/Sydney')).toBe(expectedText);
  });
});

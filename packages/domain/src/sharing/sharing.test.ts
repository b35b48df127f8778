import { describe, expect, it } from 'vitest';
import { buildItem } from '../schemas';
import { NO_SHIFT } from '../shift';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getScheduledItems, getTimedItems } from '../timeline';
import { buildUpdateMessage } from './crewMessages';
import { hashSchedule, type ScheduleEntry } from './schedule';
import { listScheduleChanges, summarizeScheduleChanges } from './scheduleChanges';

const NOON = Date.UTC(2027, 2, 13, 12);
const VOWS: ScheduleEntry = { id: 'a', title: 'Vows', location: null, start: NOON, end: null };
const CAKE: ScheduleEntry = { ...VOWS, id: 'b', title: 'Cake', start: NOON + HOUR_MS };

function moveEntry(entry: ScheduleEntry, minutes: number): ScheduleEntry {
  return { ...entry, start: Number(entry.start) + minutes * MINUTE_MS };
}

describe('hashSchedule', () => {
  it('changes when a start moves', () => {
    expect(hashSchedule([moveEntry(VOWS, 5)])).not.toBe(hashSchedule([VOWS]));
  });

  it('changes when an end moves', () => {
    expect(hashSchedule([{ ...VOWS, end: NOON + HOUR_MS }])).not.toBe(hashSchedule([VOWS]));
  });

  it('ignores titles and order', () => {
    expect(hashSchedule([CAKE, { ...VOWS, title: 'Ceremony' }])).toBe(hashSchedule([VOWS, CAKE]));
  });
});

describe('summarizeScheduleChanges', () => {
  it.each([
    ['No times changed', [VOWS, CAKE]],
    ['2 items moved 15 min later', [moveEntry(VOWS, 15), moveEntry(CAKE, 15)]],
    ['“Cake” moved 1 h earlier', [VOWS, moveEntry(CAKE, -60)]],
    ['2 items changed', [moveEntry(VOWS, 15), moveEntry(CAKE, 30)]],
    ['“Cake” changed', [VOWS, { ...CAKE, location: 'Barn' }]],
    ['“Cake” removed', [VOWS]],
    ['“Exit” added', [VOWS, CAKE, { ...CAKE, id: 'c', title: 'Exit' }]],
  ])('says %s', (summary, schedule) => {
    expect(summarizeScheduleChanges(listScheduleChanges([VOWS, CAKE], schedule))).toBe(summary);
  });
});

describe('buildUpdateMessage', () => {
  it('lists the next three times, with the day of those after today', () => {
    const items = [-1, 1, 2, 13, 14].map((hours, index) =>
      buildItem({
        id: `item${index}`,
        jobId: 'job',
        title: `Item ${index}`,
        sortKey: index,
        originalStart: NOON + hours * HOUR_MS,
      }),
    );
    const job = { startDate: '2027-03-13', timeZone: 'Europe/London', ...NO_SHIFT };
    const message = buildUpdateMessage({
      jobTitle: 'Gala',
      summary: '5 items moved 15 min later',
      timedItems: getTimedItems(getScheduledItems(job, items)),
      shareUrl: 'https://cuelight.example/join/abc',
      now: NOON,
      timeFormat: { timeZone: job.timeZone, uses24HourClock: true },
    });
    expect(message.split('\n')).toEqual([
      'Gala: 5 items moved 15 min later.',
      'Next (London time):',
      '13:00 Item 1',
      '14:00 Item 2',
      'Sun 01:00 Item 3',
      'Open Cuelight to update your alarms: https://cuelight.example/join/abc',
    ]);
  });

  it('writes a 12-hour time with a plain space', () => {
    const item = buildItem({
      id: 'item',
      jobId: 'job',
      title: 'Vows',
      sortKey: 0,
      originalStart: NOON,
    });
    const job = { startDate: '2027-03-13', timeZone: 'Europe/London', ...NO_SHIFT };
    const message = buildUpdateMessage({
      jobTitle: 'Gala',
      summary: 'Vows moved',
      timedItems: getTimedItems(getScheduledItems(job, [item])),
      shareUrl: 'https://cuelight.example/join/abc',
      now: NOON,
      timeFormat: { timeZone: job.timeZone, uses24HourClock: false },
    });
    expect(message).toContain('12:00 pm Vows');
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ALARM_SETTINGS,
  AT_BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
} from '../../../../test/fixtures/alarmFixtures';
import type { AlarmSource } from '../alarms';
import { formatMinuteOfDay, HOUR_MS } from '../time';
import { getTimelinePhase } from '../timeline';
import { deriveCountdownSegments } from './deriveCountdownSegments';
import type { CountdownSegment } from './types';

const CEREMONY = { title: 'Ceremony', start: '15:05', end: '15:55' };
const PHOTOS = { title: 'Family photos', start: '16:00', location: 'Chapel lawn' };
const RECEPTION = { title: 'Reception', start: '18:00', driveMinutes: 35, ...AT_BOATHOUSE };
const SPEECHES = { title: 'Speeches', start: '19:45' };

function listSegments(sources: AlarmSource[], now = 0): CountdownSegment[] {
  return deriveCountdownSegments(sources, ALARM_SETTINGS, now);
}

function getWindow(source: AlarmSource): { startsAt?: number; endsAt?: number } {
  const segments = listSegments([source]);
  return { startsAt: segments[0]?.startsAt, endsAt: segments.at(-1)?.endsAt };
}

function findSegment(sources: AlarmSource[], instant: number): CountdownSegment | undefined {
  return listSegments(sources).find(
    ({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt,
  );
}

describe('the countdown', () => {
  it('runs from midnight to the end of the last item', () => {
    expect(getWindow(buildAlarmSource([CEREMONY]))).toEqual({
      startsAt: getJobInstant('00:00'),
      endsAt: getJobInstant('15:55'),
    });
  });

  it('ends at the start of a last item that has no end', () => {
    expect(getWindow(buildAlarmSource([CEREMONY, SPEECHES])).endsAt).toBe(getJobInstant('19:45'));
  });

  it('ends with an earlier item that outlasts the last', () => {
    const source = buildAlarmSource([{ title: 'Band', start: '19:00', end: '23:00' }, SPEECHES]);
    expect(getWindow(source).endsAt).toBe(getJobInstant('23:00'));
  });

  it('starts at the leave alarm when the user leaves the night before', () => {
    const source = buildAlarmSource([{ title: 'Sunrise', start: '05:00', driveMinutes: 360 }]);
    expect(getWindow(source).startsAt).toBe(getJobInstant('22:50', -1));
  });

  it('starts at an item alarm that rings before midnight', () => {
    const source = buildAlarmSource([{ title: 'Load in', start: '00:30', alarmLeadMin: 60 }]);
    expect(getWindow(source).startsAt).toBe(getJobInstant('23:30', -1));
  });

  it('does not start at a reminder', () => {
    const source = buildAlarmSource([CEREMONY], { hasAppliedUpload: false });
    expect(getWindow(source).startsAt).toBe(getJobInstant('00:00'));
  });

  it('ends at the shifted time', () => {
    const source = buildAlarmSource([SPEECHES], { shiftMinutes: 300 });
    expect(getWindow(source).endsAt).toBe(getJobInstant('00:45', 1));
  });

  it('starts on the day before when a shift moves an item there', () => {
    const source = buildAlarmSource([CEREMONY], { shiftMinutes: -1440 });
    expect(getWindow(source).startsAt).toBe(getJobInstant('14:55', -1));
  });

  it('starts at 14:00 UTC the day before a Sydney job on 2027-10-03, a day of 23 hours', () => {
    const source = buildAlarmSource([{ title: 'Midnight', start: '00:00', dayOffset: 1 }], {
      startDate: '2027-10-03',
    });
    const startsAt = Date.parse('2027-10-02T14:00Z');
    expect(getWindow(source)).toEqual({ startsAt, endsAt: startsAt + 23 * HOUR_MS });
  });

  it('continues through the night of a multi-day job, and names the day', () => {
    const source = buildAlarmSource([CEREMONY, { title: 'Brunch', start: '10:00', dayOffset: 1 }]);
    expect(findSegment([source], getJobInstant('23:00'))).toMatchObject({
      current: null,
      upcoming: [{ title: 'Brunch', timeLabel: 'Sun 10:00' }],
    });
  });

  it('is empty for a finished job', () => {
    expect(listSegments([buildAlarmSource([CEREMONY])], getJobInstant('15:55'))).toEqual([]);
  });

  it('is empty for a job without a timed item', () => {
    expect(listSegments([buildAlarmSource([{ title: 'Cake' }])])).toEqual([]);
  });
});

describe('a segment', () => {
  const wedding = buildAlarmSource([CEREMONY, PHOTOS, RECEPTION, SPEECHES], { isWedding: true });

  it('has the item in progress', () => {
    expect(findSegment([wedding], getJobInstant('15:22'))?.current).toEqual({
      title: 'Ceremony',
      startsAt: getJobInstant('15:05'),
      endsAt: getJobInstant('15:55'),
      endLabel: 'until 15:55',
    });
  });

  it('has the next four items, leave times and sun events', () => {
    expect(findSegment([wedding], getJobInstant('15:22'))?.upcoming).toMatchObject([
      { kind: 'item', title: 'Family photos', timeLabel: '16:00' },
      { kind: 'leave', title: 'Leave for Reception', timeLabel: '17:15' },
      { kind: 'item', title: 'Reception', timeLabel: '18:00' },
      { kind: 'sun', title: 'Golden hour' },
    ]);
  });

  it('gives an item’s location and shot count', () => {
    const entry = { itemId: 'Family photos', text: 'Shot', done: false, sortKey: 0 };
    const checklistEntries = ['a', 'b'].map((id) => ({
      ...entry,
      id,
      deleted: false,
      updatedAt: 0,
    }));
    const segment = findSegment([{ ...wedding, checklistEntries }], getJobInstant('15:22'));
    expect(segment?.upcoming[0]?.detail).toBe('Chapel lawn · 2 shots');
  });

  it('has no current item in a gap', () => {
    expect(findSegment([wedding], getJobInstant('15:57'))?.current).toBeNull();
  });

  it('states no end that the run sheet does not give', () => {
    const source = buildAlarmSource([SPEECHES, { title: 'Brunch', start: '10:00', dayOffset: 1 }]);
    expect(findSegment([source], getJobInstant('20:00'))?.current?.endLabel).toBe('');
  });
});

describe('with two jobs', () => {
  const saturday = buildAlarmSource([
    SPEECHES,
    { title: 'Pack down', start: '01:00', dayOffset: 1 },
  ]);
  const sunday = buildAlarmSource([CEREMONY], { id: 'sunday', startDate: '2027-03-14' });

  it('the first stays after midnight until its last item', () => {
    expect(findSegment([sunday, saturday], getJobInstant('00:30', 1))?.jobId).toBe('job');
  });

  it('the second follows', () => {
    expect(findSegment([sunday, saturday], getJobInstant('01:00', 1))?.jobId).toBe('sunday');
  });
});

describe('for any jobs', () => {
  const PARAMETERS = { seed: 7, numRuns: 150 };
  const itemLists = fc
    .array(fc.tuple(fc.nat(1200), fc.option(fc.nat(200)), fc.nat(1)), {
      minLength: 1,
      maxLength: 12,
    })
    .map((items) =>
      items.map(([minuteOfDay, duration, dayOffset], index) => ({
        title: `Item ${index}`,
        dayOffset,
        start: formatMinuteOfDay(minuteOfDay, true),
        end: duration === null ? undefined : formatMinuteOfDay(minuteOfDay + duration, true),
      })),
    );

  it('segments of jobs that share a first day are contiguous and never empty', () => {
    const property = fc.property(fc.array(itemLists, { maxLength: 3 }), (lists) => {
      const segments = listSegments(
        lists.map((items, index) => buildAlarmSource(items, { id: `job${index}` })),
      );
      for (const [index, { startsAt, endsAt }] of segments.entries()) {
        expect(endsAt).toBeGreaterThan(startsAt);
        expect(segments[index + 1]?.startsAt ?? endsAt).toBe(endsAt);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('each segment agrees with the timeline’s banner until it ends', () => {
    const property = fc.property(itemLists, (items) => {
      const source = buildAlarmSource(items);
      for (const { endsAt, current, upcoming } of listSegments([source])) {
        const phase = getTimelinePhase(source.timedItems, endsAt - 1);
        expect(current?.title).toBe(phase.current[0]?.item.title);
        expect(upcoming[0]?.title).toBe(phase.next?.item.title);
      }
    });
    fc.assert(property, PARAMETERS);
  });
});

import { describe, expect, it } from 'vitest';
import type { ItemFixture } from '../../../../test/fixtures/alarmFixtures';
import { buildTestSchedule, listRowNames } from '../../../../test/fixtures/scheduleFixtures';
import type { Job } from '../schemas';
import { getEveningSunTimes } from './eveningSunTimes';
import { getSunEvents, type SunEvent } from './sunEvents';

const TOLERANCE_MS = 30_000;

/** The expected UTC instants (6°, sunset, −4°) are those of astronomy-engine 2.1.19. */
const EVENINGS: [string, string, number, number, (string | null)[]][] = [
  [
    'Australia/Sydney',
    '2027-03-13',
    -33.8688,
    151.2093,
    ['03-13T07:43:47', '03-13T08:16:43', '03-13T08:32:00'],
  ],
  [
    'Europe/Rome',
    '2027-10-31',
    41.9028,
    12.4964,
    ['10-31T15:26:24', '10-31T16:05:56', '10-31T16:23:43'],
  ],
  [
    'America/Los_Angeles',
    '2027-06-12',
    34.0522,
    -118.2437,
    ['06-13T02:27:57', '06-13T03:04:49', '06-13T03:22:33'],
  ],
  [
    'Pacific/Apia',
    '2027-01-16',
    -13.8333,
    -171.7667,
    ['01-16T05:31:50', '01-16T06:02:01', '01-16T06:16:05'],
  ],
  [
    'Atlantic/Reykjavik',
    '2027-06-21',
    64.1466,
    -21.9426,
    ['06-21T22:06:47', '06-22T00:03:47', null],
  ],
  [
    'Atlantic/Reykjavik',
    '2027-12-21',
    64.1466,
    -21.9426,
    [null, '12-21T15:29:19', '12-21T16:21:27'],
  ],
  ['Europe/Oslo', '2027-06-21', 69.6492, 18.9553, ['06-21T20:35:00', null, null]],
];

describe('getEveningSunTimes', () => {
  it.each(EVENINGS)(
    'is within 30 s of an ephemeris in %s on %s',
    (timeZone, date, latitude, longitude, expectedTimes) => {
      const { goldenHourStart, sunset, goldenHourEnd } = getEveningSunTimes({
        date,
        timeZone,
        latitude,
        longitude,
      });
      [goldenHourStart, sunset, goldenHourEnd].forEach((instant, index) => {
        const expectedTime = expectedTimes[index];
        if (expectedTime === null) expect(instant).toBeNull();
        else
          expect(Math.abs(Number(instant) - Date.parse(`2027-${expectedTime}Z`))).toBeLessThan(
            TOLERANCE_MS,
          );
      });
    },
  );
});

describe('getSunEvents', () => {
  const EVENING: ItemFixture[] = [
    { title: 'Canapés', start: '17:00' },
    { title: 'Dance', start: '21:00' },
  ];

  function getEvents(fixtures: ItemFixture[], jobFields: Partial<Job> = {}): SunEvent[] {
    const { job, timedItems } = buildTestSchedule(fixtures, { isWedding: true, ...jobFields });
    return getSunEvents(job, timedItems);
  }

  it('lists golden hour and sunset between items at 17:00 and 21:00', () => {
    expect(listRowNames(buildTestSchedule(EVENING, { isWedding: true }))).toEqual([
      'Saturday 13 March',
      'Canapés',
      'goldenHour',
      'sunset',
      'Dance',
    ]);
  });

  it('has none unless the job is a wedding', () => {
    expect(getEvents(EVENING, { isWedding: false })).toEqual([]);
  });

  it('has none without venue coordinates', () => {
    expect(getEvents(EVENING, { venueLat: null, venueLng: null })).toEqual([]);
  });

  it('has none when every item precedes the evening', () => {
    expect(
      getEvents([
        { title: 'Vows', start: '11:00' },
        { title: 'Lunch', start: '13:00' },
      ]),
    ).toEqual([]);
  });

  it('has none when every item follows the evening', () => {
    expect(
      getEvents([
        { title: 'Dance', start: '21:00' },
        { title: 'Exit', start: '23:00' },
      ]),
    ).toEqual([]);
  });

  it('counts an item that runs through the evening as following it', () => {
    expect(
      getEvents([
        { title: 'Vows', start: '15:00' },
        { title: 'Reception', start: '18:00', end: '23:00' },
      ]),
    ).toHaveLength(2);
  });

  it('covers each evening of a multi-day job but not the one after its last item', () => {
    const events = getEvents([
      { title: 'Mehndi', start: '12:00' },
      { title: 'Brunch', start: '11:00', dayOffset: 2 },
    ]);
    expect(events.map(({ date }) => date)).toEqual([
      '2027-03-13',
      '2027-03-13',
      '2027-03-14',
      '2027-03-14',
    ]);
  });

  it('does not move with a shift', () => {
    expect(getEvents(EVENING, { shiftMinutes: 45 })).toEqual(getEvents(EVENING));
  });

  it('lists a sunset after midnight under the next date', () => {
    const schedule = buildTestSchedule(
      [
        { title: 'Dinner', start: '20:00' },
        { title: 'Exit', start: '01:00', dayOffset: 1 },
      ],
      {
        isWedding: true,
        startDate: '2027-06-21',
        timeZone: 'Atlantic/Reykjavik',
        venueLat: 64.1466,
        venueLng: -21.9426,
      },
    );
    expect(listRowNames(schedule)).toEqual([
      'Monday 21 June',
      'Dinner',
      'goldenHour',
      'Tuesday 22 June',
      'sunset',
      'Exit',
    ]);
  });
});

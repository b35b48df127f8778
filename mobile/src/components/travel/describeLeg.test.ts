import { MINUTE_MS, type Drive, type TravelLeg } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { getJobInstant, VENUE } from '../../../../test/fixtures/alarmFixtures';
import { formatDriveLabel, listLegCaveats } from './describeLeg';

const NOW = getJobInstant('12:00');
const FORMAT = { timeZone: 'Australia/Sydney', uses24HourClock: true };
const DRIVE: Drive = {
  minutes: 35,
  leaveAt: getJobInstant('22:40'),
  computedAt: NOW,
  dayLabel: null,
};
const LEG: TravelLeg = {
  itemId: 'item',
  itemTitle: 'Ceremony',
  startsAt: getJobInstant('23:25'),
  destination: { name: 'Bowral', coordinates: VENUE, isApproximate: false },
  origin: 'currentLocation',
  drive: DRIVE,
};
const CONDITIONS = { now: NOW, isOnline: true, isLocationAllowed: true, isAlarmOff: false };

it('puts the day label beside the leave time', () => {
  expect(
    formatDriveLabel({ ...DRIVE, dayLabel: 'day before' }, FORMAT, { now: NOW, isNarrow: false }),
  ).toBe('Leave 22:40 day before\n35 min drive');
});

it('puts the duration on a second line in a narrow layout', () => {
  expect(formatDriveLabel(DRIVE, FORMAT, { now: NOW, isNarrow: true })).toBe(
    'Leave 22:40\n35 min drive',
  );
});

it('says to leave now once the leave time has passed', () => {
  expect(formatDriveLabel(DRIVE, FORMAT, { now: DRIVE.leaveAt, isNarrow: false })).toBe(
    'Leave now · 35 min',
  );
});

it('has no caveat for a current estimate', () => {
  expect(listLegCaveats(LEG, CONDITIONS)).toEqual([]);
});

it('gives the age of an estimate that a phone with a weak signal could not update', () => {
  const conditions = { ...CONDITIONS, now: NOW + 50 * MINUTE_MS };
  expect(listLegCaveats(LEG, conditions)).toEqual(['Estimated 50 min ago']);
});

it('gives no age for a typed time', () => {
  const leg = { ...LEG, drive: { ...DRIVE, computedAt: null } };
  expect(listLegCaveats(leg, { ...CONDITIONS, isOnline: false })).toEqual([]);
});

it('says when the destination is only a town', () => {
  const leg = { ...LEG, destination: { ...LEG.destination, isApproximate: true } };
  expect(listLegCaveats(leg, CONDITIONS)).toEqual(['To the town only']);
});

import { describe, expect, it } from 'vitest';
import {
  AT_BOATHOUSE,
  BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
  HOME,
  VENUE,
  type ItemFixture,
} from '../../../../test/fixtures/alarmFixtures';
import type { Coordinates } from '../schemas';
import { listRouteLookups, type RouteLookup } from './listRouteLookups';
import { planLegs } from './planLegs';
import { listUpcomingLegs, resolveLegs } from './resolveLegs';
import { EMPTY_TRAVEL_STATE, type RouteEstimate, type TravelLeg, type TravelState } from './types';

const CEREMONY = { title: 'Ceremony', start: '15:00' };
const RECEPTION = { title: 'Reception', start: '18:00', ...AT_BOATHOUSE };
const NEAR_BOATHOUSE = { ...BOATHOUSE, latitude: BOATHOUSE.latitude + 0.01 };

function buildEstimate(
  origin: Coordinates,
  destination: Coordinates,
  minutes: number,
  clockTime = '08:00',
): RouteEstimate {
  return { origin, destination, minutes, computedAt: getJobInstant(clockTime) };
}

function buildPosition(
  coordinates: Coordinates,
  clockTime: string,
  dayOffset = 0,
): TravelState['position'] {
  return { coordinates, recordedAt: getJobInstant(clockTime, dayOffset) };
}

const FROM_HOME = { Ceremony: buildEstimate(HOME, VENUE, 90) };
const FROM_VENUE = { Reception: buildEstimate(VENUE, BOATHOUSE, 35) };

interface Scenario extends Partial<TravelState> {
  items?: ItemFixture[];
  clockTime?: string;
  role?: 'owner' | 'crew';
  offItemIds?: string[];
}

function prepareScenario({
  items = [CEREMONY, RECEPTION],
  clockTime = '08:00',
  role = 'owner',
  offItemIds = [],
  ...state
}: Scenario) {
  const { job, timedItems } = buildAlarmSource(items);
  const now = getJobInstant(clockTime);
  const alarmOverrides = offItemIds.map((id) => ({
    id,
    jobId: job.id,
    leadMin: null,
    isOff: true,
    updatedAt: 0,
  }));
  const legs = listUpcomingLegs(planLegs(job, timedItems, alarmOverrides), now);
  return { job, role, now, legs, travel: { ...EMPTY_TRAVEL_STATE, ...state } };
}

function findLeg(itemId: string, scenario: Scenario): TravelLeg | undefined {
  const { legs, ...context } = prepareScenario(scenario);
  return resolveLegs(legs, context).find((leg) => leg.itemId === itemId);
}

function listLookups(scenario: Scenario): RouteLookup[] {
  const { legs, travel, now } = prepareScenario({ plannedEstimates: FROM_VENUE, ...scenario });
  return listRouteLookups(legs, travel, now);
}

describe('the origin', () => {
  it('is the current location for the next leg', () => {
    expect(findLeg('Ceremony', { liveEstimates: FROM_HOME })).toMatchObject({
      origin: 'currentLocation',
      drive: { minutes: 90, leaveAt: getJobInstant('13:20') },
    });
  });

  it('is the previous item for a later leg', () => {
    const liveEstimates = { Reception: buildEstimate(HOME, BOATHOUSE, 100) };
    expect(findLeg('Reception', { liveEstimates, plannedEstimates: FROM_VENUE })).toMatchObject({
      origin: 'previousItem',
      drive: { minutes: 35, leaveAt: getJobInstant('17:15') },
    });
  });

  it('is the venue for the first leg when the position is unknown', () => {
    const leg = findLeg('Reception', { items: [RECEPTION], plannedEstimates: FROM_VENUE });
    expect(leg?.origin).toBe('venue');
  });

  it('is the previous item once the user has reached it offline', () => {
    const leg = findLeg('Reception', {
      clockTime: '16:00',
      position: buildPosition(VENUE, '16:00'),
      liveEstimates: { Reception: buildEstimate(HOME, BOATHOUSE, 100, '15:01') },
      plannedEstimates: FROM_VENUE,
    });
    expect(leg?.drive?.minutes).toBe(35);
  });

  it('is the previous item while the user is near the destination but still has to attend it', () => {
    const leg = findLeg('Reception', {
      items: [{ title: 'Prep', start: '07:00' }, CEREMONY, RECEPTION],
      position: buildPosition(NEAR_BOATHOUSE, '08:00'),
      liveEstimates: { Reception: buildEstimate(NEAR_BOATHOUSE, BOATHOUSE, 2) },
      plannedEstimates: FROM_VENUE,
    });
    expect(leg?.drive?.minutes).toBe(35);
  });
});

describe('the drive time', () => {
  const typedCeremony = [{ ...CEREMONY, driveMinutes: 20 }];

  it('is unknown without an estimate', () => {
    expect(findLeg('Reception', {})?.drive).toBeNull();
  });

  it('can be typed for a later day that starts at the same venue', () => {
    const items = [CEREMONY, { title: 'Brunch', start: '11:00', dayOffset: 1 }];
    expect(findLeg('Brunch', { items })).toMatchObject({ drive: null });
  });

  it('is unknown after the destination is edited', () => {
    const plannedEstimates = { Reception: buildEstimate(VENUE, HOME, 90) };
    expect(findLeg('Reception', { plannedEstimates })?.drive).toBeNull();
  });

  it('is the typed one despite an estimate', () => {
    const leg = findLeg('Ceremony', { items: typedCeremony, liveEstimates: FROM_HOME });
    expect(leg?.drive).toMatchObject({ minutes: 20, computedAt: null });
  });

  it('is a crew member’s own estimate for the day’s first leg, not the owner’s typed time', () => {
    const leg = findLeg('Ceremony', {
      items: typedCeremony,
      liveEstimates: FROM_HOME,
      role: 'crew',
    });
    expect(leg?.drive?.minutes).toBe(90);
  });

  it('is the one that a crew member typed', () => {
    const crewTypedMinutes = { Ceremony: 45 };
    const leg = findLeg('Ceremony', { items: typedCeremony, crewTypedMinutes, role: 'crew' });
    expect(leg?.drive?.minutes).toBe(45);
  });
});

describe('being at the destination', () => {
  it('removes the leg on the day', () => {
    const position = buildPosition(VENUE, '08:00');
    expect(findLeg('Ceremony', { liveEstimates: FROM_HOME, position })).toBeUndefined();
  });

  it('keeps the leg after a rehearsal on the day before', () => {
    const position = buildPosition(VENUE, '17:00', -1);
    expect(findLeg('Ceremony', { liveEstimates: FROM_HOME, position })?.drive?.minutes).toBe(90);
  });

  it('keeps the leg while the previous item is still to come', () => {
    const leg = findLeg('Reception', {
      items: [{ title: 'Prep', start: '07:00' }, CEREMONY, RECEPTION],
      position: buildPosition(BOATHOUSE, '08:00'),
      plannedEstimates: FROM_VENUE,
    });
    expect(leg?.drive?.minutes).toBe(35);
  });
});

describe('a user who is late for the previous item', () => {
  const lateForCeremony = { clockTime: '15:05', plannedEstimates: FROM_VENUE };

  it('keeps the leg back to where they still are', () => {
    const position = buildPosition(BOATHOUSE, '15:05');
    expect(findLeg('Reception', { ...lateForCeremony, position })?.drive?.minutes).toBe(35);
  });

  it('keeps the whole drive time as they set off', () => {
    const leg = findLeg('Reception', {
      ...lateForCeremony,
      position: buildPosition(NEAR_BOATHOUSE, '15:05'),
      liveEstimates: { Reception: buildEstimate(NEAR_BOATHOUSE, BOATHOUSE, 2, '15:05') },
    });
    expect(leg?.drive?.minutes).toBe(35);
  });

  it('has arrived once there was time to drive from it', () => {
    const position = buildPosition(BOATHOUSE, '15:35');
    const leg = findLeg('Reception', { ...lateForCeremony, clockTime: '15:35', position });
    expect(leg).toBeUndefined();
  });
});

describe('a second day at the same venue', () => {
  const items = [
    { title: 'Exit', start: '22:00' },
    { title: 'Brunch', start: '10:00', dayOffset: 1, driveMinutes: 40 },
  ];

  it('keeps its leave time while the user finishes the first day there', () => {
    const position = buildPosition(VENUE, '23:00');
    const leg = findLeg('Brunch', { items, clockTime: '23:00', position });
    expect(leg?.drive?.leaveAt).toBe(getJobInstant('09:10', 1));
  });

  it('needs no drive for a user who is there in the morning', () => {
    const position = buildPosition(VENUE, '08:00', 1);
    expect(findLeg('Brunch', { items, clockTime: '23:00', position })).toBeUndefined();
  });
});

describe('a user who turns off the day’s first alarm', () => {
  const lateStart = { items: [{ title: 'Prep', start: '11:00' }, CEREMONY], offItemIds: ['Prep'] };

  it('gets a leave time to the first item whose alarm is on', () => {
    const leg = findLeg('Ceremony', { ...lateStart, liveEstimates: FROM_HOME });
    expect(leg?.drive?.leaveAt).toBe(getJobInstant('13:20'));
  });

  it('gets none once they are at the venue', () => {
    const position = buildPosition(VENUE, '08:00');
    expect(
      findLeg('Ceremony', { ...lateStart, liveEstimates: FROM_HOME, position }),
    ).toBeUndefined();
  });
});

describe('the day label', () => {
  it('is "day before" when the user leaves before the item’s date', () => {
    const items = [{ title: 'Sunrise', start: '05:00', dayOffset: 1, driveMinutes: 360 }];
    expect(findLeg('Sunrise', { items })?.drive?.dayLabel).toBe('day before');
  });

  it('is "next day" when the user leaves an evening’s item after midnight', () => {
    const afterParty = { title: 'Party', start: '01:00', dayOffset: 1, driveMinutes: 20 };
    expect(findLeg('Party', { items: [RECEPTION, afterParty] })?.drive?.dayLabel).toBe('next day');
  });

  it('is absent on the item’s own day', () => {
    expect(findLeg('Ceremony', { liveEstimates: FROM_HOME })?.drive?.dayLabel).toBeNull();
  });
});

describe('a route is looked up', () => {
  const liveEstimates = FROM_HOME;

  it('for each leg that has no estimate', () => {
    expect(listLookups({ position: buildPosition(HOME, '08:00'), plannedEstimates: {} })).toEqual([
      { itemId: 'Ceremony', kind: 'liveEstimates', origin: HOME, destination: VENUE },
      { itemId: 'Reception', kind: 'plannedEstimates', origin: VENUE, destination: BOATHOUSE },
    ]);
  });

  it.each([
    ['1.9 km', 0.017, '08:10', 0],
    ['2.1 km', 0.019, '08:10', 1],
    ['29 minutes', 0, '08:29', 0],
    ['30 minutes', 0, '08:30', 1],
  ])('again, or not, after %s', (_label, latitudeChange, clockTime, expectedCount) => {
    const position = buildPosition(
      { ...HOME, latitude: HOME.latitude + latitudeChange },
      clockTime,
    );
    expect(listLookups({ clockTime, position, liveEstimates })).toHaveLength(expectedCount);
  });

  it('only from a recent position', () => {
    expect(listLookups({ clockTime: '12:00', position: buildPosition(HOME, '08:00') })).toEqual([]);
  });
});

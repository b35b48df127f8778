import { expect, it } from 'vitest';
import {
  AT_BOATHOUSE,
  BOATHOUSE,
  buildAlarmSource,
  VENUE,
  type ItemFixture,
} from '../../../../test/fixtures/alarmFixtures';
import { planLegs } from './planLegs';
import type { PlannedLeg } from './types';

const CEREMONY = { title: 'Ceremony', start: '15:00' };
const RECEPTION = { title: 'Reception', start: '18:00', ...AT_BOATHOUSE };

function listLegs(items: ItemFixture[]): PlannedLeg[] {
  const { job, timedItems } = buildAlarmSource(items);
  return planLegs(job, timedItems);
}

function listLegItemIds(items: ItemFixture[]): string[] {
  return listLegs(items).map(({ itemId }) => itemId);
}

it('plans a leg from the previous item to a new location', () => {
  expect(listLegs([CEREMONY, RECEPTION])[1]).toMatchObject({
    plannedOrigin: VENUE,
    destination: { coordinates: BOATHOUSE },
  });
});

it('plans no leg between items at one location', () => {
  const speeches = { title: 'Speeches', start: '19:00', ...AT_BOATHOUSE };
  expect(listLegItemIds([RECEPTION, speeches])).toEqual(['Reception']);
});

it('keeps an item without a location at the previous item’s', () => {
  expect(listLegItemIds([RECEPTION, { title: 'Speeches', start: '19:00' }])).toEqual(['Reception']);
});

it('counts an unresolved location as the venue', () => {
  const exit = { title: 'Exit', start: '22:00', location: 'Front drive' };
  expect(listLegs([RECEPTION, exit])[1]?.destination.coordinates).toEqual(VENUE);
});

it('plans a leg for a typed drive within one location', () => {
  const photos = { title: 'Photos', start: '16:00', driveMinutes: 5 };
  expect(listLegItemIds([CEREMONY, photos])).toEqual(['Ceremony', 'Photos']);
});

it('starts a new day in the morning, not at midnight', () => {
  const packDown = { title: 'Pack down', start: '01:00', dayOffset: 1 };
  const brunch = { title: 'Brunch', start: '10:00', dayOffset: 1 };
  expect(listLegItemIds([CEREMONY, packDown, brunch])).toEqual(['Ceremony', 'Brunch']);
});

it('plans a leg to the second item at a location when the alarm of the first is off', () => {
  const speeches = { title: 'Speeches', start: '19:00', ...AT_BOATHOUSE };
  const { job, timedItems } = buildAlarmSource([CEREMONY, RECEPTION, speeches]);
  const override = { id: 'Reception', jobId: job.id, leadMin: null, isOff: true, updatedAt: 0 };
  expect(planLegs(job, timedItems, [override]).at(-1)).toMatchObject({
    itemId: 'Speeches',
    plannedOrigin: VENUE,
    isAlarmOff: false,
  });
});

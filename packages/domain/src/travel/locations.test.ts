import { expect, it } from 'vitest';
import {
  AT_BOATHOUSE,
  buildTestItems,
  buildTestJob,
} from '../../../../test/fixtures/alarmFixtures';
import { isLikelyAddress, listUnresolvedLocations } from './locations';

it('lists a location once, whatever its case and spacing', () => {
  const items = buildTestItems(buildTestJob(), [
    { title: 'Ceremony', location: 'The Chapel' },
    { title: 'Signing', location: 'the  chapel ' },
  ]);
  expect(listUnresolvedLocations(items)).toEqual([{ text: 'The Chapel', items }]);
});

it('omits locations that are empty, on the map or at the venue', () => {
  const items = buildTestItems(buildTestJob(), [
    { title: 'Guests arrive' },
    { title: 'Ceremony', location: 'The Chapel', locationStatus: 'atVenue' },
    { title: 'Reception', ...AT_BOATHOUSE },
  ]);
  expect(listUnresolvedLocations(items)).toEqual([]);
});

it.each(['12 Oak Road', 'Kirkham St, Moss Vale', 'The Barn, Bowral NSW 2576', 'Hauptstraße 5'])(
  '"%s" is an address',
  (text) => {
    expect(isLikelyAddress(text)).toBe(true);
  },
);

it.each(['Front drive', 'The Chapel', 'Room 1204', 'Ballroom, Level 2'])(
  '"%s" is not an address',
  (text) => {
    expect(isLikelyAddress(text)).toBe(false);
  },
);

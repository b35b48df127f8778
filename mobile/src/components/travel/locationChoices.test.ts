import { EMPTY_LOCATION, type LocationValue, type Place } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { HOME, VENUE } from '../../../../test/fixtures/alarmFixtures';
import { applyLocationChoice, buildPlaceChoice } from './locationChoices';

const BOWRAL: Place = {
  name: 'Bowral',
  area: 'New South Wales',
  coordinates: VENUE,
  isApproximate: true,
  timeZone: 'Australia/Sydney',
};

function getTextAfterChoice(value: Partial<LocationValue>, query: string): string {
  return applyLocationChoice({ ...EMPTY_LOCATION, ...value }, buildPlaceChoice(BOWRAL, query)).text;
}

it('completes a partly typed name', () => {
  expect(getTextAfterChoice({ text: 'bowr' }, 'bowr')).toBe('Bowral, New South Wales');
});

it('keeps a searched address of which only the town was found', () => {
  expect(getTextAfterChoice({}, '12 Oak Road, Bowral')).toBe('12 Oak Road, Bowral');
});

it('adds the place to a name that had no position', () => {
  expect(getTextAfterChoice({ text: 'The barn' }, 'Bowral')).toBe('The barn, Bowral');
});

it('replaces the name of the previous position', () => {
  const value = { text: 'Harbour Hall', coordinates: HOME, status: 'exact' } as const;
  expect(getTextAfterChoice(value, 'Bowral')).toBe('Bowral, New South Wales');
});

import { describe, expect, it } from 'vitest';
import { searchTimeZones } from './searchTimeZones';

describe('searchTimeZones', () => {
  it('finds a city of two words', () => {
    expect(searchTimeZones('new york')).toEqual(['America/New_York']);
  });

  it('lists a city that begins with the query first', () => {
    expect(searchTimeZones('ro')[0]).toMatch(/\/Ro/);
  });

  it('omits the zones whose sign is inverted', () => {
    expect(searchTimeZones('GMT+10')).toEqual([]);
  });
});

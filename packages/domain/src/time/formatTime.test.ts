import { describe, expect, it } from 'vitest';
import { formatMinuteOfDay, formatTimeWithSeconds, formatTimeZoneCity } from './formatTime';

describe('a 12-hour time', () => {
  it('has a no-break space before am or pm', () => {
    expect(formatMinuteOfDay(9 * 60, false)).toBe('9:00\u00A0am');
  });

  it('has a no-break space after its seconds', () => {
    const instant = Date.UTC(2027, 2, 13, 14, 5, 9);
    const format = { timeZone: 'UTC', uses24HourClock: false };
    expect(formatTimeWithSeconds(instant, format)).toBe('2:05:09\u00A0pm');
  });
});

describe('formatTimeZoneCity', () => {
  it.each([
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['America/Port-au-Prince', 'Port-au-Prince'],
    ['UTC', 'UTC'],
    ['Etc/GMT-8', 'GMT+8'],
    ['Etc/GMT+10', 'GMT-10'],
    ['Etc/GMT+0', 'GMT'],
  ])('formats %s as %s', (timeZone, expected) => {
    expect(formatTimeZoneCity(timeZone)).toBe(expected);
  });
});

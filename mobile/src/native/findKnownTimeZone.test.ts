import { afterEach, expect, it, vi } from 'vitest';
import { findKnownTimeZone } from './findKnownTimeZone';

afterEach(() => vi.restoreAllMocks());

it('keeps an IANA zone', () => {
  expect(findKnownTimeZone('Europe/Rome')).toBe('Europe/Rome');
});

it.each([
  { phoneTimeZone: 'GMT+08:00', offsetMinutes: 480, expectedZone: 'Etc/GMT-8' },
  { phoneTimeZone: 'America/Newer_Zone', offsetMinutes: -180, expectedZone: 'Etc/GMT+3' },
  { phoneTimeZone: 'GMT+05:30', offsetMinutes: 330, expectedZone: 'Asia/Calcutta' },
  { phoneTimeZone: 'GMT+00:07', offsetMinutes: 7, expectedZone: 'UTC' },
])(
  'replaces $phoneTimeZone with $expectedZone',
  ({ phoneTimeZone, offsetMinutes, expectedZone }) => {
    vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);
    expect(findKnownTimeZone(phoneTimeZone)).toBe(expectedZone);
  },
);

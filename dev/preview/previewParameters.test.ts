import { describe, expect, it } from 'vitest';
import { parseClock, parsePreviewParameters } from './previewParameters';

const NOW = Date.parse('2027-03-12T20:00:00Z');

describe('parsePreviewParameters', () => {
  it('opens the wedding login during the ceremony', () => {
    expect(parsePreviewParameters('?login=wedding')).toMatchObject({
      clock: '15:22',
      zone: 'Australia/Sydney',
    });
  });

  it('prefers an explicit clock to the ceremony', () => {
    expect(parsePreviewParameters('?login=wedding&clock=09:00').clock).toBe('09:00');
  });

  it('rejects an unknown permission name', () => {
    expect(() => parsePreviewParameters('?denied=contacts')).toThrow('denied');
  });
});

describe('parseClock', () => {
  it.each([
    ['now', '2027-03-12T20:00:00Z'],
    ['15:22', '2027-03-13T15:22:00+11:00'],
    ['2027-06-01T09:00', '2027-06-01T09:00:00+10:00'],
    ['2027-06-01T09:00:00Z', '2027-06-01T09:00:00Z'],
  ])('reads %s in Sydney as %s', (text, expectedTime) => {
    expect(parseClock(text, 'Australia/Sydney', NOW)).toBe(Date.parse(expectedTime));
  });

  it('rejects other text', () => {
    expect(() => parseClock('tomorrow', 'Australia/Sydney', NOW)).toThrow('clock "tomorrow"');
  });
});

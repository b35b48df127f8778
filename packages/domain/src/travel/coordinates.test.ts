import { expect, it } from 'vitest';
import { getDistanceMeters, parseCoordinates } from './coordinates';

it.each([
  '-34.5, 150.25',
  '(−34.5,150.25)',
  '-34.5 150.25',
  '34.5° S, 150.25° E',
  `34°30'00.0"S 150°15'00.0"E`,
  'geo:-34.5,150.25',
  'https://maps.apple.com/?ll=-34.5,150.25&q=Pin',
  'https://www.google.com/maps/@-34.5,150.25,17z',
  'https://www.google.com/maps/place/Barn/@-34.1,150.9,17z/data=!3d-34.5!4d150.25',
])('parseCoordinates reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: -34.5, longitude: 150.25 });
});

it.each(['', '12 Oak Road', '12, 14', '150.25, -34.5', 'Room 2.1, 3.4'])(
  'parseCoordinates rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('measures a distance across the antimeridian', () => {
  const meters = getDistanceMeters(
    { latitude: 0, longitude: 179.5 },
    { latitude: 0, longitude: -179.5 },
  );
  expect(meters).toBeCloseTo(111_195, 0);
});

import { expect, it } from 'vitest';
import { repairTime } from './repairTime';

it.each([
  ['l2:3Opm', '12:30pm'],
  ['4,15', '4:15'],
  ['9.00arn', '9.00am'],
  ['lpm', '1pm'],
])('repairs %s to %s', (word, expected) => {
  expect(repairTime(word)).toBe(expected);
});

it.each(['Sam', 'Isolo', 'SOS', '2.30pm'])('leaves %s unchanged', (word) => {
  expect(repairTime(word)).toBe(word);
});

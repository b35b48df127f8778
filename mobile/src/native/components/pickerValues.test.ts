import { expect, it } from 'vitest';
import { formatPickerValue, parsePickerValue } from './pickerValues';

it.each([
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '23:59'],
] as const)('round-trips the %s %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

import { expect, it } from 'vitest';
import { findShotListProblem, parseShotList } from './shotList';

it('makes one shot of each line that is not blank', () => {
  expect(parseShotList(' Rings \r\n\n  \nDress, shoes\n')).toEqual(['Rings', 'Dress, shoes']);
});

it.each(['- Rings', '•Rings', '12. Rings', '3) Rings', '- [x] Rings', '☐ Rings'])(
  'removes the list marker of "%s"',
  (line) => expect(parseShotList(line)).toEqual(['Rings']),
);

it.each(['2.8 wide of the aisle', '3 bridesmaids'])('keeps the leading number of "%s"', (line) => {
  expect(parseShotList(line)).toEqual([line]);
});

it('refuses a shot that is too long to store', () => {
  expect(findShotListProblem(['x'.repeat(201)], 0)).toMatch(/200 characters/);
});

it('refuses shots beyond the limit of an item', () => {
  expect(findShotListProblem(['Rings', 'Dress'], 199)).toBe('An item holds up to 200 shots.');
});

import { expect, it } from 'vitest';
import { createTextLines } from '../layout/analyzeText';
import { removeCheckboxes } from './removeCheckboxes';

function listTexts(...lines: string[]): string[] {
  return removeCheckboxes(createTextLines(lines).flatMap(({ runs }) => runs)).map(
    ({ text }) => text,
  );
}

it('removes the round letters that start each line of a list', () => {
  expect(listTexts('(O  Vows', 'QO  Drinks', 'O  Dinner')).toEqual(['Vows', 'Drinks', 'Dinner']);
});

it('keeps such a letter on a single line', () => {
  expect(listTexts('O  Canada', 'Drinks')).toEqual(['O', 'Canada', 'Drinks']);
});

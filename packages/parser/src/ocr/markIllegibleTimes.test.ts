import { expect, it } from 'vitest';
import { markIllegibleTimes, type Reading } from './markIllegibleTimes';

function createReading(row: number, left: number, text?: string): Reading {
  const baseline = 50 * row;
  const right = left + 100;
  return {
    segment: {
      left,
      right,
      top: baseline - 24,
      bottom: baseline,
      baseline,
      glyphHeight: 24,
      darkestLevel: 0,
      isBeforeRule: false,
    },
    words: text
      ? [{ text, left, right, middle: baseline - 12, size: 33, style: '', confidence: 1 }]
      : [],
  };
}

const TIMES = [createReading(1, 0, '1pm'), createReading(2, 0, '2pm'), createReading(4, 0, '4pm')];

it('keeps a placeholder for an illegible segment in a column of times', () => {
  expect(markIllegibleTimes([...TIMES, createReading(3, 0)]).at(-1)?.text).toBe('??');
});

it('drops an illegible segment elsewhere', () => {
  expect(markIllegibleTimes([...TIMES, createReading(3, 400)])).toHaveLength(TIMES.length);
});

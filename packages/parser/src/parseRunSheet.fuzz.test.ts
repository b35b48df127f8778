import { parsedRunSheetSchema } from '@cuelight/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTextFile, parseFiles, parseLines } from '../fixtures/builders';
import { analyzePages } from './layout/analyzePages';
import { readBlocks } from './rows/readBlocks';
import { RunSheetError } from './RunSheetError';
import { buildRunSheet } from './schedule/buildRunSheet';

const OPTIONS = { seed: 20270313, numRuns: 300 };
const TOKENS = [
  ...'2pm 14:30 3.45 0730 12 noon Midnight TBC 25:99 9h 11-1pm ~ @ - – | , ; : " ( ) • * # 💍'.split(
    ' ',
  ),
  ...'Time Start End Item Location Notes Duration Ceremony Stage Friday 31/02 2027-03-14 March'.split(
    ' ',
  ),
  ...['Day 2', '30 mins', 'Location:', 'Time:', '\t', '   ', '\n', '\n', '\n', '\n\n'],
];
const token = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...TOKENS) },
  fc.string({ unit: 'grapheme' }),
);

async function expectSheetOrRefusal(parse: () => unknown): Promise<void> {
  try {
    parsedRunSheetSchema.parse(await parse());
  } catch (error) {
    if (!(error instanceof RunSheetError)) throw error;
  }
}

it('returns a valid sheet or a refusal for any text', async () => {
  const text = fc.array(token, { maxLength: 120, size: 'max' }).map((tokens) => tokens.join(' '));
  await fc.assert(
    fc.asyncProperty(text, (value) => expectSheetOrRefusal(() => parseLines(value))),
    OPTIONS,
  );
});

it('returns a valid sheet or a refusal for text at any positions', async () => {
  const run = fc
    .tuple(token, fc.nat(6), fc.nat(30), fc.integer({ min: 0, max: 14 }))
    .map(([text, column, row, size]) => ({
      text,
      left: column * 70,
      right: column * 70 + text.length * 5,
      middle: row * 7,
      size,
      style: '',
      confidence: 1,
    }));
  const pages = fc.array(fc.array(run, { maxLength: 80, size: 'max' }), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(pages, (value) =>
      expectSheetOrRefusal(() => buildRunSheet(readBlocks(analyzePages(value)), '2027-03-13')),
    ),
    OPTIONS,
  );
});

it('reads back any ascending times in the 12-hour clock', async () => {
  const starts = fc.uniqueArray(fc.integer({ min: 0, max: 1439 }), { minLength: 1, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(starts, async (unsorted) => {
      const dates = unsorted.toSorted((a, b) => a - b).map((minutes) => new Date(minutes * 60_000));
      const lines = dates.map(
        (date) =>
          `${date.toLocaleTimeString('en-US', { timeStyle: 'short', timeZone: 'UTC' })} Cue`,
      );
      const { items } = await parseLines(...lines);
      expect(items.map((item) => [item.dayOffset, item.startTime])).toEqual(
        dates.map((date) => [0, date.toISOString().slice(11, 16)]),
      );
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});

// Backtracking or quadratic work on these would exceed the test timeout.
it.each([
  ' ',
  '-',
  '.',
  '(',
  '*',
  '_',
  '1',
  '1 ',
  '1:',
  'a',
  'a, ',
  ', ',
  '|',
  '\t',
  'a  ',
  '2pm ',
  '2pm, ',
  '2pm a, ',
  '2pm  ',
  '2pm\n',
  'a\n',
  '@ a ',
  'a/',
  '2pm  3pm  a\n',
  'Time  2pm  3pm  4pm\nItem  a  b  c\n',
])('finishes on a long repetition of %j', async (unit) => {
  const text = `1pm Vows\n2pm Drinks ${unit.repeat(190_000 / unit.length)}x\n3pm Dinner`;
  await expectSheetOrRefusal(() => parseFiles(createTextFile(text)));
});

import { expect, it } from 'vitest';
import {
  createPdfFile,
  formatItems,
  layOutTable,
  parseFiles,
  parseLines,
} from '../../fixtures/builders';

it('gives each group of rows the location that is labelled above it', async () => {
  const sheet = parseLines('Room: Main', '9pm Ada', '10pm Kim', '', 'Room: Loft', '9pm Sam');
  expect(await formatItems(sheet)).toEqual([
    '21:00 Ada @ Main',
    '22:00 Kim @ Main',
    '21:00 Sam @ Loft',
  ]);
});

it('does not give the rows the venue of the whole event', async () => {
  const sheet = parseLines('Venue: The Elms', '2pm Vows', '3pm Drinks');
  expect(await formatItems(sheet)).toEqual(['14:00 Vows', '15:00 Drinks']);
});

it('gives schedules that are side by side the rooms above them', async () => {
  const page = layOutTable(
    [50, 300],
    [
      ['Main Stage', 'Beach Stage'],
      ['1pm Ada', '1:30pm Kim'],
      ['3pm Sam', '3:30pm Lee'],
    ],
  );
  expect(await formatItems(parseFiles(createPdfFile([page])))).toContain('13:30 Kim @ Beach Stage');
});

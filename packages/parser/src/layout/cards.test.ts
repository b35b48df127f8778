import { expect, it } from 'vitest';
import { formatPdfItems, type PdfText } from '../../fixtures/builders';

function createCard(x: number, y: number, ...texts: string[]): PdfText[] {
  return texts.map((text, index) => [x, y + index * 13, text]);
}

function parsePage(...texts: PdfText[][]): Promise<string[]> {
  return formatPdfItems(texts.flat());
}

it('reads cards that overlap above and below a horizontal line', async () => {
  const items = await parsePage(
    createCard(50, 100, '12:10pm', 'Groomsmen arrive early'),
    createCard(120, 200, '12:55pm', 'Guests take their seats'),
    createCard(190, 100, '1:20pm', 'Marriage service starts'),
    createCard(260, 200, '3:45pm', 'Call to dinner'),
  );
  expect(items).toEqual([
    '12:10 Groomsmen arrive early',
    '12:55 Guests take their seats',
    '13:20 Marriage service starts',
    '15:45 Call to dinner',
  ]);
});

it('reads a row of cards whose times are at different heights', async () => {
  const items = await parsePage(
    createCard(50, 100, 'Coach from the', 'office', '11:30am'),
    createCard(200, 100, 'Lunch', '1:30pm'),
    createCard(350, 100, 'Quiz', '9:30pm'),
  );
  expect(items).toEqual(['11:30 Coach from the office', '13:30 Lunch', '21:30 Quiz']);
});

it('ignores the scale of hours beside blocks that state their own times', async () => {
  const hours = [9, 10, 11, 12];
  const items = await parsePage(
    ...hours.map((hour, index) => createCard(40, 100 + index * 70, `${hour}:00`)),
    ...hours.map((hour, index) =>
      createCard(120, 115 + index * 70, `Talk ${'ABCD'[index]}`, `${hour}:15 - ${hour}:45`),
    ),
  );
  expect(items).toEqual([
    '09:15-09:45 Talk A',
    '10:15-10:45 Talk B',
    '11:15-11:45 Talk C',
    '12:15-12:45 Talk D',
  ]);
});

import { expect, it } from 'vitest';
import { createPdfFile, formatItems, parseFiles, type PdfText } from '../../fixtures/builders';

it('reads an am or pm that is under large digits', async () => {
  const rows = [
    ['11:45', 'PM', 'Last orders'],
    ['12:25', 'AM', 'Strike'],
  ];
  const page = rows.flatMap(([digits, meridiem, title], index): PdfText[] => [
    [90, 120 + index * 60, digits, 24],
    [110, 136 + index * 60, meridiem],
    [180, 116 + index * 60, title],
  ]);
  expect(await formatItems(parseFiles(createPdfFile([page])))).toEqual([
    '23:45 Last orders',
    '+1 00:25 Strike',
  ]);
});

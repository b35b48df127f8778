import { expect, it } from 'vitest';
import { createPdfFile, parseFiles, type PdfText } from '../../fixtures/builders';

it('separates a title from a sentence that follows it in another font', async () => {
  const page = ['2pm Toast', '3pm Feast', '6pm Roast'].flatMap((title, index): PdfText[] => [
    [50, 100 + index * 20, title, 11],
    [104, 100 + index * 20, `Glasses are filled at table ${index}`, 10],
  ]);
  const { items } = await parseFiles(createPdfFile([page]));
  expect(items[0]).toMatchObject({ title: 'Toast', notes: 'Glasses are filled at table 0' });
});

import type { HTMLElement } from 'node-html-parser';
import { analyzeText } from '../layout/analyzeText';
import { createGridBlock } from '../layout/grids';
import type { Block } from '../layout/types';
import { splitWhere } from '../statistics';
import { checkTextLength } from './checkTextLength';
import { readOfficeFile } from './readOfficeFile';

const LIST_TAGS = ['UL', 'OL'];
const HEADING_TAG = /^H\d$/;
const MOST_SPANNED_COLUMNS = 64;

function listLines(element: HTMLElement, depth = 0): string[] {
  if (!LIST_TAGS.includes(element.tagName)) {
    return [...(HEADING_TAG.test(element.tagName) ? [''] : []), ...element.text.split('\n')];
  }
  return element.children.flatMap((item) => {
    const sublists = item.children.filter((child) => LIST_TAGS.includes(child.tagName));
    const ownNodes = item.childNodes.filter((node) => !sublists.some((list) => list === node));
    return [
      `${'    '.repeat(depth)}• ${ownNodes.map((node) => node.text).join('')}`,
      ...sublists.flatMap((list) => listLines(list, depth + 1)),
    ];
  });
}

/** A cell that spans rows is repeated in each of them, and one that spans columns is padded. */
function readGrid(table: HTMLElement): string[][] {
  const rows = table.children.flatMap((child) =>
    child.tagName === 'TR' ? [child] : child.children,
  );
  const grid = rows.map((): string[] => []);
  for (const [rowIndex, row] of rows.entries()) {
    let column = 0;
    for (const cell of row.children) {
      while (grid[rowIndex]?.[column] !== undefined) column += 1;
      const text = cell.children.flatMap((child) => listLines(child)).join('\n');
      const width = Math.min(MOST_SPANNED_COLUMNS, Number(cell.getAttribute('colspan') ?? 1));
      const height = Number(cell.getAttribute('rowspan') ?? 1);
      for (const cells of grid.slice(rowIndex, rowIndex + height)) {
        for (let offset = 0; offset < width; offset += 1)
          cells[column + offset] = offset ? '' : text;
      }
    }
  }
  return grid.map((cells) => Array.from(cells, (cell: string | undefined) => cell ?? ''));
}

function isTable(element: HTMLElement): boolean {
  return element.tagName === 'TABLE';
}

export async function extractDocx(bytes: Uint8Array): Promise<Block[]> {
  const { default: mammoth } = await import('mammoth');
  const { parse } = await import('node-html-parser');
  const { value: html } = await readOfficeFile(bytes, (buffer) =>
    mammoth.convertToHtml(
      { buffer },
      {
        ignoreEmptyParagraphs: false,
        convertImage: mammoth.images.imgElement(() => Promise.resolve({ src: '' })),
      },
    ),
  );
  const root = parse(html);
  checkTextLength([root.text]);
  return splitWhere(root.children, (previous, next) => isTable(previous) || isTable(next)).flatMap(
    (elements) =>
      elements.some(isTable)
        ? elements.map((table) => createGridBlock(readGrid(table)))
        : analyzeText(elements.flatMap((element) => listLines(element)).join('\n')),
  );
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { THEMES } from './runScene';

const COLUMN_COUNT = 4;

const SHEET_STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #dde3e6 }
  div { display: grid; gap: 10px; width: min-content; font: bold 18px sans-serif; color: #0e1b22 }
  span { height: 22px; overflow: hidden; word-break: break-all }
  img { zoom: 0.5; border-radius: 72px }`;

function buildColumn(areaDirectory: string, name: string): string {
  const images = THEMES.map((theme) => {
    const base64 = readFileSync(path.join(areaDirectory, `${name}-${theme}.png`), 'base64');
    return `<img src="data:image/png;base64,${base64}">`;
  });
  return `<div><span>${name}</span>${images.join('')}</div>`;
}

/** Writes `<areaDirectory>-sheet-<number>.png` files, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  areaDirectory: string,
  captureNames: string[],
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < captureNames.length; index += COLUMN_COUNT) {
    const columns = captureNames
      .slice(index, index + COLUMN_COUNT)
      .map((name) => buildColumn(areaDirectory, name));
    const sheetPath = `${areaDirectory}-sheet-${sheetPaths.length + 1}.png`;
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${columns.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

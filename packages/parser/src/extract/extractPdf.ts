import { LIMITS } from '@cuelight/domain';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { findTimes, isBareNumber } from '../language/times';
import type { TextRun } from '../layout/types';
import type { GrayImage } from '../ocr/GrayImage';
import { recognizePages } from '../ocr/recognizePages';
import { resolvePackagePath } from '../resolvePackagePath';
import { RunSheetError } from '../RunSheetError';
import { checkTextLength } from './checkTextLength';
import { decodePixels } from './extractImages';
import { readPageText } from './readPageText';

/** About 200 dpi for A4. */
const RENDERED_LONG_SIDE = 2300;
/** A scanner may stamp a line of real text on a page that is otherwise an image. */
const MOST_RUNS_ON_SCAN = 3;

interface CanvasFactory {
  create(
    width: number,
    height: number,
  ): { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

function getAssetDirectory(name: string): string {
  return `${resolvePackagePath('pdfjs-dist', name)}/`;
}

function convertError(cause: unknown): never {
  const needsPassword = cause instanceof Error && cause.name === 'PasswordException';
  throw new RunSheetError(needsPassword ? 'passwordProtected' : 'corrupt', { cause });
}

async function renderPage(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<GrayImage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_LONG_SIDE / Math.max(width, height) });
  const factory = pdf.canvasFactory as CanvasFactory;
  const { canvas, context } = factory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise.catch(convertError);
  page.cleanup();
  return decodePixels(context.getImageData(0, 0, canvas.width, canvas.height));
}

function hasTime(runs: TextRun[]): boolean {
  return runs.some((run) => findTimes(run.text).some((time) => !isBareNumber(time)));
}

async function readPages(pdf: PDFDocumentProxy): Promise<TextRun[][]> {
  if (pdf.numPages > LIMITS.pdfPages) throw new RunSheetError('tooManyPages');
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      return { page, runs: await readPageText(page) };
    }),
  ).catch(convertError);

  const hasTimesInText = pages.some(({ runs }) => runs.length > MOST_RUNS_ON_SCAN && hasTime(runs));
  // A short document with no time in its text may have the schedule as a pasted picture.
  const isScannedThroughout = !hasTimesInText && pages.length <= 2;
  const scans = pages.filter(({ runs }) =>
    runs.length <= MOST_RUNS_ON_SCAN
      ? !hasTime(runs) && (runs.length === 0 || !hasTimesInText)
      : isScannedThroughout,
  );
  if (scans.length > LIMITS.scannedPdfPages) throw new RunSheetError('tooManyScannedPages');
  const hasText = pages.some(({ runs }) => runs.length > MOST_RUNS_ON_SCAN || hasTime(runs));
  const recognized = await recognizePages(
    scans.map(
      ({ page }) =>
        () =>
          renderPage(pdf, page),
    ),
    { allowsBlankPages: hasText },
  );
  return pages.map((entry) => {
    const runs = recognized[scans.indexOf(entry)] ?? [];
    return runs.length > 0 ? runs : entry.runs;
  });
}

/** Returns the positioned text of each page. Pages that are pictures go through OCR. */
export async function extractPdf(bytes: Uint8Array): Promise<TextRun[][]> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    // pdf.js takes ownership of the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    maxImageSize: LIMITS.imagePixels,
    verbosity: VerbosityLevel.ERRORS,
    standardFontDataUrl: getAssetDirectory('standard_fonts'),
    cMapUrl: getAssetDirectory('cmaps'),
    wasmUrl: getAssetDirectory('wasm'),
  });
  try {
    const pages = await readPages(await loadingTask.promise.catch(convertError));
    checkTextLength(pages.flat().map((run) => run.text));
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}

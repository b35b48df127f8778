import type { Worker } from 'tesseract.js';
import { resolvePackagePath } from '../resolvePackagePath';

/** Starting a worker costs about as much as reading a page, so one is kept for the process. */
let sharedWorker: Promise<Worker> | null = null;

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: resolvePackagePath('@tesseract.js-data/eng', '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, tesseract.js also throws a failed job's error as an uncaught exception.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    // Light text is inverted beforehand, so a second attempt at each doubtful line is wasted.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

export function getOcrWorker(): Promise<Worker> {
  sharedWorker ??= startWorker().catch((error: unknown) => {
    sharedWorker = null;
    throw error;
  });
  return sharedWorker;
}

/** Stops the OCR thread, which otherwise keeps a script from exiting. */
export async function stopOcrWorker(): Promise<void> {
  const worker = sharedWorker;
  sharedWorker = null;
  await (await worker)?.terminate();
}

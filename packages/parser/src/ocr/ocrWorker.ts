import { availableParallelism } from 'node:os';
import type { Scheduler, Worker } from 'tesseract.js';
import { resolvePackagePath } from '../resolvePackagePath';

/** Each thread holds about 100 MB. */
const MOST_THREADS = 2;

/** Starting a thread costs about as much as reading a page, so they are kept for the process. */
let sharedScheduler: Promise<Scheduler> | null = null;

async function startThread(): Promise<Worker> {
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

async function startScheduler(): Promise<Scheduler> {
  const scheduler = (await import('tesseract.js')).default.createScheduler();
  const threadCount = Math.min(MOST_THREADS, availableParallelism());
  for (const worker of await Promise.all(Array.from({ length: threadCount }, startThread))) {
    scheduler.addWorker(worker);
  }
  return scheduler;
}

export function getOcrScheduler(): Promise<Scheduler> {
  sharedScheduler ??= startScheduler().catch((error: unknown) => {
    sharedScheduler = null;
    throw error;
  });
  return sharedScheduler;
}

/** Stops the OCR threads, which otherwise keep a script from exiting. */
export async function stopOcrWorker(): Promise<void> {
  const scheduler = sharedScheduler;
  sharedScheduler = null;
  await (await scheduler)?.terminate();
}

import { HOUR_MS, type ParsedRunSheet, type ParseUploadRequest } from '@cuelight/domain';
import { parseRunSheet, RunSheetError, type RunSheetFile } from '@cuelight/parser';
import { logger } from 'firebase-functions/v2';
import type { HttpsError } from 'firebase-functions/v2/https';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import { buildRefusal } from '../common/refusal';
import { fitRunSheet } from './fitRunSheet';
import { findChargedJobId, readCharge, storeFailedUpload, storeParsedUpload } from './storeUpload';

/** Failures are free, so the allowance alone does not bound a user's parsing time. */
export const PARSE_RATE_LIMIT: RateLimit = { name: 'parse', maximumCount: 30, windowMs: HOUR_MS };

function getFiles({ content }: ParseUploadRequest): RunSheetFile[] {
  if ('text' in content) return [{ name: 'pasted.txt', bytes: Buffer.from(content.text) }];
  return content.files.map(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, 'base64') }));
}

function buildParseRefusal(error: unknown): HttpsError {
  if (error instanceof RunSheetError) {
    return buildRefusal('invalid-argument', error.reason, error.userMessage);
  }
  logger.error('parseRunSheet threw an unexpected error', error);
  return buildRefusal(
    'internal',
    'parserFailed',
    'Something went wrong on our side while reading it. Try again, or paste the text instead.',
  );
}

export async function parseUpload(
  request: ParseUploadRequest,
  uid: string,
): Promise<{ jobId: string }> {
  const chargedJobId = await findChargedJobId(request.uploadId, uid);
  if (chargedJobId !== null) return { jobId: chargedJobId };

  // This check only refuses early. The transaction that stores the result repeats it and spends.
  const { job } = await readCharge(request.jobId, uid);
  await enforceRateLimit(PARSE_RATE_LIMIT, uid);

  let runSheet: ParsedRunSheet;
  try {
    const startDate = job?.startDate ?? request.today;
    runSheet = fitRunSheet(await parseRunSheet({ files: getFiles(request), startDate }));
  } catch (error) {
    const refusal = buildParseRefusal(error);
    await storeFailedUpload(request, refusal.message, uid);
    throw refusal;
  }
  return { jobId: await storeParsedUpload(request, runSheet, uid) };
}

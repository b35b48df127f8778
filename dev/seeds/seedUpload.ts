import {
  COLLECTION_PATHS,
  type Job,
  type ParsedItem,
  type ParsedRunSheet,
  type UploadInReview,
} from '@cuelight/domain';
import { getDatabase } from '../backend/admin';
import { createId } from './createId';

export type RowSeed = Pick<ParsedItem, 'title' | 'startTime'> & Partial<ParsedItem>;

export type UploadSeed = Partial<Omit<ParsedRunSheet, 'items'>> & { rows: RowSeed[] };

function buildParsedItem(row: RowSeed): ParsedItem {
  const sourceText = `${row.startTime ?? 'TBC'} ${row.title}`;
  return {
    dayOffset: 0,
    endTime: null,
    location: null,
    notes: '',
    sourceText,
    warnings: [],
    ...row,
  };
}

/** Seeds an upload of `job`'s owner that awaits review. It spends no allowance. */
export async function seedUpload(
  job: Job,
  { rows, ...fields }: UploadSeed,
): Promise<UploadInReview> {
  const upload: UploadInReview = {
    id: createId(),
    jobId: job.id,
    kind: 'pdf',
    fileName: 'fernleigh-v3.pdf',
    status: 'review',
    hasCreatedJob: false,
    createdAt: Date.now(),
    runSheet: {
      items: rows.map(buildParsedItem),
      title: null,
      startDate: null,
      venue: null,
      isWedding: false,
      unassignedLines: [],
      ...fields,
    },
  };
  await getDatabase().collection(COLLECTION_PATHS.uploads(job.ownerId)).doc(upload.id).set(upload);
  return upload;
}

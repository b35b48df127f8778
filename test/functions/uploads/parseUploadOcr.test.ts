import { COLLECTION_PATHS, parseUploadCallable, type UploadInReview } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { createId, createTestUser, SAMPLE_DATE } from '../../support';
import { readRunSheetFixture } from '../../support/runSheetFixtures';
import { readCollection } from '../../support/storedDocuments';

// Bundling changes how the OCR model, sharp and the PDF renderer load, which no unit test covers.
it.each([
  ['twelve-items.png', 'image'],
  ['twelve-items.heic', 'image'],
  ['twelve-items-scan.pdf', 'pdf'],
] as const)('parseUpload reads %s with OCR', async (fixtureName, kind) => {
  const user = await createTestUser({ planTier: 'solo' });
  const { name, bytes } = readRunSheetFixture(fixtureName);

  await user.call(parseUploadCallable, {
    uploadId: createId(),
    jobId: null,
    timeZone: 'Europe/Rome',
    today: SAMPLE_DATE,
    kind,
    content: { files: [{ name, base64: bytes.toString('base64') }] },
  });

  const [upload] = await readCollection<UploadInReview>(COLLECTION_PATHS.uploads(user.id));
  expect(upload?.runSheet.items).toHaveLength(12);
});

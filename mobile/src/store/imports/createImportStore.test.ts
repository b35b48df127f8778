import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand';
import type { SessionContext } from '../SessionContext';
import { createImportStore } from './createImportStore';

function openStoredState(storedState: object): ReturnType<typeof createImportStore> {
  const createLocalStore: SessionContext['createLocalStore'] = (_name, schema) =>
    createStore(() => schema.parse(storedState));
  const account = createStore(() => ({ uploads: [] }));
  return createImportStore({ account, createLocalStore, onStop() {} } as unknown as SessionContext);
}

describe('a stored state with a single attempt', () => {
  const REVIEWS = {
    sourcesByUploadId: { upload1: { text: '14:00 Ceremony' } },
    draftsByUploadId: { upload1: { rows: [], firstDayOffset: 1, isRemovedByItemId: {} } },
  };

  it('keeps the attempt', () => {
    const attempt = { uploadId: 'upload2', jobId: 'job1', source: { text: '18:00 Dinner' } };

    expect(openStoredState({ ...REVIEWS, attempt }).getState().attempts).toEqual([attempt]);
  });

  it('keeps the reviews when the attempt is null', () => {
    const state = openStoredState({ ...REVIEWS, attempt: null }).getState();

    expect(state).toEqual({ ...REVIEWS, attempts: [] });
  });
});

import { z } from 'zod';
import type { StorageService } from '../services/StorageService';
import type { StorageIssueKind } from './syncIssues';

/** Raise it, with a tested migration, when a release changes a stored value incompatibly. */
export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

export const WRITE_ENTRY_PREFIX = 'write/';

/** One account's entries. Reads use what was loaded at launch; writes run one at a time, in order. */
export interface AccountStorage {
  listNames(prefix: string): string[];
  /** Returns `undefined` for a missing entry, and also, after reporting it, for an unreadable one. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined;
  /** Never rejects: a failure is reported. Consecutive saves of one name store only the last. */
  save(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Deletes the entries that were loaded but did not parse. Those that failed to load stay. */
  removeCorruptEntries(): Promise<void>;
  waitUntilSaved(): Promise<void>;
  /** Finishes the queued operations and ignores later ones. */
  close(): Promise<void>;
}

function getKeyPrefix(uid: string): string {
  return `cuelight/accounts/${uid}/`;
}

async function listKeys(storage: StorageService, uid: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(uid)));
}

export async function deleteAccountStorage(storage: StorageService, uid: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, uid));
}

/** Deletes the account's entries except its unsent writes, which replay at its next sign-in. */
export async function deleteOfflineCopy(storage: StorageService, uid: string): Promise<void> {
  const writePrefix = getKeyPrefix(uid) + WRITE_ENTRY_PREFIX;
  await storage.multiRemove(
    (await listKeys(storage, uid)).filter((key) => !key.startsWith(writePrefix)),
  );
}

export async function openAccountStorage(
  storage: StorageService,
  uid: string,
  reportIssue: (kind: StorageIssueKind) => void,
): Promise<AccountStorage> {
  const keyPrefix = getKeyPrefix(uid);
  const loadedTexts = new Map<string, string>();
  const corruptNames = new Set<string>();
  let lastSave: { name: string; value: unknown } | null = null;
  let operations = Promise.resolve();
  let isClosed = false;

  function reportUnreadable(name: string): void {
    reportIssue(name.startsWith(WRITE_ENTRY_PREFIX) ? 'unreadableWrites' : 'unreadableCopy');
  }

  async function loadEntry(key: string): Promise<void> {
    const name = key.slice(keyPrefix.length);
    try {
      const text = await storage.getItem(key);
      if (text !== null) loadedTexts.set(name, text);
    } catch {
      reportUnreadable(name);
    }
  }

  function enqueue(operation: () => Promise<void>): Promise<void> {
    if (!isClosed)
      operations = operations.then(operation).catch(() => reportIssue('storageWriteFailed'));
    return operations;
  }

  function remove(name: string): Promise<void> {
    lastSave = null;
    return enqueue(() => storage.multiRemove([keyPrefix + name]));
  }

  try {
    await Promise.all((await listKeys(storage, uid)).map(loadEntry));
  } catch {
    reportIssue('unreadableCopy');
    reportIssue('unreadableWrites');
  }

  return {
    listNames: (prefix) => [...loadedTexts.keys()].filter((name) => name.startsWith(prefix)),

    read(name, schema) {
      const text = loadedTexts.get(name);
      if (text === undefined) return undefined;
      loadedTexts.delete(name);
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      } catch {
        corruptNames.add(name);
        reportUnreadable(name);
        return undefined;
      }
    },

    save(name, value) {
      corruptNames.delete(name);
      if (lastSave?.name === name && !isClosed) {
        lastSave.value = value;
        return operations;
      }
      const save = { name, value };
      lastSave = save;
      return enqueue(() => {
        if (lastSave === save) lastSave = null;
        return storage.setItem(
          keyPrefix + name,
          JSON.stringify({ version: STORAGE_FORMAT_VERSION, value: save.value }),
        );
      });
    },

    remove,

    async removeCorruptEntries() {
      await Promise.all([...corruptNames].map(remove));
      corruptNames.clear();
    },

    waitUntilSaved: () => operations,

    close() {
      isClosed = true;
      return operations;
    },
  };
}

import type { AccountStorage } from './accountStorage';
import {
  scopeDocumentsSchema,
  type AnyDocument,
  type CollectionAddress,
  type ScopeDocuments,
} from './collections';
import { applyPatches, type Patch } from './patches';

const SCOPE_ENTRY_PREFIX = 'scope/';

/** The last state that the server confirmed, stored as one entry for each scope. */
export interface ServerCopy {
  listScopeIds(): string[];
  getScope(scopeId: string): ScopeDocuments;
  /** Returns false, and changes nothing, when `documents` equal the stored ones. */
  setDocuments(address: CollectionAddress, documents: readonly AnyDocument[]): boolean;
  /** An empty `scope` deletes the entry. */
  setScope(scopeId: string, scope: ScopeDocuments): void;
  /** Returns the highest `updatedAt` of the documents that `patches` address, or 0. */
  getUpdatedAt(patches: readonly Patch[]): number;
  /** Applies a committed write, so that it stays visible until a listener delivers it. */
  applyCommit(patches: readonly Patch[], updatedAt: number): void;
}

function compareIds(first: AnyDocument, second: AnyDocument): number {
  return first.id < second.id ? -1 : 1;
}

function groupByCollection(
  patches: readonly Patch[],
): { address: CollectionAddress; patches: Patch[] }[] {
  const groups = new Map<string, { address: CollectionAddress; patches: Patch[] }>();
  for (const patch of patches) {
    const key = `${patch.scopeId}/${patch.collection}`;
    const group = groups.get(key) ?? { address: patch, patches: [] };
    group.patches.push(patch);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function loadServerCopy(storage: AccountStorage): ServerCopy {
  const scopes = new Map<string, ScopeDocuments>();
  for (const name of storage.listNames(SCOPE_ENTRY_PREFIX)) {
    const scope = storage.read(name, scopeDocumentsSchema);
    if (scope) scopes.set(name.slice(SCOPE_ENTRY_PREFIX.length), scope);
  }

  function getScope(scopeId: string): ScopeDocuments {
    return scopes.get(scopeId) ?? {};
  }

  function getDocuments({ scopeId, collection }: CollectionAddress): AnyDocument[] | undefined {
    return getScope(scopeId)[collection];
  }

  function getUpdatedAtById(address: CollectionAddress): Map<string, number> {
    const documents = getDocuments(address) ?? [];
    return new Map(
      documents.map((document) => [document.id, 'updatedAt' in document ? document.updatedAt : 0]),
    );
  }

  function setScope(scopeId: string, scope: ScopeDocuments): void {
    if (Object.keys(scope).length === 0) {
      if (scopes.delete(scopeId)) void storage.remove(SCOPE_ENTRY_PREFIX + scopeId);
      return;
    }
    scopes.set(scopeId, scope);
    void storage.save(SCOPE_ENTRY_PREFIX + scopeId, scope);
  }

  function setDocuments(address: CollectionAddress, documents: readonly AnyDocument[]): boolean {
    const sortedDocuments = [...documents].sort(compareIds);
    if (JSON.stringify(sortedDocuments) === JSON.stringify(getDocuments(address))) return false;
    setScope(address.scopeId, {
      ...getScope(address.scopeId),
      [address.collection]: sortedDocuments,
    });
    return true;
  }

  return {
    listScopeIds: () => [...scopes.keys()],
    getScope,
    setDocuments,
    setScope,

    getUpdatedAt(patches) {
      const values = groupByCollection(patches).flatMap((group) => {
        const updatedAtById = getUpdatedAtById(group.address);
        return group.patches.map((patch) => updatedAtById.get(patch.id) ?? 0);
      });
      return Math.max(0, ...values);
    },

    applyCommit(patches, updatedAt) {
      for (const group of groupByCollection(patches)) {
        const updatedAtById = getUpdatedAtById(group.address);
        const unseenPatches = group.patches
          .filter((patch) => (updatedAtById.get(patch.id) ?? 0) < updatedAt)
          .map((patch) => ({ ...patch, fields: { ...patch.fields, updatedAt } }));
        const documents = applyPatches(getDocuments(group.address) ?? [], unseenPatches);
        if (documents.length > 0) setDocuments(group.address, documents);
      }
    },
  };
}

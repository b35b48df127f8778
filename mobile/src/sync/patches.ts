import { z } from 'zod';
import { DOCUMENT_SCHEMAS, type AnyDocument, type DocumentOf } from './collections';

const creatableCollectionSchema = z.enum([
  'items',
  'checklistEntries',
  'crewSyncStates',
  'notes',
  'alarmOverrides',
]);
const editableCollectionSchema = z.enum([
  ...creatableCollectionSchema.options,
  'users',
  'jobs',
  'clientDetails',
]);
type CreatableCollection = z.infer<typeof creatableCollectionSchema>;
type EditableCollection = z.infer<typeof editableCollectionSchema>;

export const patchSchema = z.object({
  /** `set` writes a whole document. `update` replaces the given fields of an existing one. */
  operation: z.enum(['set', 'update']),
  scopeId: z.string(),
  collection: editableCollectionSchema,
  id: z.string(),
  fields: z.record(z.string(), z.unknown()),
});
export type Patch = z.infer<typeof patchSchema>;

/** Throws if `document` is invalid, so that an invalid write never enters the queue. */
export function buildSetPatch<Name extends CreatableCollection>(
  collection: Name,
  jobId: string,
  document: Omit<DocumentOf<Name>, 'updatedAt'>,
): Patch {
  const fields = DOCUMENT_SCHEMAS[collection].parse({ ...document, updatedAt: 0 });
  return { operation: 'set', scopeId: jobId, collection, id: fields.id, fields };
}

/** Throws if a value in `fields` is invalid. Pass only the changed fields. */
export function buildUpdatePatch<Name extends EditableCollection>(
  collection: Name,
  jobId: string,
  id: string,
  fields: Partial<Omit<DocumentOf<Name>, 'id' | 'updatedAt'>>,
): Patch {
  const fieldSchemas: Record<string, z.ZodType> = DOCUMENT_SCHEMAS[collection].shape;
  for (const [name, value] of Object.entries(fields)) fieldSchemas[name]?.parse(value);
  return { operation: 'update', scopeId: jobId, collection, id, fields };
}

export function isSameDocument(first: Patch, second: Patch): boolean {
  return (
    first.id === second.id &&
    first.collection === second.collection &&
    first.scopeId === second.scopeId
  );
}

/** Documents that no patch addresses keep their identity. */
export function applyPatches(
  documents: readonly AnyDocument[],
  patches: readonly Patch[],
): AnyDocument[] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const { operation, id, fields } of patches) {
    const base = operation === 'set' ? {} : documentsById.get(id);
    if (base) documentsById.set(id, { ...base, ...fields } as AnyDocument);
  }
  return [...documentsById.values()];
}

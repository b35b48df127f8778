import {
  alarmOverrideSchema,
  checklistEntrySchema,
  clientDetailsSchema,
  COLLECTION_PATHS,
  crewMemberSchema,
  crewSyncStateSchema,
  fieldNoteSchema,
  jobSchema,
  jobSummarySchema,
  runSheetItemSchema,
  uploadSchema,
  userSchema,
} from '@cuelight/domain';
import { z } from 'zod';

export const DOCUMENT_SCHEMAS = {
  users: userSchema,
  uploads: uploadSchema,
  formerJobs: jobSummarySchema,
  jobs: jobSchema,
  clientDetails: clientDetailsSchema,
  items: runSheetItemSchema,
  checklistEntries: checklistEntrySchema,
  crew: crewMemberSchema,
  crewSyncStates: crewSyncStateSchema,
  notes: fieldNoteSchema,
  alarmOverrides: alarmOverrideSchema,
};

export type CollectionName = keyof typeof DOCUMENT_SCHEMAS;
export type DocumentOf<Name extends CollectionName> = z.infer<(typeof DOCUMENT_SCHEMAS)[Name]>;
export type AnyDocument = DocumentOf<CollectionName>;

/**
 * A scope is the unit of storage and of listening: one job's documents, under the job's id, or
 * the account's own, under this id. No job can have it, because ids exclude `@`.
 */
export const ACCOUNT_SCOPE_ID = '@account';

/** An absent collection has not been received yet. */
export type ScopeDocuments = { [Name in CollectionName]?: DocumentOf<Name>[] };

const documentListSchema = z.custom(
  (value) => Array.isArray(value) && value.every((document) => typeof document?.id === 'string'),
);

/**
 * Each document was validated when it arrived. Validating the two long lists field by field again
 * would take three quarters of a cold start, so only their structure is checked.
 */
export const scopeDocumentsSchema = z
  .object({
    ...Object.fromEntries(
      Object.entries(DOCUMENT_SCHEMAS).map(([name, schema]) => [name, z.array(schema)]),
    ),
    items: documentListSchema,
    checklistEntries: documentListSchema,
  })
  .partial() as z.ZodType<ScopeDocuments>;

export interface CollectionAddress {
  scopeId: string;
  collection: CollectionName;
}

export function getCollectionPath({ scopeId, collection }: CollectionAddress, uid: string): string {
  switch (collection) {
    case 'users':
    case 'jobs':
      return COLLECTION_PATHS[collection]();
    case 'uploads':
    case 'formerJobs':
    case 'notes':
    case 'alarmOverrides':
      return COLLECTION_PATHS[collection](uid);
    default:
      return COLLECTION_PATHS[collection](scopeId);
  }
}

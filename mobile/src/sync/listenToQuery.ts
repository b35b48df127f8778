import {
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RemoteObserver } from './RemoteDatabase';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A cached snapshot can be empty while offline, and a pending write can still be refused. */
function isConfirmed(metadata: SnapshotMetadata): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}

function getErrorKind(error: FirestoreError): 'denied' | 'failed' {
  return error.code === 'permission-denied' ? 'denied' : 'failed';
}

export function listenToQuery<Document>(
  query: Query,
  schema: z.ZodType<Document>,
  observer: RemoteObserver<Document>,
): Unsubscribe {
  const documentsById = new Map<string, Document>();
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const result = type === 'removed' ? null : schema.safeParse(doc.data());
        if (result?.success) documentsById.set(doc.id, result.data);
        else documentsById.delete(doc.id);
        if (result?.error) observer.onInvalidDocument();
      }
      if (isConfirmed(snapshot.metadata)) observer.onDocuments([...documentsById.values()]);
      observer.onCurrentChange(!snapshot.metadata.fromCache);
    },
    (error) => observer.onError(getErrorKind(error)),
  );
}

export function listenToDocument<Document>(
  reference: DocumentReference,
  schema: z.ZodType<Document>,
  observer: RemoteObserver<Document>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (isConfirmed(snapshot.metadata)) {
        const result = snapshot.exists() ? schema.safeParse(snapshot.data()) : null;
        if (result?.error) observer.onInvalidDocument();
        else observer.onDocuments(result ? [result.data] : []);
      }
      observer.onCurrentChange(!snapshot.metadata.fromCache);
    },
    (error) => observer.onError(getErrorKind(error)),
  );
}

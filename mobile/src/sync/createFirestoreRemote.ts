import {
  CLIENT_DETAILS_ID,
  COLLECTION_PATHS,
  jobSchema,
  LIMITS,
  startSessionCallable,
} from '@cuelight/domain';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { FirebaseService } from '../services/FirebaseService';
import { DOCUMENT_SCHEMAS, getCollectionPath, type AnyDocument } from './collections';
import type { CallFunction } from './createFunctionCaller';
import { listenToDocument, listenToQuery } from './listenToQuery';
import type { RemoteDatabase } from './RemoteDatabase';

const REFUSAL_CODES = ['permission-denied', 'not-found', 'invalid-argument', 'failed-precondition'];

// `enableNetwork` on an enabled instance resets its open write stream, after which the SDK fails an
// internal assertion and stops for good. An instance outlives a session, so this state does too.
const disabledInstances = new WeakSet<Firestore>();

export function createFirestoreRemote(
  { auth, firestore }: FirebaseService,
  uid: string,
  callFunction: CallFunction,
): RemoteDatabase {
  const jobsQuery = query(
    collection(firestore, COLLECTION_PATHS.jobs()),
    where('memberIds', 'array-contains', uid),
  );

  return {
    listenToJobs(minimumEndDate, observer) {
      const unfinishedJobs = query(
        jobsQuery,
        where('endDate', '>=', minimumEndDate),
        orderBy('endDate', 'desc'),
      );
      return listenToQuery(unfinishedJobs, jobSchema, observer);
    },

    listenToCollection(address, observer) {
      const reference = collection(firestore, getCollectionPath(address, uid));
      const schema: z.ZodType<AnyDocument> = DOCUMENT_SCHEMAS[address.collection];
      switch (address.collection) {
        case 'users':
          return listenToDocument(doc(reference, uid), schema, observer);
        case 'jobs':
          return listenToDocument(doc(reference, address.scopeId), schema, observer);
        case 'clientDetails':
          return listenToDocument(doc(reference, CLIENT_DETAILS_ID), schema, observer);
        case 'uploads':
          return listenToQuery(query(reference, where('status', '==', 'review')), schema, observer);
        case 'notes':
        case 'alarmOverrides':
          return listenToQuery(
            query(reference, where('jobId', '==', address.scopeId)),
            schema,
            observer,
          );
        default:
          return listenToQuery(reference, schema, observer);
      }
    },

    async fetchPastJobs(endDateLimit, after, pageSize) {
      const page = query(
        jobsQuery,
        where('endDate', '<', endDateLimit),
        orderBy('endDate', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(after ? [startAfter(after.endDate, after.id)] : []),
        limit(pageSize),
      );
      return (await getDocsFromServer(page)).docs.map((snapshot) =>
        jobSchema.parse(snapshot.data()),
      );
    },

    async commit(patches, updatedAt) {
      const batch = writeBatch(firestore);
      for (const patch of patches) {
        const reference = doc(firestore, getCollectionPath(patch, uid), patch.id);
        if (patch.operation === 'set') batch.set(reference, { ...patch.fields, updatedAt });
        else batch.update(reference, { ...patch.fields, updatedAt });
      }
      try {
        await batch.commit();
        return 'accepted';
      } catch (error) {
        // A write that was denied because the user's token ended is valid after the next sign-in.
        const isSignedIn = auth.currentUser?.uid === uid;
        if (isSignedIn && REFUSAL_CODES.includes((error as FirestoreError).code)) return 'refused';
        throw error;
      }
    },

    async fetchServerTime() {
      const displayName = (auth.currentUser?.displayName ?? '').slice(0, LIMITS.nameCharacters);
      return (await callFunction(startSessionCallable, { displayName })).serverTime;
    },

    async setNetworkEnabled(isEnabled) {
      if (!isEnabled) {
        disabledInstances.add(firestore);
        await disableNetwork(firestore);
      } else if (disabledInstances.delete(firestore)) {
        await enableNetwork(firestore);
      }
    },
  };
}

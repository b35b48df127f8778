import type { CollectionReference, DocumentReference, Query } from 'firebase-admin/firestore';
import { getUserReference } from '../common/documents';
import { hashText } from '../common/hashText';
import type { EventDetails } from './calendarEvents';

/** Ties an event to its job. It outlives the job and the connection, so an event is imported once. */
export interface EventLink {
  eventId: string;
  calendarId: string;
  seriesId: string | null;
  jobId: string;
  /** The event as last synced, which is the base of the three-way merge. */
  details: EventDetails;
  /** The zone that a sync last gave the job. Any other is the user's. A stored link can lack it. */
  jobTimeZone?: string;
  isRemoved: boolean;
  /** The user said "Not a job". */
  isHidden: boolean;
}

export function getEventLinks(uid: string): CollectionReference {
  return getUserReference(uid).collection('calendarEvents');
}

/** The id omits the calendar: an event keeps its id when it is on two calendars or moves to another. */
export function getLinkId(eventId: string): string {
  return hashText(eventId);
}

export function getLinkReference(uid: string, eventId: string): DocumentReference {
  return getEventLinks(uid).doc(getLinkId(eventId));
}

export async function readLinks(query: Query): Promise<EventLink[]> {
  return (await query.get()).docs.map((document) => document.data() as EventLink);
}

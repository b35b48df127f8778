import type { PushMessage } from '../services/PushService';

/** Where a link or a tapped alarm leads. It waits until a user is signed in. */
export type Destination =
  | { kind: 'join'; token: string }
  | { kind: 'timeline'; jobId: string }
  | { kind: 'overview'; jobId: string }
  | { kind: 'item'; jobId: string; itemId: string };

const JOIN_LINK_PATTERN = /(?:cuelight:\/|https?:\/\/\S+)\/join\/([\w-]+)/;
const TIMELINE_LINK_PATTERN = /^cuelight:\/\/timeline\/([\w-]+)/;

/** Finds the share link in `text`, which can be a whole pasted message. */
export function findShareToken(text: string): string | null {
  return JOIN_LINK_PATTERN.exec(text)?.[1] ?? null;
}

export function getLinkDestination(url: string): Destination | null {
  const token = findShareToken(url);
  if (token) return { kind: 'join', token };
  const jobId = TIMELINE_LINK_PATTERN.exec(url)?.[1];
  return jobId ? { kind: 'timeline', jobId } : null;
}

export function getAlarmDestination({ jobId, itemId }: PushMessage): Destination | null {
  if (jobId === null) return null;
  return itemId === null ? { kind: 'overview', jobId } : { kind: 'item', jobId, itemId };
}

import { getMemberName, type ChecklistEntry } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { findOwner } from '../sharing/crewSelectors';
import { getTickersByEntryId } from '../sharing/crewTicks';

/** A checklist entry as one user sees it. */
export interface Shot {
  entry: ChecklistEntry;
  isTickedByUser: boolean;
  /** The names of the other people who ticked it. */
  otherTickers: string[];
  /** True when anyone ticked it. */
  isTaken: boolean;
}

export interface Checklist {
  shots: Shot[];
  takenCount: number;
}

/** Each item's checklist, by item id. An item without entries has none. */
export function getChecklists(jobData: JobData, uid: string): Map<string, Checklist> {
  const { role, checklistEntries } = jobData;
  const tickersByEntryId = getTickersByEntryId(jobData);
  const owner = findOwner(jobData);
  const ownerName = owner ? getMemberName(owner) : 'the owner';

  function buildShot(entry: ChecklistEntry): Shot {
    const tickers = tickersByEntryId.get(entry.id) ?? [];
    const otherTickers = tickers.filter(({ userId }) => userId !== uid).map(getMemberName);
    if (role === 'crew' && entry.done) otherTickers.unshift(ownerName);
    return {
      entry,
      isTickedByUser: role === 'owner' ? entry.done : tickers.some(({ userId }) => userId === uid),
      otherTickers,
      isTaken: entry.done || tickers.length > 0,
    };
  }

  const checklists = new Map<string, Checklist>();
  for (const entry of checklistEntries) {
    const checklist = checklists.get(entry.itemId) ?? { shots: [], takenCount: 0 };
    const shot = buildShot(entry);
    checklist.shots.push(shot);
    if (shot.isTaken) checklist.takenCount += 1;
    checklists.set(entry.itemId, checklist);
  }
  return checklists;
}

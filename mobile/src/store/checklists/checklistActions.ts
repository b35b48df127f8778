import {
  getNextSortKey,
  SORT_KEY_STEP,
  type ChecklistEntry,
  type RunSheetItem,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { buildSetPatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';
import { setCrewTick } from '../sharing/crewTicks';

export function buildShotPatches(
  session: SessionContext,
  { job, checklistEntries }: JobData,
  itemId: string,
  shots: readonly string[],
): Patch[] {
  const firstSortKey = getNextSortKey(checklistEntries);
  return shots.map((text, index) =>
    buildSetPatch('checklistEntries', job.id, {
      id: session.createId(),
      itemId,
      text,
      done: false,
      sortKey: firstSortKey + index * SORT_KEY_STEP,
      deleted: false,
    }),
  );
}

export function addShots(
  session: SessionContext,
  jobData: JobData,
  item: RunSheetItem,
  shots: readonly string[],
): void {
  const patches = buildShotPatches(session, jobData, item.id, shots);
  void session.write(`Your new shots for “${item.title}”`, patches);
}

/** The owner ticks the entry itself. A crew member ticks it in their own document. */
export function setShotTicked(
  session: SessionContext,
  { job, role }: JobData,
  entry: ChecklistEntry,
  isTicked: boolean,
): void {
  if (role === 'crew') {
    void setCrewTick(session, job.id, entry.id, isTicked);
    return;
  }
  void session.write(`Your tick on “${entry.text}”`, [
    buildUpdatePatch('checklistEntries', job.id, entry.id, { done: isTicked }),
  ]);
}

export function setShotDeleted(
  session: SessionContext,
  jobId: string,
  entry: ChecklistEntry,
  isDeleted: boolean,
): void {
  void session.write(`${isDeleted ? 'Deleting' : 'Restoring'} “${entry.text}”`, [
    buildUpdatePatch('checklistEntries', jobId, entry.id, { deleted: isDeleted }),
  ]);
}

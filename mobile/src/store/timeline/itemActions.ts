import {
  buildItem,
  changeItemTiming,
  countDaysBetween,
  getAlarmLead,
  getItemLocation,
  getItemTiming,
  getNextSortKey,
  toItemLocationFields,
  type ItemDraft,
  type RunSheetItem,
  type ScheduledItem,
  type UserPreferences,
} from '@cuelight/domain';
import { shallow } from 'zustand/shallow';
import type { JobData } from '../../sync/AccountState';
import { buildSetPatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import { buildAlarmOverridePatch } from '../alarms/setAlarmOverride';
import { buildShotPatches } from '../checklists/checklistActions';
import type { SessionContext } from '../SessionContext';
import { buildShiftPatch } from './writeShift';

interface ItemEdit {
  scheduledItem: ScheduledItem;
  /** What the editor showed first. Only the fields of `draft` that differ from it are written. */
  initialDraft: ItemDraft;
  draft: ItemDraft;
  newShots: string[];
}

/** The item that the editor starts from. Nothing is stored until `saveItem`. */
export function buildBlankItem(
  session: SessionContext,
  jobData: JobData,
  date: string,
): ScheduledItem {
  const item = buildItem({
    id: session.createId(),
    jobId: jobData.job.id,
    title: '',
    dayOffset: countDaysBetween(jobData.job.startDate, date),
    sortKey: getNextSortKey(jobData.items),
  });
  return { item, start: null, end: null, shiftMinutes: 0, date };
}

export function getItemDraft(
  { job, alarmOverrides }: Pick<JobData, 'job' | 'alarmOverrides'>,
  scheduledItem: ScheduledItem,
  preferences: UserPreferences,
): ItemDraft {
  const { item } = scheduledItem;
  const override = alarmOverrides.find(({ id }) => id === item.id);
  return {
    title: item.title,
    timing: getItemTiming(scheduledItem, job.timeZone),
    location: getItemLocation(item),
    driveMinutes: item.driveMinutes === null ? '' : String(item.driveMinutes),
    alarmLead: getAlarmLead(item, override, preferences),
    notes: item.notes,
  };
}

function getChangedFields({ initialDraft, draft }: ItemEdit): Partial<RunSheetItem> {
  const { title, notes, driveMinutes, alarmLead } = draft;
  const locationFields = toItemLocationFields(draft.location);
  return {
    ...(title !== initialDraft.title && { title }),
    ...(notes !== initialDraft.notes && { notes }),
    ...(!shallow(locationFields, toItemLocationFields(initialDraft.location)) && locationFields),
    ...(driveMinutes !== initialDraft.driveMinutes && {
      driveMinutes: driveMinutes === '' ? null : Number(driveMinutes),
    }),
    ...(alarmLead !== initialDraft.alarmLead && alarmLead !== null && { alarmLeadMin: alarmLead }),
  };
}

/** The owner's lead is the item's, which crew inherit. "Off" silences only the owner's phone. */
function buildOverridePatches(jobData: JobData, edit: ItemEdit): Patch[] {
  const { item } = edit.scheduledItem;
  if (edit.draft.alarmLead === edit.initialDraft.alarmLead) return [];
  const isOff = edit.draft.alarmLead === null;
  const hasOverride = jobData.alarmOverrides.some(({ id }) => id === item.id);
  return isOff || hasOverride ? [buildAlarmOverridePatch(item, { leadMin: null, isOff })] : [];
}

/** Creates or updates the item, its shift, its alarm and its new shots in one atomic write. */
export function saveItem(session: SessionContext, jobData: JobData, edit: ItemEdit): void {
  const { job } = jobData;
  const { scheduledItem, initialDraft, draft, newShots } = edit;
  const { item } = scheduledItem;
  const isNew = !jobData.items.some(({ id }) => id === item.id);
  const timingChange = shallow(draft.timing, initialDraft.timing)
    ? null
    : changeItemTiming(job, scheduledItem, draft.timing);
  const fields = { ...getChangedFields(edit), ...timingChange?.itemFields };

  const patches: Patch[] = [];
  if (isNew) {
    patches.push(buildSetPatch('items', job.id, { ...item, ...fields }));
  } else if (Object.keys(fields).length > 0) {
    patches.push(buildUpdatePatch('items', job.id, item.id, fields));
  }
  if (timingChange && !shallow(timingChange.shift.itemShiftMinutes, job.itemShiftMinutes)) {
    patches.push(buildShiftPatch(job.id, timingChange.shift));
  }
  void session.write(`Your change to “${draft.title}”`, [
    ...patches,
    ...buildOverridePatches(jobData, edit),
    ...buildShotPatches(session, jobData, item.id, newShots),
  ]);
}

/** The item's shots, shift and alarm are kept, so `isDeleted: false` restores all of it. */
export function setItemDeleted(
  session: SessionContext,
  item: RunSheetItem,
  isDeleted: boolean,
): void {
  void session.write(`${isDeleted ? 'Deleting' : 'Restoring'} “${item.title}”`, [
    buildUpdatePatch('items', item.jobId, item.id, { deleted: isDeleted }),
  ]);
}

import { formatCount, type ItemRow } from '@cuelight/domain';
import type { Checklist } from '../../../store/checklists/getChecklists';

export type ItemStatus = 'past' | 'current' | 'upcoming' | 'untimed';

export interface ItemRowContent {
  row: ItemRow;
  checklist: Checklist | undefined;
  /** `null` when this user's alarm is off. */
  alarmLead: number | null;
  canEdit: boolean;
}

function describeAlarm(alarmLead: number | null): string {
  if (alarmLead === null) return 'alarm off';
  return alarmLead === 0
    ? 'alarm at the start'
    : `alarm ${formatCount(alarmLead, 'minute')} before`;
}

/** The row's screen-reader label. It states in words what colour and strikethrough show. */
export function describeItemRow(content: ItemRowContent, status: ItemStatus): string {
  const { row, checklist, alarmLead, canEdit } = content;
  const { item } = row.scheduledItem;
  return [
    item.title,
    row.startLabel ?? (canEdit ? 'Add time' : 'no time'),
    row.originalStartLabel && `was ${row.originalStartLabel}`,
    row.dayLabel,
    row.endLabel && `until ${row.endLabel}`,
    status === 'current' && 'now',
    status === 'past' && 'finished',
    item.location,
    item.isFixed && 'fixed time',
    row.overlapLabel,
    checklist && `${checklist.takenCount} of ${formatCount(checklist.shots.length, 'shot')}`,
    status === 'upcoming' && describeAlarm(alarmLead),
    status !== 'past' && item.notes !== '' && 'has notes',
  ]
    .filter(Boolean)
    .join(', ');
}

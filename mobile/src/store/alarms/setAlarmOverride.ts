import type { AlarmOverride, RunSheetItem } from '@cuelight/domain';
import { buildSetPatch, type Patch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';

type ItemIdentity = Pick<RunSheetItem, 'id' | 'jobId' | 'title'>;
type AlarmChoice = Pick<AlarmOverride, 'leadMin' | 'isOff'>;

export function buildAlarmOverridePatch(item: ItemIdentity, choice: AlarmChoice): Patch {
  return buildSetPatch('alarmOverrides', item.jobId, { id: item.id, jobId: item.jobId, ...choice });
}

/** Changes this user's own alarm for `item`. */
export function setAlarmOverride(
  session: SessionContext,
  item: ItemIdentity,
  choice: AlarmChoice,
): Promise<void> {
  return session.write(`Your alarm for “${item.title}”`, [buildAlarmOverridePatch(item, choice)]);
}

import type { AlarmOverride, RunSheetItem, UserPreferences } from '../schemas';

/** Returns how many minutes before `item` this user's alarm rings, or `null` if it is off. */
export function getAlarmLead(
  item: Pick<RunSheetItem, 'alarmLeadMin'>,
  override: Pick<AlarmOverride, 'leadMin' | 'isOff'> | undefined,
  preferences: Pick<UserPreferences, 'defaultLeadMin'>,
): number | null {
  if (override?.isOff) return null;
  return override?.leadMin ?? item.alarmLeadMin ?? preferences.defaultLeadMin;
}

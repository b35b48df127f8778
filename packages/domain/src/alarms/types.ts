import type {
  AlarmOverride,
  AlarmStyle,
  ChecklistEntry,
  ClientDetails,
  Coordinates,
  Job,
  UserPreferences,
} from '../schemas';
import type { TimedItem } from '../timeline';
import type { TravelLeg } from '../travel';

type AlarmKind = 'item' | 'leave' | 'runSheetReminder' | 'clientReminder' | 'test';

export interface Alarm {
  /** Stable across derivations, so that scheduling it again replaces the pending alarm. */
  id: string;
  kind: AlarmKind;
  jobId: string | null;
  itemId: string | null;
  fireAt: number;
  title: string;
  body: string;
  style: AlarmStyle;
}

export interface DerivedAlarm extends Alarm {
  jobId: string;
  /** The start of the item that the alarm announces; `null` for a reminder. */
  itemStartsAt: number | null;
  /** Only for a leave alarm whose time comes from a route estimate. */
  estimatedDestination?: Coordinates;
}

/** What one user's alarms and countdown for one job are derived from. */
export interface AlarmSource {
  job: Job;
  role: 'owner' | 'crew';
  clientDetails: ClientDetails | null;
  timedItems: readonly TimedItem[];
  checklistEntries: readonly ChecklistEntry[];
  alarmOverrides: readonly AlarmOverride[];
  legs: readonly TravelLeg[];
}

export interface AlarmSettings extends Pick<UserPreferences, 'defaultLeadMin' | 'alarmStyle'> {
  phoneTimeZone: string;
  uses24HourClock: boolean;
}

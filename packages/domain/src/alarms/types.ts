import type { AlarmStyle } from '../schemas';

export type AlarmKind = 'item' | 'leave' | 'runSheetReminder' | 'clientReminder' | 'test';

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

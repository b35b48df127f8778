import type { DateTimePickerProps } from '../../services/NativeComponents';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers run in UTC, which has no skipped or repeated hour. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

import type { ComponentType } from 'react';

export interface PdfViewerProps {
  uri: string;
  onError(error: Error): void;
}

/** Values are wall-clock text, so the phone's own zone never affects them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  value: string;
  uses24HourClock: boolean;
  isDark: boolean;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes, with its value, or `null` if it was cancelled. */
  onDialogClose(value: string | null): void;
}

export interface NativeComponents {
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A `dialog` picker opens by itself when mounted; an `inline` one is shown in a sheet. */
  dateTimePickerPresentation: 'inline' | 'dialog';
}

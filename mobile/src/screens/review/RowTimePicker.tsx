import { changeStartTime, DEFAULT_START_TIME, type RowForm } from '@cuelight/domain';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { DateTimeSheet } from '../../components/DateTimeSheet';

export type TimeFieldName = 'startTime' | 'endTime';

interface RowTimePickerProps {
  form: UseFormReturn<RowForm>;
  name: TimeFieldName;
  /** Returns the row's date for a picked start, which can be across midnight. */
  getStartDate(startTime: string): string;
  onClose(): void;
}

export function RowTimePicker({
  form,
  name,
  getStartDate,
  onClose,
}: RowTimePickerProps): ReactElement {
  const values = form.getValues();

  function setTime(time: string): void {
    const options = { shouldDirty: true };
    if (name === 'startTime') {
      form.setValue('date', getStartDate(time), options);
      form.setValue('endTime', changeStartTime(values, time).endTime, options);
    }
    form.setValue(name, time, options);
  }

  return (
    <DateTimeSheet
      title={name === 'startTime' ? 'Start time' : 'End time'}
      mode="time"
      initialValue={values[name] ?? values.startTime ?? DEFAULT_START_TIME}
      onPick={setTime}
      onClose={onClose}
    />
  );
}

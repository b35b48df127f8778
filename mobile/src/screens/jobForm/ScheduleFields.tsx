import {
  addDays,
  countDaysBetween,
  formatDate,
  formatTimeZoneCity,
  type JobDetails,
} from '@cuelight/domain';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { FieldButton } from '../../ui/FieldButton';
import { Column, Row } from '../../ui/Stack';
import { TimeZoneSheet } from './TimeZoneSheet';

type OpenPicker = 'startDate' | 'endDate' | 'timeZone' | null;

export interface ScheduleFieldsProps {
  form: UseFormReturn<JobDetails>;
  /** Present while the form's dates are a placeholder, which is not shown. */
  onChooseFirstDate?(): void;
}

export function ScheduleFields({ form, onChooseFirstDate }: ScheduleFieldsProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const Stack = isNarrow ? Column : Row;
  const { control } = form;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const zone = useController({ control, name: 'timeZone' });
  const [openPicker, setOpenPicker] = useState<OpenPicker>(null);
  const closePicker = (): void => setOpenPicker(null);

  function changeDates(startDate: string, endDate: string): void {
    start.field.onChange(startDate);
    end.field.onChange(endDate);
    void form.trigger(['startDate', 'endDate']);
    onChooseFirstDate?.();
  }

  function moveStartDate(startDate: string): void {
    const extraDayCount = Math.max(0, countDaysBetween(start.field.value, end.field.value));
    changeDates(startDate, addDays(startDate, extraDayCount));
  }

  return (
    <>
      {onChooseFirstDate ? (
        <FieldButton
          label="Start date"
          value={null}
          placeholder="Choose the date"
          onPress={() => setOpenPicker('startDate')}
        />
      ) : (
        <Stack gap={isNarrow ? 'lg' : 'sm'} align={isNarrow ? 'stretch' : 'flex-start'}>
          <View style={!isNarrow && styles.date}>
            <FieldButton
              label="Start date"
              value={formatDate(start.field.value, 'shortWithYear')}
              errorMessage={start.fieldState.error?.message}
              onPress={() => setOpenPicker('startDate')}
            />
          </View>
          <View style={!isNarrow && styles.date}>
            <FieldButton
              label="End date"
              value={formatDate(end.field.value, 'shortWithYear')}
              errorMessage={end.fieldState.error?.message}
              onPress={() => setOpenPicker('endDate')}
            />
          </View>
        </Stack>
      )}
      <FieldButton
        label="Time zone"
        value={`${formatTimeZoneCity(zone.field.value)} time`}
        icon={Globe}
        errorMessage={zone.fieldState.error?.message}
        onPress={() => setOpenPicker('timeZone')}
      />
      {openPicker === 'startDate' && (
        <DateTimeSheet
          title="Start date"
          mode="date"
          initialValue={start.field.value}
          onPick={moveStartDate}
          onClose={closePicker}
        />
      )}
      {openPicker === 'endDate' && (
        <DateTimeSheet
          title="End date"
          mode="date"
          initialValue={end.field.value}
          onPick={(endDate) => changeDates(start.field.value, endDate)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'timeZone' && (
        <TimeZoneSheet
          value={zone.field.value}
          onChange={zone.field.onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });

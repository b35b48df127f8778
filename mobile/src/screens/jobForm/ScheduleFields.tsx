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
import { FieldButton } from '../../ui/FieldButton';
import { Row } from '../../ui/Stack';
import { TimeZoneSheet } from './TimeZoneSheet';

type OpenPicker = 'startDate' | 'endDate' | 'timeZone' | null;

export function ScheduleFields({ form }: { form: UseFormReturn<JobDetails> }): ReactElement {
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
  }

  function moveStartDate(startDate: string): void {
    const extraDayCount = Math.max(0, countDaysBetween(start.field.value, end.field.value));
    changeDates(startDate, addDays(startDate, extraDayCount));
  }

  return (
    <>
      <Row align="flex-start" wraps>
        <View style={styles.date}>
          <FieldButton
            label="Start date"
            value={formatDate(start.field.value, 'shortWithYear')}
            errorMessage={start.fieldState.error?.message}
            onPress={() => setOpenPicker('startDate')}
          />
        </View>
        <View style={styles.date}>
          <FieldButton
            label="End date"
            value={formatDate(end.field.value, 'shortWithYear')}
            errorMessage={end.fieldState.error?.message}
            onPress={() => setOpenPicker('endDate')}
          />
        </View>
      </Row>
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

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 160 } });

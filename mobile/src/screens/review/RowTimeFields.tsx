import {
  addDays,
  describeDaylightSaving,
  formatDate,
  formatMinuteOfDay,
  moveEndTime,
  parseClockTime,
  type RowForm,
  type TimeFormat,
} from '@cuelight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { Field, useFieldStyles } from '../../ui/Field';
import { FieldButton } from '../../ui/FieldButton';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export const DEFAULT_START_TIME = '12:00';

interface RowTimeFieldsProps {
  control: Control<RowForm>;
  format: TimeFormat;
}

export function RowTimeFields({ control, format }: RowTimeFieldsProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const date = useController({ control, name: 'date' }).field;
  const start = useController({ control, name: 'startTime' }).field;
  const end = useController({ control, name: 'endTime' }).field;
  const [openPicker, setOpenPicker] = useState<'start' | 'end' | null>(null);
  const times = { date: date.value, startTime: start.value, endTime: end.value };
  const isOvernight = start.value !== null && end.value !== null && end.value < start.value;

  function formatClockTime(clockTime: string | null): string | null {
    return clockTime && formatMinuteOfDay(parseClockTime(clockTime), format.uses24HourClock);
  }

  function changeStart(startTime: string): void {
    end.onChange(moveEndTime(times, startTime));
    start.onChange(startTime);
  }

  return (
    <>
      <Row align="flex-end">
        <View style={styles.fill}>
          <FieldButton
            label="Starts"
            value={formatClockTime(start.value)}
            placeholder="Add time"
            onPress={() => setOpenPicker('start')}
          />
        </View>
        {start.value !== null && (
          <>
            <View style={styles.fill}>
              <FieldButton
                label={isOvernight ? 'Ends next day' : 'Ends'}
                value={formatClockTime(end.value)}
                placeholder="Add time"
                onPress={() => setOpenPicker('end')}
              />
            </View>
            <IconButton
              icon={X}
              label={end.value === null ? 'Clear start time' : 'Clear end time'}
              variant="plain"
              color="textSecondary"
              onPress={() => (end.value === null ? start : end).onChange(null)}
            />
          </>
        )}
      </Row>
      <Field label="Day">
        <View style={[fieldStyles.box, styles.stepper]}>
          <IconButton
            icon={ChevronLeft}
            label="Previous day"
            variant="plain"
            color="primary"
            onPress={() => date.onChange(addDays(date.value, -1))}
          />
          <Text
            variant="headline"
            weight="regular"
            align="center"
            aria-live="polite"
            style={styles.fill}
          >
            {formatDate(date.value, 'long')}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next day"
            variant="plain"
            color="primary"
            onPress={() => date.onChange(addDays(date.value, 1))}
          />
        </View>
      </Field>
      {describeDaylightSaving(times, format).map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {openPicker && (
        <DateTimeSheet
          title={openPicker === 'start' ? 'Start time' : 'End time'}
          mode="time"
          initialValue={
            (openPicker === 'end' ? end.value : null) ?? start.value ?? DEFAULT_START_TIME
          }
          onPick={openPicker === 'start' ? changeStart : end.onChange}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, stepper: { paddingHorizontal: 2 } });

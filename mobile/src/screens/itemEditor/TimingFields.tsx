import {
  addClockMinutes,
  changeStartTime,
  DEFAULT_START_TIME,
  describeDaylightSaving,
  formatDate,
  formatClockTime,
  getPickedStartDate,
  listItemDates,
  type ItemTiming,
  type Job,
  type TimeFormat,
  type TypedTimes,
} from '@cuelight/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { Button } from '../../ui/Button';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { FieldButton } from '../../ui/FieldButton';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const FIELD_WIDTH = 104;
const SUGGESTED_DURATION_MINUTES = 30;

interface TimingFieldsProps {
  job: Job;
  format: TimeFormat;
  timing: ItemTiming;
  /** The item's stored times, from which a picked start can cross midnight. */
  storedTimes: TypedTimes;
  /** Those of the item before it on its day, which an item without a start follows. */
  previousTimes: TypedTimes | null;
  /** The start before any shift, if the item is shifted and its time is unchanged. */
  originalStartLabel: string | null;
  errorMessage: string | null;
  onChange(timing: ItemTiming): void;
}

function findOvernightEndTime(times: TypedTimes | null): string | undefined {
  return times?.startTime && times.endTime && times.endTime < times.startTime
    ? times.endTime
    : undefined;
}

export function TimingFields(props: TimingFieldsProps): ReactElement {
  const { job, format, timing, storedTimes, previousTimes } = props;
  const { originalStartLabel, errorMessage, onChange } = props;
  const { date, startTime, endTime } = timing;
  const [openPicker, setOpenPicker] = useState<'start' | 'end' | 'day' | null>(null);
  const fieldStyle = { flexGrow: 1, flexBasis: FIELD_WIDTH * useWindowDimensions().fontScale };
  // A shifted time was not typed, so it can be in the second pass of a repeated hour.
  const daylightSavingMessages =
    originalStartLabel === null ? describeDaylightSaving(timing, format) : [];
  const suggestedStartTime =
    previousTimes?.endTime ?? previousTimes?.startTime ?? DEFAULT_START_TIME;
  const closePicker = (): void => setOpenPicker(null);

  function pickStartTime(time: string): void {
    const initialStart = {
      ...storedTimes,
      previousTime: suggestedStartTime,
      previousOvernightEndTime: findOvernightEndTime(previousTimes),
    };
    const pickedDate = getPickedStartDate(timing, time, initialStart, job.startDate);
    onChange({ ...changeStartTime(timing, time), date: pickedDate });
  }

  return (
    <Column gap="xs">
      <Row wraps align="flex-start">
        <View style={fieldStyle}>
          <FieldButton
            label="Starts"
            value={startTime && formatClockTime(startTime, format)}
            placeholder="Add time"
            onPress={() => setOpenPicker('start')}
          />
        </View>
        <View style={fieldStyle}>
          <FieldButton
            label="Ends"
            value={endTime && formatClockTime(endTime, format)}
            placeholder="Add time"
            hint={findOvernightEndTime(timing) ? 'Next day' : undefined}
            onPress={() => setOpenPicker(startTime === null ? 'start' : 'end')}
          />
        </View>
        <View style={fieldStyle}>
          <FieldButton
            label="Day"
            value={formatDate(date, 'dayLabel')}
            icon={ChevronDown}
            onPress={() => setOpenPicker('day')}
          />
        </View>
      </Row>
      {startTime !== null && (
        <Row justify="space-between" wraps style={styles.footer}>
          <Text variant="caption" color="textSecondary" isTabular>
            {originalStartLabel && 'Shifted from '}
            {originalStartLabel && (
              <Text variant="caption" color="textSecondary" isTabular isStruck>
                {originalStartLabel}
              </Text>
            )}
          </Text>
          <Button
            label={endTime === null ? 'Remove time' : 'Remove end time'}
            variant="text"
            isCompact
            onPress={() =>
              onChange(
                endTime === null ? changeStartTime(timing, null) : { ...timing, endTime: null },
              )
            }
          />
        </Row>
      )}
      <ErrorNotice message={errorMessage} />
      {daylightSavingMessages.map((message, index) => (
        <Notice key={index} tone="warning" icon={Clock} message={message} />
      ))}

      {openPicker === 'start' && (
        <DateTimeSheet
          title="Starts"
          mode="time"
          initialValue={startTime ?? suggestedStartTime}
          onPick={pickStartTime}
          onClose={closePicker}
        />
      )}
      {openPicker === 'end' && startTime !== null && (
        <DateTimeSheet
          title="Ends"
          mode="time"
          initialValue={endTime ?? addClockMinutes(startTime, SUGGESTED_DURATION_MINUTES)}
          onPick={(time) => onChange({ ...timing, endTime: time })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'day' && (
        <ChoiceSheet
          title="Day"
          choices={listItemDates(job, date).map((value) => ({
            value,
            label: formatDate(value, 'long'),
            description: describeDate(job, value),
          }))}
          value={date}
          onChange={(pickedDate) => onChange({ ...timing, date: pickedDate })}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}

function describeDate({ startDate, endDate }: Job, date: string): string | undefined {
  if (date < startDate) return 'Before the job';
  return date > endDate ? 'After midnight' : undefined;
}

const styles = StyleSheet.create({ footer: { rowGap: 0, marginTop: -4, marginBottom: -8 } });

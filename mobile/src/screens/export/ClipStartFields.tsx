import {
  formatDate,
  formatMinuteOfDay,
  getInstant,
  getLocalTime,
  MINUTE_MS,
  parseClockTime,
  SECOND_MS,
  type LocalTime,
} from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { FieldButton } from '../../ui/FieldButton';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

const SECONDS_PATTERN = /^[0-5]?\d?$/;

interface ClipStartFieldsProps {
  clipStart: number;
  timeZone: string;
  onChange(clipStart: number): void;
}

/** The platforms' time pickers stop at minutes, so the seconds have their own field. */
export function ClipStartFields({
  clipStart,
  timeZone,
  onChange,
}: ClipStartFieldsProps): ReactElement {
  const { uses24HourClock } = useTimeFormat(timeZone);
  const isNarrow = useIsNarrowLayout();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const [typedSeconds, setTypedSeconds] = useState<string | null>(null);
  const localTime = getLocalTime(clipStart, timeZone);
  const secondsMs = clipStart % MINUTE_MS;

  function changeLocalTime(changes: Partial<LocalTime>): void {
    onChange(getInstant({ ...localTime, ...changes }, timeZone) + secondsMs);
  }

  function changeSeconds(text: string): void {
    if (!SECONDS_PATTERN.test(text)) return;
    setTypedSeconds(text);
    onChange(clipStart - secondsMs + Number(text) * SECOND_MS);
  }

  return (
    <Row wraps align="flex-start">
      <View style={isNarrow ? styles.fullRow : styles.picker}>
        <FieldButton
          label="Day"
          value={formatDate(localTime.date, 'short')}
          onPress={() => setOpenPicker('date')}
        />
      </View>
      <View style={styles.picker}>
        <FieldButton
          label="Time"
          value={formatMinuteOfDay(localTime.minuteOfDay, uses24HourClock)}
          onPress={() => setOpenPicker('time')}
        />
      </View>
      <View style={styles.seconds}>
        <TextField
          label="Seconds"
          value={typedSeconds ?? String(secondsMs / SECOND_MS).padStart(2, '0')}
          onChangeText={changeSeconds}
          onBlur={() => setTypedSeconds(null)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.secondsInput}
        />
      </View>
      {openPicker === 'date' && (
        <DateTimeSheet
          title="Clip day"
          mode="date"
          initialValue={localTime.date}
          onPick={(date) => changeLocalTime({ date })}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <DateTimeSheet
          title="Clip start"
          mode="time"
          initialValue={formatMinuteOfDay(localTime.minuteOfDay, true)}
          onPick={(time) => changeLocalTime({ minuteOfDay: parseClockTime(time) })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullRow: { width: '100%' },
  picker: { flexGrow: 2, minWidth: 84 },
  seconds: { flexGrow: 1, minWidth: 74 },
  secondsInput: { width: 44, flexBasis: 44 },
});

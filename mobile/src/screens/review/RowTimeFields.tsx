import {
  addDays,
  describeDaylightSaving,
  formatDate,
  formatClockTime,
  type RowForm,
  type TimeFormat,
} from '@cuelight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Field, useFieldStyles } from '../../ui/Field';
import { FieldButton } from '../../ui/FieldButton';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { TimeFieldName } from './RowTimePicker';

/** At a font scale of 1. In a narrower window, two 12-hour times do not fit side by side. */
const MINIMUM_ROW_WIDTH = 280;

interface RowTimeFieldsProps {
  control: Control<RowForm>;
  format: TimeFormat;
  onPickTime(name: TimeFieldName): void;
}

export function RowTimeFields({ control, format, onPickTime }: RowTimeFieldsProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MINIMUM_ROW_WIDTH;
  const date = useController({ control, name: 'date' }).field;
  const start = useController({ control, name: 'startTime' }).field;
  const end = useController({ control, name: 'endTime' }).field;
  const times = { date: date.value, startTime: start.value, endTime: end.value };
  const isOvernight = start.value !== null && end.value !== null && end.value < start.value;

  return (
    <>
      <Row align="flex-end" wraps={isStacked}>
        <View style={isStacked ? styles.fullRow : styles.fill}>
          <FieldButton
            label="Starts"
            value={start.value && formatClockTime(start.value, format)}
            placeholder="Add time"
            onPress={() => onPickTime('startTime')}
          />
        </View>
        {start.value !== null && (
          <>
            <View style={styles.fill}>
              <FieldButton
                label={isOvernight ? 'Ends next day' : 'Ends'}
                value={end.value && formatClockTime(end.value, format)}
                placeholder="Add time"
                onPress={() => onPickTime('endTime')}
              />
            </View>
            <View style={styles.clear}>
              <IconButton
                icon={X}
                label={end.value === null ? 'Clear start time' : 'Clear end time'}
                variant="plain"
                color="textSecondary"
                onPress={() => (end.value === null ? start : end).onChange(null)}
              />
            </View>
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
            {formatDate(date.value, hasLargeText ? 'short' : 'long')}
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
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullRow: { width: '100%' },
  // Centres the button on the field's box, which is taller.
  clear: { marginBottom: 3 },
  stepper: { paddingHorizontal: 2 },
});

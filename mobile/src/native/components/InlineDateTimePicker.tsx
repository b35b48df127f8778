import SystemPicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../services/NativeComponents';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValues';

/** The iOS picker. It follows the phone's hour format by itself. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, isDark, onChange } = props;
  return (
    <SystemPicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parsePickerValue(mode, value)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

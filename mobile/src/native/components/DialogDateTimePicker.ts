import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import type { DateTimePickerProps } from '../../services/NativeComponents';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValues';

/** The Android picker. The library's component resets the open dialog whenever a prop changes. */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const { mode } = props;
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, latestProps.current.value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: latestProps.current.uses24HourClock,
      onValueChange: (_event, date) =>
        latestProps.current.onDialogClose(formatPickerValue(mode, date)),
      onDismiss: () => latestProps.current.onDialogClose(null),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

import { useState, type ReactElement } from 'react';
import { useDevice, useServices } from '../hooks/useRuntime';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useIsDark } from '../ui/theme';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  initialValue: string;
  onPick(value: string): void;
  /** Also called after a pick. */
  onClose(): void;
}

function Picker({ mode, initialValue, onPick, onClose }: DateTimeSheetProps): ReactElement {
  const { DateTimePicker, dateTimePickerPresentation } = useServices().components;
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  const isDark = useIsDark();
  const [value, setValue] = useState(initialValue);

  function finish(pickedValue: string | null): void {
    if (pickedValue !== null) onPick(pickedValue);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        mode={mode}
        value={value}
        uses24HourClock={uses24HourClock}
        isDark={isDark}
        onChange={setValue}
        onDialogClose={finish}
      />
      {dateTimePickerPresentation === 'inline' && (
        <Button label="Done" onPress={() => finish(value)} />
      )}
    </>
  );
}

/** The platform's date or time picker, open while mounted. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement {
  if (useServices().components.dateTimePickerPresentation === 'dialog')
    return <Picker {...props} />;
  return (
    <Sheet title={props.title} isScrollable={false} onClose={props.onClose}>
      <Picker {...props} />
    </Sheet>
  );
}

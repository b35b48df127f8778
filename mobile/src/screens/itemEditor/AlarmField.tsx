import {
  formatCount,
  formatTimeFromDate,
  getLocalDate,
  LIMITS,
  MINUTE_MS,
  typedLeadMinutesSchema,
  type TimeFormat,
} from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import { useClockSelector } from '../../hooks/useNow';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

const PRESET_LEADS = [0, 5, 10, 30];

type AlarmChoice = number | 'off' | 'other';

function OtherLeadForm({
  lead,
  onPick,
}: {
  lead: number | null;
  onPick(lead: number): void;
}): ReactElement {
  const [text, setText] = useState(lead === null ? '' : String(lead));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submit(): void {
    const result = typedLeadMinutesSchema.safeParse(text);
    if (result.success) onPick(result.data);
    else setErrorMessage(result.error.issues[0]?.message ?? null);
  }

  return (
    <>
      <TextField
        label="Minutes before the start"
        hint={`Up to ${LIMITS.alarmLeadMinutes}. Use 0 to ring at the start.`}
        errorMessage={errorMessage}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label="Set alarm" onPress={submit} />
    </>
  );
}

interface AlarmFieldProps {
  label: string;
  /** `null` is off. */
  lead: number | null;
  /** The item's effective start. */
  start: number | null;
  format: TimeFormat;
  onChange(lead: number | null): void;
}

function describeAlarm({ lead, start, format }: AlarmFieldProps, now: number): string {
  if (lead === null) return 'off on this phone';
  if (start === null) return 'needs a start time';
  const fireAt = start - lead * MINUTE_MS;
  const time = formatTimeFromDate(fireAt, getLocalDate(start, format.timeZone), format);
  return fireAt <= now ? `was due at ${time}` : `rings at ${time}`;
}

export function AlarmField(props: AlarmFieldProps): ReactElement {
  const { label, lead, onChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const description = useClockSelector(MINUTE_MS, (now) => describeAlarm(props, now));
  const isOther = lead !== null && !PRESET_LEADS.includes(lead);
  const segments: Segment<AlarmChoice>[] = [
    { value: 'off', label: 'Off' },
    ...PRESET_LEADS.map((minutes) => ({
      value: minutes,
      label: String(minutes),
      accessibilityLabel: `${formatCount(minutes, 'minute')} before`,
    })),
    {
      value: 'other',
      label: isOther ? String(lead) : 'Other',
      accessibilityLabel: isOther ? `Other, ${formatCount(lead, 'minute')} before` : 'Other',
    },
  ];

  function selectChoice(choice: AlarmChoice): void {
    if (choice === 'other') setIsTyping(true);
    else onChange(choice === 'off' ? null : choice);
  }

  return (
    <Field label={`${label} · ${description}`}>
      <SegmentedControl
        label="Minutes of warning"
        segments={segments}
        value={isOther ? 'other' : (lead ?? 'off')}
        onChange={selectChoice}
      />
      {isTyping && (
        <Sheet title="Alarm" onClose={() => setIsTyping(false)}>
          <OtherLeadForm
            lead={lead}
            onPick={(pickedLead) => {
              setIsTyping(false);
              onChange(pickedLead);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

import {
  formatDate,
  formatMinuteOfDay,
  formatTime,
  getDefaultClientReminderAt,
  getInstant,
  getLocalTime,
  MINUTE_MS,
  parseClockTime,
  type ClientDetails,
  type LocalTime,
} from '@cuelight/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { updateClientDetails, type ClientDetailsFields } from '../../store/jobs/jobActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { FieldButton } from '../../ui/FieldButton';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

/** At a font scale of 1. */
const FIELD_WIDTH = 130;

interface ClientReminderSheetProps {
  title: string;
  jobData: JobData;
  clientDetails: ClientDetails;
  onClose(): void;
}

/** Each change is saved at once. */
export function ClientReminderSheet({
  title,
  jobData,
  clientDetails,
  onClose,
}: ClientReminderSheetProps): ReactElement {
  const session = useSession();
  const { job } = jobData;
  const format = useTimeFormat(job.timeZone);
  const now = useNow(MINUTE_MS);
  const fieldStyle = { flexGrow: 1, flexBasis: FIELD_WIDTH * useWindowDimensions().fontScale };
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const { clientContactNote, clientReminderAt, isClientReminderEnabled } = clientDetails;
  const reminderAt = clientReminderAt ?? getDefaultClientReminderAt(job);
  const localTime = getLocalTime(reminderAt, job.timeZone);

  function saveFields(fields: ClientDetailsFields): void {
    void updateClientDetails(session, jobData, fields);
  }

  function savePickedValue(value: string): void {
    const change: Partial<LocalTime> =
      pickerMode === 'date' ? { date: value } : { minuteOfDay: parseClockTime(value) };
    saveFields({ clientReminderAt: getInstant({ ...localTime, ...change }, job.timeZone) });
  }

  if (pickerMode) {
    return (
      <DateTimeSheet
        title={pickerMode === 'date' ? 'Reminder day' : 'Reminder time'}
        mode={pickerMode}
        initialValue={
          pickerMode === 'date' ? localTime.date : formatMinuteOfDay(localTime.minuteOfDay, true)
        }
        onPick={savePickedValue}
        onClose={() => setPickerMode(null)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {clientContactNote !== '' && (
        <Field label="Contact note">
          <Text selectable dataDetectorType="all">
            {clientContactNote}
          </Text>
        </Field>
      )}
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          subtitle="To confirm times and details"
          value={isClientReminderEnabled}
          onChange={(value) => saveFields({ isClientReminderEnabled: value })}
        />
      </ListGroup>
      {isClientReminderEnabled && (
        <>
          <Row align="flex-start" wraps>
            <View style={fieldStyle}>
              <FieldButton
                label="Day"
                value={formatDate(localTime.date, 'short')}
                onPress={() => setPickerMode('date')}
              />
            </View>
            <View style={fieldStyle}>
              <FieldButton
                label="Time"
                value={formatTime(reminderAt, format)}
                onPress={() => setPickerMode('time')}
              />
            </View>
          </Row>
          {reminderAt <= now && (
            <Notice
              tone="warning"
              message="This time has passed. Choose a later one to be reminded."
            />
          )}
          {clientReminderAt !== null && (
            <Button
              label="Use 3 days before"
              variant="text"
              isCompact
              onPress={() => saveFields({ clientReminderAt: null })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

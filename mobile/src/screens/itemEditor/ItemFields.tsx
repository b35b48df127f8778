import {
  formatTimeFromDate,
  getTypedTimes,
  getVenueLocation,
  resolveTypedTimes,
  type ItemDraft,
  type ScheduledItem,
  type TypedTimes,
} from '@cuelight/domain';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { LocationField } from '../../components/travel/LocationField';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { AlarmField } from './AlarmField';
import { TimingFields } from './TimingFields';

/** A longer stored title gets a taller field, because its timeline row can cut it off. */
const SINGLE_LINE_TITLE_LENGTH = 36;

interface ItemFieldsProps {
  jobData: JobData;
  scheduledItem: ScheduledItem;
  control: Control<ItemDraft>;
  checklistEditor: ReactNode;
}

/** The times of the timed item before this one on its day. */
function findPreviousTimes(jobData: JobData, { item, date }: ScheduledItem): TypedTimes | null {
  const { scheduledItems } = getJobSchedule(jobData);
  const index = scheduledItems.findIndex((other) => other.item.id === item.id);
  const previous = scheduledItems
    .slice(0, index === -1 ? undefined : index)
    .filter((other) => other.start !== null && other.date === date)
    .at(-1);
  return previous ? getTypedTimes(previous, jobData.job.timeZone) : null;
}

export function ItemFields(props: ItemFieldsProps): ReactElement {
  const { jobData, scheduledItem, control, checklistEditor } = props;
  const { job } = jobData;
  const { item, shiftMinutes, date } = scheduledItem;
  const format = useTimeFormat(job.timeZone);
  const { field: timingField, fieldState: timingState } = useController({
    control,
    name: 'timing',
  });
  const timing = timingField.value;
  const start = timingState.isDirty
    ? (resolveTypedTimes(timing, job.timeZone).start?.instant ?? null)
    : scheduledItem.start;
  const originalStart = shiftMinutes === 0 || timingState.isDirty ? null : item.originalStart;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as First dance"
        autoFocus={item.title === ''}
        multiline={item.title.length > SINGLE_LINE_TITLE_LENGTH}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <TimingFields
        job={job}
        format={format}
        timing={timing}
        storedTimes={getTypedTimes(scheduledItem, job.timeZone)}
        previousTimes={findPreviousTimes(jobData, scheduledItem)}
        originalStartLabel={
          originalStart === null ? null : formatTimeFromDate(originalStart, date, format)
        }
        errorMessage={timingState.error?.message ?? null}
        onChange={timingField.onChange}
      />
      <Controller
        control={control}
        name="location"
        render={({ field, formState }) => (
          <LocationField
            label="Location"
            placeholder="A room or an address"
            value={field.value}
            near={getVenueLocation(job).coordinates}
            canBeAtVenue
            errorMessage={formState.errors.location?.text?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="alarmLead"
        render={({ field }) => (
          <AlarmField
            label="Alarm"
            lead={field.value}
            start={start}
            format={format}
            onChange={field.onChange}
          />
        )}
      />
      {checklistEditor}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gear, names, where to stand"
        hint="Crew can read these."
        multiline
      />
      <FormTextField
        control={control}
        name="driveMinutes"
        label="Drive time to here, in minutes"
        placeholder="Automatic"
        hint="Leave it empty to use the route estimate."
        inputMode="numeric"
      />
      <ListGroup>
        <SwitchRow
          title="Fixed time"
          subtitle="Stays put when you shift the day"
          value={timing.isFixed}
          onChange={(isFixed) => timingField.onChange({ ...timing, isFixed })}
        />
      </ListGroup>
    </>
  );
}

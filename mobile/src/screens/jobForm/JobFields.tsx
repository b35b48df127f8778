import {
  getVenueLocation,
  LIMITS,
  toVenueFields,
  type JobDetails,
  type LocationValue,
} from '@cuelight/domain';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { OnlyYouLabel } from '../../components/OnlyYouLabel';
import { LocationField } from '../../components/travel/LocationField';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { ScheduleFields, type ScheduleFieldsProps } from './ScheduleFields';

function VenueField({
  form: { control, setValue },
}: {
  form: UseFormReturn<JobDetails>;
}): ReactElement {
  const [venueAddress, venueLat, venueLng, isVenueApproximate] = useWatch({
    control,
    name: ['venueAddress', 'venueLat', 'venueLng', 'isVenueApproximate'],
  });
  const { errors } = useFormState({ control, name: 'venueAddress' });

  function changeVenue(location: LocationValue): void {
    const fields = toVenueFields(location);
    const options = { shouldDirty: true };
    setValue('venueLat', fields.venueLat, options);
    setValue('venueLng', fields.venueLng, options);
    setValue('isVenueApproximate', fields.isVenueApproximate, options);
    // `toVenueFields` trims, which would remove each space as it is typed.
    setValue('venueAddress', location.text, { ...options, shouldValidate: true });
  }

  return (
    <LocationField
      label="Venue"
      placeholder="Name or address"
      value={getVenueLocation({ venueAddress, venueLat, venueLng, isVenueApproximate })}
      onChange={changeVenue}
      onSuggestTimeZone={(timeZone) => setValue('timeZone', timeZone, { shouldDirty: true })}
      errorMessage={errors.venueAddress?.message}
    />
  );
}

export function JobFields({ form, onChooseFirstDate }: ScheduleFieldsProps): ReactElement {
  const { control } = form;
  const isWedding = useController({ control, name: 'isWedding' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Couple or event"
        autoCapitalize="words"
        maxLength={LIMITS.titleCharacters}
      />
      <VenueField form={form} />
      <ScheduleFields form={form} onChooseFirstDate={onChooseFirstDate} />
      <ListGroup>
        <SwitchRow
          icon={Sunset}
          title="Wedding"
          subtitle="Shows golden hour and sunset"
          value={isWedding.value}
          onChange={isWedding.onChange}
        />
      </ListGroup>
      <Section title="Client" detail={<OnlyYouLabel />}>
        <Column gap="lg">
          <FormTextField
            control={control}
            name="clientName"
            label="Client name"
            autoCapitalize="words"
            maxLength={LIMITS.nameCharacters}
          />
          <FormTextField
            control={control}
            name="clientContactNote"
            label="Contact note"
            placeholder="Phone, email, best time to call"
            multiline
          />
        </Column>
      </Section>
    </>
  );
}

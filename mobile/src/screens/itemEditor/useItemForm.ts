import { buildItemDraftSchema, type ItemDraft, type ScheduledItem } from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { usePreferences } from '../../hooks/useSession';
import { getItemDraft } from '../../store/timeline/itemActions';
import type { JobData } from '../../sync/AccountState';

interface ItemFormState {
  form: UseFormReturn<ItemDraft>;
  initialDraft: ItemDraft;
}

/** The form follows the stored item until the user changes a field. */
export function useItemForm(jobData: JobData, scheduledItem: ScheduledItem): ItemFormState {
  const { job, alarmOverrides } = jobData;
  const preferences = usePreferences();
  const storedDraft = useMemo(
    () => getItemDraft({ job, alarmOverrides }, scheduledItem, preferences),
    [job, alarmOverrides, scheduledItem, preferences],
  );
  const [initialDraft, setInitialDraft] = useState(storedDraft);
  const resolver = useMemo(() => zodResolver(buildItemDraftSchema(job.timeZone)), [job.timeZone]);
  const form = useForm<ItemDraft>({ defaultValues: initialDraft, values: initialDraft, resolver });
  if (!form.formState.isDirty && initialDraft !== storedDraft) setInitialDraft(storedDraft);
  return { form, initialDraft };
}

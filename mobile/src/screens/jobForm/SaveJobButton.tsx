import type { JobDetails } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import type { RequestState } from '../../hooks/useRequest';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';

interface SaveJobButtonProps {
  form: UseFormReturn<JobDetails>;
  request: RequestState;
  onSave(details: JobDetails): Promise<void>;
}

/** Reports an invalid form itself, because the keyboard can hide the invalid field. */
export function SaveJobButton({ form, request, onSave }: SaveJobButtonProps): ReactElement {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const isRefused = isSubmitted && Object.keys(errors).length > 0;
  return (
    <>
      <ErrorNotice message={isRefused ? 'Not saved yet. Check the marked field.' : null} />
      <Button
        label="Save job"
        isLoading={request.isPending}
        onPress={form.handleSubmit((details) => request.run(() => onSave(details)))}
      />
    </>
  );
}

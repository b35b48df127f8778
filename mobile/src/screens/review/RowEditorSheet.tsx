import {
  addDays,
  countDaysBetween,
  getPickedStartDate,
  LIMITS,
  rowFormSchema,
  type DraftRow,
  type Job,
  type RowForm,
} from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { RowTimeFields } from './RowTimeFields';
import { RowTimePicker, type TimeFieldName } from './RowTimePicker';
import type { RowActions } from './useRowEditing';

const UNTITLED_ROW_TITLE = 'Untitled';

interface RowEditorSheetProps {
  row: DraftRow;
  /** The start of the timed row before `row` on its day. */
  previousTime: string | undefined;
  /** Days from the job's start date to the sheet's first day. */
  firstDayOffset: number;
  isNew: boolean;
  job: Job;
  actions: RowActions;
  onClose(): void;
}

export function RowEditorSheet({
  row,
  previousTime,
  firstDayOffset,
  isNew,
  job,
  actions,
  onClose,
}: RowEditorSheetProps): ReactElement {
  const format = useTimeFormat(job.timeZone);
  const [pickerName, setPickerName] = useState<TimeFieldName | null>(null);
  const initialDate = addDays(job.startDate, row.dayOffset);
  const form = useForm<RowForm>({
    resolver: zodResolver(rowFormSchema),
    defaultValues: {
      title: row.title,
      date: initialDate,
      startTime: row.startTime,
      endTime: row.endTime,
      location: row.location ?? '',
      notes: row.notes,
    },
  });
  const { control, handleSubmit, getValues } = form;
  const { isDirty } = form.formState;

  function saveRow({ date, location, ...fields }: RowForm): void {
    const dayOffset = countDaysBetween(job.startDate, date);
    actions.saveRow({ ...row, ...fields, dayOffset, location: location || null, isChecked: true });
    onClose();
  }

  // Dismissing keeps the changes, so a stray swipe loses no text.
  function dismissSheet(): void {
    const title = getValues('title').trim() || row.title || UNTITLED_ROW_TITLE;
    const values = isDirty ? rowFormSchema.safeParse({ ...getValues(), title }).data : undefined;
    if (values) saveRow(values);
    else onClose();
  }

  function getStartDate(pickedTime: string): string {
    const initialStart = { date: initialDate, startTime: row.startTime, previousTime };
    const sheetStartDate = addDays(job.startDate, firstDayOffset);
    return getPickedStartDate(getValues(), pickedTime, initialStart, sheetStartDate);
  }

  function deleteRow(): void {
    actions.deleteRow(row);
    onClose();
  }

  // The picker replaces the sheet, because a screen reader can be confined to one modal view only.
  if (pickerName)
    return (
      <RowTimePicker
        form={form}
        name={pickerName}
        getStartDate={getStartDate}
        onClose={() => setPickerName(null)}
      />
    );
  return (
    <Sheet
      title={isNew ? 'Add a row' : 'Edit row'}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete row"
            variant="plain"
            color="error"
            onPress={deleteRow}
          />
        )
      }
      onClose={dismissSheet}
    >
      {row.sourceText !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          On the sheet: “{row.sourceText}”
        </Text>
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxLength={LIMITS.titleCharacters}
      />
      <RowTimeFields control={control} format={format} onPickTime={setPickerName} />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        maxLength={LIMITS.addressCharacters}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        maxLength={LIMITS.notesCharacters}
        style={styles.notes}
      />
      <Button label="Save row" onPress={handleSubmit(saveRow)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 68 } });

import { isMovable, type ItemDraft, type ScheduledItem } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useChecklists } from '../../components/checklists/useChecklists';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSession } from '../../hooks/useSession';
import { addShots } from '../../store/checklists/checklistActions';
import { findTimedItem } from '../../store/timeline/getJobSchedule';
import { saveItem, setItemDeleted } from '../../store/timeline/itemActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useToast } from '../../ui/ToastProvider';
import { ItemFields } from './ItemFields';
import { ItemShiftActions } from './ItemShiftActions';
import { ShotChecklistEditor } from './ShotChecklistEditor';
import { useItemForm } from './useItemForm';
import { useItemSubtitle } from './useItemSubtitle';
import { useShotInput } from './useShotInput';

interface ItemFormProps {
  jobData: JobData;
  scheduledItem: ScheduledItem;
  isNew: boolean;
}

export function ItemForm({ jobData, scheduledItem, isNew }: ItemFormProps): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { item, date } = scheduledItem;
  const timedItem = findTimedItem(jobData, item.id);
  const subtitle = useItemSubtitle(date, timedItem, jobData.job.timeZone);
  const checklist = useChecklists(jobData).get(item.id);
  const { form, initialDraft } = useItemForm(jobData, scheduledItem);
  const [unsavedShots, setUnsavedShots] = useState<string[]>([]);
  const shotInput = useShotInput((checklist?.shots.length ?? 0) + unsavedShots.length);
  const { isDirty, errors } = form.formState;
  const isChanged = isDirty || unsavedShots.length > 0 || shotInput.text.trim() !== '';
  const hasErrors = Object.keys(errors).length > 0 || shotInput.errorMessage !== null;
  const allowLeaving = useDiscardGuard(isChanged);

  function saveDraft(draft: ItemDraft): void {
    const typedShots = shotInput.takeShots();
    if (typedShots === null) return;
    allowLeaving();
    navigation.goBack();
    if (!isChanged) return;
    const newShots = [...unsavedShots, ...typedShots];
    saveItem(session, jobData, { scheduledItem, initialDraft, draft, newShots });
    showToast({ message: `${isNew ? 'Added' : 'Saved'} ${draft.title}` });
  }

  function deleteItem(): void {
    allowLeaving();
    navigation.goBack();
    setItemDeleted(session, item, true);
    const onPress = (): void => setItemDeleted(session, item, false);
    showToast({ message: `Deleted ${item.title}`, actions: [{ label: 'Undo', onPress }] });
  }

  function addNewShots(shots: string[]): void {
    if (isNew) setUnsavedShots([...unsavedShots, ...shots]);
    else addShots(session, jobData, item, shots);
  }

  return (
    <Screen>
      <ScreenHeader title={isNew ? 'New item' : 'Edit item'} subtitle={subtitle} exit="close">
        {!isNew && (
          <IconButton icon={Trash} label="Delete item" color="error" onPress={deleteItem} />
        )}
      </ScreenHeader>
      <ScreenScroll>
        {timedItem && isMovable(timedItem) && (
          <ItemShiftActions jobData={jobData} timedItem={timedItem} isDisabled={isChanged} />
        )}
        <ItemFields
          jobData={jobData}
          scheduledItem={scheduledItem}
          control={form.control}
          checklistEditor={
            <ShotChecklistEditor
              jobData={jobData}
              checklist={checklist}
              unsavedShots={unsavedShots}
              input={shotInput}
              onAdd={addNewShots}
              onRemoveUnsaved={(removedIndex) =>
                setUnsavedShots(unsavedShots.filter((_, index) => index !== removedIndex))
              }
            />
          }
        />
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice message={hasErrors ? 'Not saved yet. Check the marked field.' : null} />
        <Button label="Save" onPress={() => void form.handleSubmit(saveDraft)()} />
      </ScreenFooter>
    </Screen>
  );
}

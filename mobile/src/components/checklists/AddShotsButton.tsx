import { formatTimeFromDate } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { ChoiceSheet } from '../../ui/ChoiceSheet';

interface AddShotsButtonProps {
  jobData: JobData;
  variant: 'primary' | 'soft';
}

/** Asks which item the shots are for, and opens that item. */
export function AddShotsButton({ jobData, variant }: AddShotsButtonProps): ReactElement {
  const navigation = useNavigation();
  const { job } = jobData;
  const format = useTimeFormat(job.timeZone);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button label="Add shots" icon={Plus} variant={variant} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet
          title="Add shots to"
          choices={getJobSchedule(jobData).scheduledItems.map(({ item, start }) => ({
            value: item.id,
            label: item.title,
            description: start === null ? undefined : formatTimeFromDate(start, null, format),
          }))}
          value={null}
          onChange={(itemId) => navigation.navigate('ItemEditor', { jobId: job.id, itemId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

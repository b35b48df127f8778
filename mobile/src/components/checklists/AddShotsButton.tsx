import { formatTimeFromDate, type ScheduledItem } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSheet } from '../../ui/ListSheet';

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

  function renderItemRow({ item, start }: ScheduledItem): ReactElement {
    return (
      <ListRow
        title={item.title}
        subtitle={start === null ? 'No time yet' : formatTimeFromDate(start, null, format)}
        onPress={() => {
          setIsChoosing(false);
          navigation.navigate('ItemEditor', { jobId: job.id, itemId: item.id });
        }}
      />
    );
  }

  return (
    <>
      <Button label="Add shots" icon={Plus} variant={variant} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ListSheet
          title="Add shots to"
          data={getJobSchedule(jobData).scheduledItems}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item }) => renderItemRow(item)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

import { formatTimeFromDate, type ScheduledItem } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { Checklist, Shot } from '../../store/checklists/getChecklists';
import type { JobData } from '../../sync/AccountState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ChecklistChip } from './ChecklistChip';
import { ShotRow } from './ShotRow';

export interface ChecklistSection {
  scheduledItem: ScheduledItem;
  checklist: Checklist;
  visibleShots: Shot[];
}

interface ItemChecklistProps {
  jobData: JobData;
  section: ChecklistSection;
}

/** One item's shots, under a row that opens the item. */
export function ItemChecklist({ jobData, section }: ItemChecklistProps): ReactElement {
  const navigation = useNavigation();
  const { job } = jobData;
  const format = useTimeFormat(job.timeZone);
  const { scheduledItem, checklist, visibleShots } = section;
  const { item, start } = scheduledItem;
  const onlyDate = job.startDate === job.endDate ? job.startDate : null;
  const time = start === null ? 'No time yet' : formatTimeFromDate(start, onlyDate, format);
  return (
    <ListGroup>
      <ListRow
        title={item.title}
        subtitle={item.location ? `${time} · ${item.location}` : time}
        aria-label={`${item.title}, ${time}, ${checklist.takenCount} of ${checklist.shots.length} shots`}
        trailing={<ChecklistChip checklist={checklist} />}
        onPress={() => navigation.navigate('ItemEditor', { jobId: job.id, itemId: item.id })}
      />
      {visibleShots.map((shot) => (
        <ShotRow key={shot.entry.id} jobData={jobData} shot={shot} />
      ))}
    </ListGroup>
  );
}

import { formatTimeZoneCity } from '@cuelight/domain';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { updateJob } from '../../store/jobs/jobActions';
import type { JobData } from '../../sync/AccountState';
import { useConfirm } from '../../ui/ConfirmProvider';
import { Notice } from '../../ui/Notice';
import { TimeZoneSheet } from '../jobForm/TimeZoneSheet';

/** Names the zone in which the sheet's clock times become alarms, and lets the user correct it. */
export function TimeZoneNotice({ jobData }: { jobData: JobData }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const [isChoosing, setIsChoosing] = useState(false);
  const { job, items } = jobData;
  // The zone came from the calendar or the phone, and no venue position has confirmed it.
  const isAssumed = job.source !== 'manual' && job.venueLat === null && items.length === 0;
  const statement = `Times are in ${formatTimeZoneCity(job.timeZone)} time.`;

  async function changeTimeZone(timeZone: string): Promise<void> {
    if (timeZone === job.timeZone) return;
    const isConfirmed =
      items.length === 0 ||
      (await confirm({
        title: `Change the job to ${formatTimeZoneCity(timeZone)} time?`,
        message: 'Every item keeps its clock time, so the alarms move now, for your crew too.',
        confirmLabel: 'Change time zone',
      }));
    if (isConfirmed) await updateJob(session, jobData, { timeZone });
  }

  return (
    <>
      <Notice
        icon={Globe}
        message={isAssumed ? `${statement} Is that right for the venue?` : statement}
        action={{ label: 'Change', onPress: () => setIsChoosing(true) }}
      />
      {isChoosing && (
        <TimeZoneSheet
          value={job.timeZone}
          onChange={changeTimeZone}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

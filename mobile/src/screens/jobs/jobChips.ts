import {
  formatCount,
  formatDate,
  getClientReminderAt,
  getLocalDate,
  type Job,
} from '@cuelight/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { JobData } from '../../sync/AccountState';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

interface JobChip {
  label: string;
  icon?: IconSource;
  tone?: Tone;
}

function listPreparationChips(
  { job, role, items, clientDetails }: JobData,
  now: number,
): JobChip[] {
  const chips: JobChip[] = [];
  if (items.length > 0) {
    chips.push({ label: formatCount(items.length, 'item'), icon: Check, tone: 'primary' });
  } else {
    chips.push(
      role === 'owner'
        ? { label: 'Add run sheet', icon: FileUp, tone: 'warning' }
        : { label: 'No run sheet yet' },
    );
  }
  const reminderAt = clientDetails?.clientName ? getClientReminderAt(job, clientDetails) : null;
  if (reminderAt !== null && reminderAt > now) {
    const date = formatDate(getLocalDate(reminderAt, job.timeZone), 'dayAndMonth');
    chips.push({ label: `Message client ${date}`, icon: MessageCircle });
  }
  return chips;
}

/** `upcomingJobData` is absent for a past job, which needs no preparation. */
export function listJobChips(
  job: Job,
  upcomingJobData: JobData | undefined,
  uid: string,
  now: number,
): JobChip[] {
  const chips: JobChip[] = [];
  if (job.isRemovedFromCalendar) {
    chips.push({ label: 'Removed from calendar', icon: CalendarOff, tone: 'error' });
  } else if (upcomingJobData?.isLoaded) {
    chips.push(...listPreparationChips(upcomingJobData, now));
  }
  if (job.source === 'calendar' && job.ownerId === uid && !job.isRemovedFromCalendar) {
    chips.push({ label: 'Calendar', icon: Calendar });
  }
  const crewCount = job.memberIds.length - 1;
  if (job.ownerId === uid && crewCount > 0) chips.push({ label: `${crewCount} crew`, icon: Users });
  return chips;
}

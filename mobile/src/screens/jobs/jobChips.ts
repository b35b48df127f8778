import {
  formatCount,
  formatDate,
  getClientReminderAt,
  getLocalDate,
  type Job,
} from '@cuelight/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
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

interface ChipContext {
  uid: string;
  now: number;
  hasPendingReview: boolean;
}

function getRunSheetChip({ role, items }: JobData, hasPendingReview: boolean): JobChip {
  if (hasPendingReview) return { label: 'Check run sheet', icon: FileCheck, tone: 'warning' };
  if (items.length > 0)
    return { label: formatCount(items.length, 'item'), icon: Check, tone: 'primary' };
  return role === 'owner'
    ? { label: 'Add run sheet', icon: FileUp, tone: 'warning' }
    : { label: 'No run sheet yet' };
}

function listPreparationChips(jobData: JobData, { now, hasPendingReview }: ChipContext): JobChip[] {
  const { job, clientDetails } = jobData;
  const chips = [getRunSheetChip(jobData, hasPendingReview)];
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
  context: ChipContext,
): JobChip[] {
  if (job.hasPlaceholderDate)
    return [{ label: 'Choose the date', icon: CalendarPlus, tone: 'warning' }];
  const isOwner = job.ownerId === context.uid;
  const chips: JobChip[] = [];
  if (job.isRemovedFromCalendar) {
    chips.push({ label: 'Removed from calendar', icon: CalendarOff, tone: 'error' });
  } else if (upcomingJobData?.isLoaded) {
    chips.push(...listPreparationChips(upcomingJobData, context));
  }
  if (job.source === 'calendar' && isOwner && !job.isRemovedFromCalendar) {
    chips.push({ label: 'Calendar', icon: Calendar });
  }
  const crewCount = job.memberIds.length - 1;
  if (isOwner && crewCount > 0) chips.push({ label: `${crewCount} crew`, icon: Users });
  return chips;
}

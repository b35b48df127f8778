import {
  formatDateAndTime,
  getClientReminderAt,
  MINUTE_MS,
  type ClientDetails,
} from '@cuelight/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useClockSelector } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { JobData } from '../../sync/AccountState';
import { ListRow } from '../../ui/ListRow';
import { ClientReminderSheet } from './ClientReminderSheet';

interface ClientReminderRowProps {
  jobData: JobData;
  clientDetails: ClientDetails;
}

export function ClientReminderRow({
  jobData,
  clientDetails,
}: ClientReminderRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const format = useTimeFormat(jobData.job.timeZone);
  const reminderAt = getClientReminderAt(jobData.job, clientDetails);
  const subtitle = useClockSelector(MINUTE_MS, (now) => {
    if (reminderAt === null || jobData.job.isRemovedFromCalendar) return 'Reminder off';
    return `${reminderAt > now ? 'Reminder' : 'Was due'} ${formatDateAndTime(reminderAt, format)}`;
  });
  const title = `Message ${clientDetails.clientName || 'the client'}`;

  return (
    <>
      <ListRow
        icon={MessageCircle}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientReminderSheet
          title={title}
          jobData={jobData}
          clientDetails={clientDetails}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { MINUTE_MS } from '@cuelight/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { ReadinessCheck } from '../../components/alarms/ReadinessCheck';
import { CrewStatusRow } from '../../components/crew/CrewStatusRow';
import { PendingReviews } from '../../components/imports/PendingReviews';
import { UnfinishedUpload } from '../../components/imports/UnfinishedUpload';
import { NotesRow } from '../../components/notes/NotesRow';
import { SyncStatus } from '../../components/SyncStatus';
import { useClockSelector } from '../../hooks/useNow';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { ScreenScroll } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { ClientReminderRow } from './ClientReminderRow';
import { OverviewHero } from './OverviewHero';
import { PreEventNotes } from './PreEventNotes';
import { QuickActions } from './QuickActions';
import { LeaveJobRow, NotAJobRow } from './RemovalRows';

export function Overview({ jobData }: { jobData: JobData }): ReactElement {
  const { job, role, clientDetails } = jobData;
  const { span } = getJobSchedule(jobData);
  const hasStarted = useClockSelector(MINUTE_MS, (now) => now >= span.start);
  return (
    <ScreenScroll>
      <SyncStatus />
      {job.isRemovedFromCalendar && (
        <Notice
          tone="warning"
          icon={CalendarOff}
          message="Removed from calendar. The job and its alarms are kept until it’s deleted."
        />
      )}
      <UnfinishedUpload jobId={job.id} />
      <PendingReviews jobId={job.id} />
      <Column gap="md">
        <OverviewHero jobData={jobData} />
        <QuickActions jobData={jobData} />
      </Column>
      <Section title={hasStarted ? 'This job' : 'Before the day'}>
        <ListGroup>
          {clientDetails && <ClientReminderRow jobData={jobData} clientDetails={clientDetails} />}
          <CrewStatusRow jobData={jobData} />
          {hasStarted && <NotesRow jobData={jobData} />}
        </ListGroup>
      </Section>
      {clientDetails && <PreEventNotes jobData={jobData} notes={clientDetails.preEventNotes} />}
      <ReadinessCheck jobData={jobData} />
      {role === 'crew' && <LeaveJobRow jobData={jobData} />}
      {role === 'owner' && job.source === 'calendar' && <NotAJobRow job={job} />}
    </ScreenScroll>
  );
}

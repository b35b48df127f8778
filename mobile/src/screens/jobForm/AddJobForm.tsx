import { buildJobDetails, getLocalDate, jobDetailsSchema, type JobDetails } from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequest } from '../../hooks/useRequest';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { findUnsavedJob } from '../../store/jobs/createJobStore';
import { createJob } from '../../store/jobs/jobActions';
import { RequestError } from '../../sync/createFunctionCaller';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { JobFields } from './JobFields';
import { SaveJobButton } from './SaveJobButton';

export function AddJobForm({
  navigation,
}: Pick<ScreenProps<'JobForm'>, 'navigation'>): ReactElement {
  const session = useSession();
  const timeZone = useDevice((state) => state.timeZone);
  const isOnline = useDevice((state) => state.isOnline);
  const request = useRequest();

  const emptyDetails = buildJobDetails({
    startDate: getLocalDate(session.services.clock.now(), timeZone),
    timeZone,
  });
  const [restoredJob, setRestoredJob] = useState(() => findUnsavedJob(session));
  const [jobId, setJobId] = useState(() => restoredJob?.jobId ?? session.createId());
  const form = useForm<JobDetails>({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: restoredJob?.details ?? emptyDetails,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveJob(details: JobDetails): Promise<void> {
    session.jobs.setState({ unsavedJob: { jobId, details } });
    // The values are now stored on the phone, so leaving the form loses nothing.
    form.reset(details);
    try {
      await createJob(session, jobId, details);
    } catch (error) {
      if (error instanceof RequestError && error.reason === 'jobIdInUse')
        setJobId(session.createId());
      if (
        error instanceof RequestError &&
        error.reason === 'planRequired' &&
        navigation.isFocused()
      ) {
        navigation.navigate('PlanGate', { action: { kind: 'addJob' } });
      }
      throw error;
    }
    session.jobs.setState({ unsavedJob: null });
    allowLeaving();
    if (navigation.isFocused()) navigation.replace('JobDetail', { jobId });
  }

  function clearRestoredJob(): void {
    session.jobs.setState({ unsavedJob: null });
    setRestoredJob(null);
    setJobId(session.createId());
    form.reset(emptyDetails);
  }

  return (
    <Screen>
      <ScreenHeader title="Add job" exit="close" />
      <ScreenScroll>
        {restoredJob && (
          <Notice
            tone="primary"
            icon={FileClock}
            message="This job wasn’t saved last time."
            action={{ label: 'Start over', onPress: clearRestoredJob }}
          />
        )}
        {!isOnline && !request.errorMessage && (
          <Notice icon={CloudOff} message="You’re offline. Adding a job needs signal." />
        )}
        <JobFields form={form} />
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice
          message={
            request.errorMessage && `${request.errorMessage} What you typed is kept on this phone.`
          }
        />
        <SaveJobButton form={form} request={request} onSave={saveJob} />
      </ScreenFooter>
    </Screen>
  );
}

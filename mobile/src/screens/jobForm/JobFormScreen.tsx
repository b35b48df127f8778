import type { ReactElement } from 'react';
import { JobLoader } from '../../components/JobLoader';
import type { ScreenProps } from '../../navigation/routes';
import { AddJobForm } from './AddJobForm';
import { EditJobForm } from './EditJobForm';

export function JobFormScreen({ navigation, route }: ScreenProps<'JobForm'>): ReactElement {
  const { jobId } = route.params;
  if (jobId === undefined) return <AddJobForm navigation={navigation} />;
  return (
    <JobLoader jobId={jobId} title="Edit job">
      {(jobData) => <EditJobForm jobData={jobData} />}
    </JobLoader>
  );
}

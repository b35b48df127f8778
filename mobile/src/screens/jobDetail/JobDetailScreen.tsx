import { spacing } from '@cuelight/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checklists } from '../../components/checklists/Checklists';
import { JobLoader } from '../../components/JobLoader';
import { ShiftButton } from '../../components/timeline/ShiftButton';
import { Timeline } from '../../components/timeline/Timeline';
import { useServices } from '../../hooks/useRuntime';
import type { RootParams, ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Screen, SCREEN_MARGIN } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { describeJobDates } from './describeJob';
import { Overview } from './Overview';

const TABS: Segment<NonNullable<RootParams['JobDetail']['tab']>>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'timeline', label: 'Timeline' },
  { value: 'checklists', label: 'Checklists' },
];

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactElement {
  const { clock } = useServices();
  const { jobId, tab = 'overview' } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} title="Job">
      {(jobData) => (
        <Screen>
          <ScreenHeader
            title={jobData.job.title}
            subtitle={describeJobDates(jobData.job, clock.now())}
            exit="back"
          >
            {tab === 'timeline' && <ShiftButton jobData={jobData} />}
            {tab !== 'timeline' && jobData.role === 'owner' && (
              <IconButton
                icon={Pencil}
                label="Edit job"
                onPress={() => navigation.navigate('JobForm', { jobId })}
              />
            )}
          </ScreenHeader>
          <View style={styles.tabs}>
            <SegmentedControl
              label="Job sections"
              role="tab"
              segments={TABS}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
          </View>
          {tab === 'overview' && <Overview jobData={jobData} />}
          {tab === 'timeline' && <Timeline jobData={jobData} />}
          {tab === 'checklists' && <Checklists jobData={jobData} />}
        </Screen>
      )}
    </JobLoader>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

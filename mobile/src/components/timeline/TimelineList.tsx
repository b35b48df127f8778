import {
  buildTimelineRows,
  getAlarmLead,
  needsVenueForSunEvents,
  type TimelineRow,
  type TravelLeg,
} from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SCREEN_MARGIN, useBottomInset } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { useChecklists } from '../checklists/useChecklists';
import { DriveChip } from '../travel/DriveChip';
import { UnresolvedLocations } from '../travel/UnresolvedLocations';
import { RowFrame } from './rows/RowFrame';
import { TimelineDayRow } from './rows/TimelineDayRow';
import { TimelineItemRow } from './rows/TimelineItemRow';
import { TimelineSunRow } from './rows/TimelineSunRow';
import { useNowScroll } from './useNowScroll';

const NOW_BUTTON_CLEARANCE = 52;

/**
 * FlashList's `scrollToIndex` stops at the last row and ignores a footer or padding, which would
 * leave the last item behind the tab bar. The footer is therefore a row.
 */
const FOOTER_ROW = { kind: 'footer', key: 'footer' } as const;

type ListRow = TimelineRow | typeof FOOTER_ROW;

interface TimelineListProps {
  jobData: JobData;
  legs: ReadonlyMap<string, TravelLeg>;
}

function ListHeader({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const { job, role } = jobData;
  return (
    <Column gap="sm" style={styles.header}>
      <UnresolvedLocations jobData={jobData} />
      {role === 'owner' && needsVenueForSunEvents(job) && (
        <Notice
          icon={Sun}
          tone="warning"
          message="Add venue to see golden hour"
          action={{
            label: job.venueAddress ? 'Find on map' : 'Add venue',
            onPress: () => navigation.navigate('JobForm', { jobId: job.id }),
          }}
        />
      )}
    </Column>
  );
}

function ListFooter({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + NOW_BUTTON_CLEARANCE;
  return (
    <Column style={[styles.footer, { paddingBottom }]}>
      {jobData.role === 'owner' && (
        <Button
          label="Add item"
          icon={Plus}
          variant="soft"
          onPress={() => navigation.navigate('ItemEditor', { jobId: jobData.job.id })}
        />
      )}
    </Column>
  );
}

export function TimelineList({ jobData, legs }: TimelineListProps): ReactElement {
  const { job, role, alarmOverrides } = jobData;
  const schedule = getJobSchedule(jobData);
  const format = useTimeFormat(job.timeZone);
  const preferences = usePreferences();
  const checklists = useChecklists(jobData);
  const bottomInset = useBottomInset();
  const rows = useMemo(() => buildTimelineRows(job, schedule, format), [job, schedule, format]);
  const listRows = useMemo(() => [...rows, FOOTER_ROW], [rows]);
  const dayIndices = useMemo(
    () => rows.flatMap(({ kind }, index) => (kind === 'day' ? [index] : [])),
    [rows],
  );
  const { listProps, direction, scrollToNow } = useNowScroll<ListRow>(rows, schedule.span);

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow }): ReactElement => {
      if (row.kind === 'footer') return <ListFooter jobData={jobData} />;
      if (row.kind === 'day') return <TimelineDayRow row={row} jobData={jobData} />;
      if (row.kind === 'sun') return <TimelineSunRow row={row} />;
      const { item } = row.scheduledItem;
      const leg = legs.get(item.id);
      const override = alarmOverrides.find(({ id }) => id === item.id);
      return (
        <>
          {leg && (
            <RowFrame key={item.id}>
              <Column style={styles.drive}>
                <DriveChip jobData={jobData} leg={leg} />
              </Column>
            </RowFrame>
          )}
          <TimelineItemRow
            row={row}
            checklist={checklists.get(item.id)}
            alarmLead={getAlarmLead(item, override, preferences)}
            canEdit={role === 'owner'}
          />
        </>
      );
    },
    [jobData, role, legs, alarmOverrides, checklists, preferences],
  );

  return (
    <Column fills style={styles.container}>
      <FlashList
        {...listProps}
        data={listRows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        stickyHeaderIndices={dayIndices}
        ListHeaderComponent={<ListHeader jobData={jobData} />}
      />
      {direction && (
        <Button
          label="Now"
          accessibilityLabel="Back to now"
          icon={direction === 'above' ? ArrowUp : ArrowDown}
          variant="inverse"
          isCompact
          onPress={scrollToNow}
          style={[styles.nowButton, { bottom: bottomInset }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  drive: { paddingLeft: spacing.md },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg },
  nowButton: { position: 'absolute', right: SCREEN_MARGIN },
});

import {
  countDaysBetween,
  formatDuration,
  getLocalDate,
  getTimelinePhase,
  MINUTE_MS,
  type Job,
  type TimedItem,
} from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { HeroCard } from '../../ui/HeroCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function describeRole(job: Job, uid: string): string {
  if (job.ownerId !== uid) return 'Crew';
  const crewCount = job.memberIds.length - 1;
  return crewCount > 0 ? `Owner · ${crewCount} crew` : 'Owner';
}

function describeDay({ startDate, endDate, timeZone }: Job, now: number): string {
  const today = getLocalDate(now, timeZone);
  if (startDate === endDate || today < startDate || today > endDate) return 'Today';
  return `Today · Day ${countDaysBetween(startDate, today) + 1} of ${countDaysBetween(startDate, endDate) + 1}`;
}

function describeProgress(jobData: JobData, now: number): { title: string; time: string } {
  if (!jobData.isLoaded) return { title: 'Run sheet not on this phone yet', time: '' };
  const { timedItems } = getJobSchedule(jobData);
  const { current, next } = getTimelinePhase(timedItems, now);
  if (next) {
    // `now` is the start of the current minute, which must not be counted as time left.
    const minutes = Math.ceil((next.start - now) / MINUTE_MS) - 1;
    const time = minutes > 0 ? `in ${formatDuration(minutes)}` : 'in under 1 min';
    return { title: `Next: ${next.item.title}`, time };
  }
  if (current[0]) return { title: `Now: ${current[0].item.title}`, time: 'Last item' };
  if (timedItems.length > 0) return { title: 'That’s a wrap', time: '' };
  return { title: jobData.items.length > 0 ? 'No times yet' : 'No timeline yet', time: '' };
}

function getProgressFraction(timedItems: TimedItem[], now: number): number {
  const [first] = timedItems;
  const last = timedItems.at(-1);
  return first && last ? (now - first.start) / (last.currentUntil - first.start) : 0;
}

export function CurrentJobCard({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { job } = jobData;
  const { timedItems } = getJobSchedule(jobData);
  const day = describeDay(job, now);
  const role = describeRole(job, useSession().uid);
  const progress = describeProgress(jobData, now);
  const venueText = job.isRemovedFromCalendar ? 'Removed from calendar' : job.venueAddress;

  return (
    <HeroCard
      aria-label={[job.title, day, venueText, role, progress.title, progress.time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <Row justify="space-between" wraps>
        <Text variant="overline" color="primary">
          {day}
        </Text>
        <Text variant="caption" color="textSecondary">
          {role}
        </Text>
      </Row>
      <Column>
        <Text variant="title" numberOfLines={2}>
          {job.title}
        </Text>
        {venueText !== '' && (
          <Text
            variant="caption"
            color={job.isRemovedFromCalendar ? 'warning' : 'textSecondary'}
            numberOfLines={2}
          >
            {venueText}
          </Text>
        )}
      </Column>
      {timedItems.length > 0 && (
        <Column aria-hidden style={styles.progress}>
          <ProgressBar
            label="Progress of the day"
            fraction={getProgressFraction(timedItems, now)}
          />
        </Column>
      )}
      <Row justify="space-between" wraps>
        <Text weight="semibold" numberOfLines={2} style={styles.nextTitle}>
          {progress.title}
        </Text>
        <Text weight="semibold" isTabular>
          {progress.time}
        </Text>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 6 }, nextTitle: { flexShrink: 1 } });

import { formatDate, formatDateRange, HOUR_MS, type Job } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnappliedSheet } from '../../components/imports/useUnappliedSheet';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { useAccount, useSession } from '../../hooks/useSession';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { listJobChips } from './jobChips';

function DateTile({ job }: { job: Job }): ReactElement {
  return (
    <View style={useStyles().dateTile}>
      {job.hasPlaceholderDate ? (
        <Icon source={CalendarClock} size={24} color="textSecondary" />
      ) : (
        <>
          <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDate(job.startDate, 'weekday')}
          </Text>
          <Text variant="heading" isTabular maxFontSizeMultiplier={1.3}>
            {formatDate(job.startDate, 'dayOfMonth')}
          </Text>
        </>
      )}
    </View>
  );
}

/** `hasDateTile` leaves out the weekday, which the tile shows. */
function describeDates(
  { startDate, endDate, hasPlaceholderDate }: Job,
  hasDateTile: boolean,
): string | null {
  if (hasPlaceholderDate) return null;
  return hasDateTile && startDate === endDate
    ? formatDate(startDate, 'dayAndMonth')
    : formatDateRange(startDate, endDate);
}

export function JobCard({ job, isPast }: { job: Job; isPast: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const upcomingJobData = useAccount((state) => (isPast ? undefined : state.jobs[job.id]));
  const { uid } = useSession();
  const uploadId = useUnappliedSheet(job.id)?.uploadId ?? null;
  const now = useNow(HOUR_MS);
  const chips = listJobChips(job, upcomingJobData, {
    uid,
    now,
    hasPendingReview: uploadId !== null,
  });
  const role = job.ownerId === uid ? 'Owner' : 'Crew';
  const details = [describeDates(job, !isNarrow), isNarrow && role, job.venueAddress]
    .filter(Boolean)
    .join(' · ');

  // Job Detail would present a placeholder date as the job's.
  function openJob(): void {
    if (!job.hasPlaceholderDate) navigation.navigate('JobDetail', { jobId: job.id });
    else if (uploadId !== null) navigation.navigate('Review', { uploadId });
    else navigation.navigate('JobForm', { jobId: job.id });
  }

  return (
    <Card
      aria-label={[job.title, details, !isNarrow && role, ...chips.map(({ label }) => label)]
        .filter(Boolean)
        .join(', ')}
      onPress={openJob}
      style={styles.card}
    >
      <Row gap="md" align={chips.length > 0 ? 'flex-start' : 'center'}>
        {!isNarrow && <DateTile job={job} />}
        <Column fills>
          <View style={styles.titleRow}>
            <Text
              variant="headline"
              weight="bold"
              numberOfLines={isNarrow ? 3 : 2}
              style={styles.title}
            >
              {job.title}
            </Text>
            {!isNarrow && (
              <Text variant="caption" color="textSecondary">
                {role}
              </Text>
            )}
          </View>
          {details !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={isNarrow ? 3 : 2}>
              {details}
            </Text>
          )}
          {chips.length > 0 && (
            <Row wraps style={styles.chips}>
              {chips.map((chip) => (
                <Chip key={chip.label} {...chip} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 14 },
  dateTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 58,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  chips: { marginTop: spacing.sm },
}));

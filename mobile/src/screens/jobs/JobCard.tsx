import { formatDate, formatDateRange, HOUR_MS, type Job } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { useAccount, useSession } from '../../hooks/useSession';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { listJobChips } from './jobChips';

export function JobCard({ job, isPast }: { job: Job; isPast: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const upcomingJobData = useAccount((state) => (isPast ? undefined : state.jobs[job.id]));
  const { uid } = useSession();
  const chips = listJobChips(job, upcomingJobData, uid, useNow(HOUR_MS));
  const role = job.ownerId === uid ? 'Owner' : 'Crew';
  const dates =
    job.startDate === job.endDate
      ? formatDate(job.startDate, 'dayAndMonth')
      : formatDateRange(job.startDate, job.endDate);
  const details = job.venueAddress ? `${dates} · ${job.venueAddress}` : dates;

  return (
    <Card
      aria-label={[job.title, details, role, ...chips.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={styles.card}
    >
      <Row gap="md" align={chips.length > 0 ? 'flex-start' : 'center'}>
        {!isNarrow && (
          <View style={styles.dateTile}>
            <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatDate(job.startDate, 'weekday')}
            </Text>
            <Text variant="heading" isTabular maxFontSizeMultiplier={1.3}>
              {formatDate(job.startDate, 'dayOfMonth')}
            </Text>
          </View>
        )}
        <Column fills>
          <View style={!isNarrow && styles.titleRow}>
            <Text
              variant="headline"
              weight="bold"
              numberOfLines={isNarrow ? 3 : 2}
              style={styles.title}
            >
              {job.title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {role}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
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

import { formatDate, formatDateRange, HOUR_MS, type Job } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  const upcomingJobData = useAccount((state) => (isPast ? undefined : state.jobs[job.id]));
  const chips = listJobChips(job, upcomingJobData, useSession().uid, useNow(HOUR_MS));
  const dates =
    job.startDate === job.endDate
      ? formatDate(job.startDate, 'dayAndMonth')
      : formatDateRange(job.startDate, job.endDate);
  const details = job.venueAddress ? `${dates} · ${job.venueAddress}` : dates;

  return (
    <Card
      aria-label={[job.title, details, ...chips.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <View style={styles.dateTile}>
          <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDate(job.startDate, 'weekday')}
          </Text>
          <Text variant="heading" isTabular maxFontSizeMultiplier={1.3}>
            {formatDate(job.startDate, 'dayOfMonth')}
          </Text>
        </View>
        <Column fills>
          <Text variant="headline" weight="bold" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
          <Row wraps style={styles.chips}>
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </Row>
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
  chips: { marginTop: spacing.sm, columnGap: 6, rowGap: 6 },
}));

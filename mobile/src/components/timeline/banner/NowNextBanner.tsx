import { getTimelinePhase, MINUTE_MS, type TravelLeg } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getJobSchedule } from '../../../store/timeline/getJobSchedule';
import type { JobData } from '../../../sync/AccountState';
import { HeroCard } from '../../../ui/HeroCard';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useChecklists } from '../../checklists/useChecklists';
import { BannerTimer } from './BannerTimer';
import { describePhase } from './describePhase';
import { FinishedBanner } from './FinishedBanner';

/** The banner does not scroll, so large text must leave room for the rows. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

interface NowNextBannerProps {
  jobData: JobData;
  legs: ReadonlyMap<string, TravelLeg>;
}

export function NowNextBanner({ jobData, legs }: NowNextBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const { job } = jobData;
  const format = useTimeFormat(job.timeZone);
  const checklists = useChecklists(jobData);
  const now = useNow(MINUTE_MS);
  const phase = getTimelinePhase(getJobSchedule(jobData).timedItems, now, legs.values());
  if (phase.kind === 'finished') return <FinishedBanner jobId={job.id} />;
  const content = describePhase({ phase, now, format, checklists });
  if (!content) return null;

  const { item } = content.featuredItem;
  const isUrgent = phase.kind === 'leaveNow';
  const accent = isUrgent ? 'warning' : 'primary';
  const statusIcon = phase.current.length > 0 ? CircleDot : Clock;
  return (
    <HeroCard
      accessibilityHint={`Opens ${item.title}`}
      onPress={() => navigation.navigate('ItemEditor', { jobId: job.id, itemId: item.id })}
    >
      <Row>
        <Row fills gap="xs">
          <Icon source={isUrgent ? Car : statusIcon} size={14} color={accent} />
          <Text {...ONE_LINE} variant="overline" color={accent} style={styles.status}>
            {content.status}
          </Text>
        </Row>
        {content.statusDetail && (
          <Text {...ONE_LINE} variant="caption" color="textSecondary" isTabular>
            {content.statusDetail}
          </Text>
        )}
      </Row>
      {content.progress !== null && (
        <View aria-hidden>
          <ProgressBar label="Current item" fraction={content.progress} />
        </View>
      )}
      <Row gap="md" align="flex-end" style={styles.featured}>
        <Column fills>
          <Text {...ONE_LINE} variant="overline" color="textSecondary" isTabular>
            {content.overline}
          </Text>
          <Text {...ONE_LINE} variant="heading" numberOfLines={2}>
            {item.title}
          </Text>
          {content.detail !== '' && (
            <Text {...ONE_LINE} variant="caption" color="textSecondary">
              {content.detail}
            </Text>
          )}
        </Column>
        {content.timer && (
          <BannerTimer {...content.timer} timeZone={job.timeZone} isUrgent={isUrgent} />
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, marginLeft: 2 },
  featured: { marginTop: spacing.xs },
});

import {
  formatTimeFromDate,
  formatTimeZoneCity,
  getLocalDate,
  getSunEvents,
  MINUTE_MS,
  needsVenueForSunEvents,
} from '@cuelight/domain';
import type { ColorName } from '@cuelight/theme';
import Car from 'lucide-react-native/icons/car';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTravelLegs } from '../../hooks/useTravelLegs';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { HeroCard } from '../../ui/HeroCard';
import { Icon, type IconSource } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeHours, describeTimeUntil } from './describeJob';

function HeroFact({
  icon,
  color,
  text,
}: {
  icon: IconSource;
  color: ColorName;
  text: string;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="label" color={color} isTabular style={styles.fact}>
        {text}
      </Text>
    </Row>
  );
}

export function OverviewHero({ jobData }: { jobData: JobData }): ReactElement {
  const { job } = jobData;
  const now = useNow(MINUTE_MS);
  const format = useTimeFormat(job.timeZone);
  const { timedItems, span } = getJobSchedule(jobData);
  const sunEvents = useMemo(() => getSunEvents(job, timedItems), [job, timedItems]);
  const goldenHour = sunEvents.find(
    ({ kind, start, end }) => kind === 'goldenHour' && (end ?? start) > now,
  );
  const nextLeg = [...useTravelLegs(jobData).values()][0];
  const leaveAt = nextLeg?.drive?.leaveAt;
  // Without its destination, a drive later in the day would read as the time to leave home.
  const destination =
    nextLeg?.itemId === timedItems[0]?.item.id ? '' : ` for ${nextLeg?.itemTitle}`;
  const needsVenue = needsVenueForSunEvents(job) && now < span.end;

  const referenceDate =
    job.startDate === job.endDate ? job.startDate : getLocalDate(now, job.timeZone);
  const formatFactTime = (instant: number): string =>
    formatTimeFromDate(instant, referenceDate, format);
  const [venueName, ...addressParts] = job.venueAddress.split(',').map((part) => part.trim());
  const venueDetails = [addressParts.join(', '), `${formatTimeZoneCity(job.timeZone)} time`];

  return (
    <HeroCard>
      <Row justify="space-between" wraps>
        <Text variant="overline" color="primary">
          {describeTimeUntil(job, span, now)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {describeHours(job, timedItems, format)}
        </Text>
      </Row>
      <Column>
        <Text variant="heading" selectable>
          {venueName || 'No venue yet'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {venueDetails.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {(goldenHour || needsVenue || leaveAt !== undefined) && (
        <Row wraps>
          {goldenHour && (
            <HeroFact
              icon={Sun}
              color="warning"
              text={`Golden hour ${formatFactTime(goldenHour.start)}`}
            />
          )}
          {needsVenue && (
            <HeroFact icon={Sun} color="warning" text="Add venue to see golden hour" />
          )}
          {leaveAt !== undefined && (
            <HeroFact
              icon={Car}
              color="travel"
              text={`Leave ${formatFactTime(leaveAt)}${destination}`}
            />
          )}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, marginRight: 2 },
});

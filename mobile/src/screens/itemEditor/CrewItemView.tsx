import {
  formatDate,
  formatTimeFromDate,
  getAlarmLead,
  type ScheduledItem,
  type TimeFormat,
} from '@cuelight/domain';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShotRow } from '../../components/checklists/ShotRow';
import { useChecklists } from '../../components/checklists/useChecklists';
import { usePreferences, useSession } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { setAlarmOverride } from '../../store/alarms/setAlarmOverride';
import { findTimedItem } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AlarmField } from './AlarmField';
import { useItemSubtitle } from './useItemSubtitle';

interface ItemSummaryProps {
  scheduledItem: ScheduledItem;
  format: TimeFormat;
}

function ItemSummary({ scheduledItem, format }: ItemSummaryProps): ReactElement {
  const { item, start, end, shiftMinutes, date } = scheduledItem;
  const times = [start, end].flatMap((instant) =>
    instant === null ? [] : formatTimeFromDate(instant, date, format),
  );
  return (
    <HeroCard>
      <Text variant="overline" color="primary">
        {formatDate(date, 'long')}
        {item.isFixed && ' · Fixed time'}
      </Text>
      <Text role="heading" variant="title">
        {item.title}
      </Text>
      <Row wraps>
        <Text variant="heading" isTabular>
          {times.join(' – ') || 'No time yet'}
        </Text>
        {shiftMinutes !== 0 && item.originalStart !== null && (
          <Text color="textSecondary" isTabular>
            was{' '}
            <Text color="textSecondary" isTabular isStruck>
              {formatTimeFromDate(item.originalStart, date, format)}
            </Text>
          </Text>
        )}
      </Row>
      {item.location && (
        <Row gap="xs">
          <Icon source={MapPin} size={16} color="textSecondary" />
          <Text color="textSecondary" style={styles.location}>
            {item.location}
          </Text>
        </Row>
      )}
    </HeroCard>
  );
}

interface CrewItemViewProps {
  jobData: JobData;
  scheduledItem: ScheduledItem;
}

/** The item is read-only. The crew member's own alarm and ticks are written at once. */
export function CrewItemView({ jobData, scheduledItem }: CrewItemViewProps): ReactElement {
  const session = useSession();
  const preferences = usePreferences();
  const { job, alarmOverrides } = jobData;
  const { item, start, date } = scheduledItem;
  const format = useTimeFormat(job.timeZone);
  const subtitle = useItemSubtitle(date, findTimedItem(jobData, item.id), job.timeZone);
  const checklist = useChecklists(jobData).get(item.id);
  const override = alarmOverrides.find(({ id }) => id === item.id);

  return (
    <Screen>
      <ScreenHeader title={job.title} subtitle={subtitle} exit="close" />
      <ScreenScroll>
        <ItemSummary scheduledItem={scheduledItem} format={format} />
        <AlarmField
          label="Your alarm"
          lead={getAlarmLead(item, override, preferences)}
          start={start}
          format={format}
          onChange={(lead) =>
            setAlarmOverride(session, item, { leadMin: lead, isOff: lead === null })
          }
        />
        {item.notes !== '' && (
          <Section title="Notes">
            <Card>
              <Text selectable>{item.notes}</Text>
            </Card>
          </Section>
        )}
        {checklist && (
          <Section
            title="Shot checklist"
            detail={`${checklist.takenCount} of ${checklist.shots.length}`}
          >
            <ListGroup>
              {checklist.shots.map((shot) => (
                <ShotRow key={shot.entry.id} jobData={jobData} shot={shot} />
              ))}
            </ListGroup>
          </Section>
        )}
        <Notice icon={Eye} message="Only the owner can change this item." />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ location: { flexShrink: 1 } });

import { formatDateAndTime } from '@cuelight/domain';
import type { ReactElement } from 'react';
import type { ClockService } from '../../../mobile/src/services/ClockService';
import { Card, List, type CardProps } from './controls';

function formatInstant(instant: number, clock: ClockService): string {
  return formatDateAndTime(instant, {
    timeZone: clock.getTimeZone(),
    uses24HourClock: clock.uses24HourClock(),
  });
}

export function AlarmsCard({ services: { clock, push } }: CardProps): ReactElement {
  return (
    <Card title="Scheduled alarms">
      <List
        emptyText="No alarm is scheduled."
        entries={push.getScheduledAlarms().map((alarm) => ({
          title: alarm.title,
          detail: `${formatInstant(alarm.fireAt, clock)} · ${alarm.body}`,
          action: <button onClick={() => push.tapAlarm(alarm)}>Tap</button>,
        }))}
      />
    </Card>
  );
}

export function CountdownCard({ services: { clock, countdown } }: CardProps): ReactElement {
  return (
    <Card title="Lock Screen countdown">
      <List
        emptyText="The Lock Screen shows nothing."
        entries={countdown
          .getSegments()
          .map(({ jobTitle, startsAt, current, upcoming: [next] }) => ({
            title: [current && `Now: ${current.title}`, next && `Next: ${next.title}`]
              .filter(Boolean)
              .join(' · '),
            detail: `From ${formatInstant(startsAt, clock)} · ${jobTitle}`,
          }))}
      />
    </Card>
  );
}

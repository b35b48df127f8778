import { formatDate, type HiddenEvent } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface HiddenEventsProps {
  events: HiddenEvent[];
  /** The event that is being shown again. */
  changingId: string | null;
  isDisabled: boolean;
  onUnhide(id: string): void;
}

export function HiddenEvents({
  events,
  changingId,
  isDisabled,
  onUnhide,
}: HiddenEventsProps): ReactElement {
  return (
    <Section title="Hidden events">
      {events.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          None. To hide an event, open its job and choose “Not a job”.
        </Text>
      ) : (
        <ListGroup>
          {events.map(({ id, title, startDate, isRecurring }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={isRecurring ? 'Every occurrence' : formatDate(startDate, 'shortWithYear')}
              trailing={
                <Button
                  variant="soft"
                  isCompact
                  label="Show"
                  accessibilityLabel={`Show ${title} again`}
                  isLoading={id === changingId}
                  isDisabled={isDisabled && id !== changingId}
                  onPress={() => onUnhide(id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
